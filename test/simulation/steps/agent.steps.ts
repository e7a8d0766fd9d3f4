import { toSubmission } from '../../../domain/draftSubmission';
import {
  findDraft,
  findDraftSetting,
} from '../../../src/services/database/queries/draft.queries';
import {
  deleteDraft,
  saveDraft,
  startVisit,
  submitVisit,
} from '../../../src/services/drafts/draft.service';
import {
  keepPhoto,
  keepPickedFile,
  keepSignature,
} from '../../../src/services/drafts/draftFiles.service';
import { PDF, PNG } from '../../support/samples';
import { toDataUri } from '../world/disk';
import { about, type Scene, type StepKind } from './scene';

const OPEN = `status IN ('Assigned', 'InProgress', 'Returned')`;
const DRAFTED = 'id IN (SELECT taskId FROM drafts)';
const JPEG = Buffer.from('ffd8ffe000104a4649460001', 'hex');

const keepDocument = (account, device, uri) =>
  keepPickedFile(account, device, { uri, name: 'plan.pdf', bytes: 1 }, false);

async function keepFile(
  { account, phone, chance, oracle }: Scene,
  keep,
  head: Buffer,
) {
  const content = Buffer.concat([head, Buffer.from(chance.word().repeat(99))]);
  const file = await phone.waitFor<any>(
    keep(account(), phone.device(), toDataUri(content)),
  );
  oracle.noteFile(file.id, content);
  return file;
}

/** Every question is answered, hidden or not. `meant` is what the office should then read. */
function answer({ chance }: Scene, questions, photoIds: string[]) {
  const [typed, meant] = [{}, {}];
  for (const { id, type, options, showIf } of questions) {
    const [text, value = text] = {
      bool: [chance.oneIn(2)],
      number: ['12,5', 12.5],
      text: [`Answer ${chance.word()}`],
      single: [chance.pick(options)],
      multi: [options],
      photo: [undefined, photoIds.length > 0 ? photoIds : undefined],
    }[type];
    typed[id] = text;
    if (value !== undefined && typed[showIf?.questionId] === showIf?.equals) {
      meant[id] = value;
    }
  }
  return { typed, meant };
}

async function filledIn(scene: Scene, draft, { template, addressLine }) {
  const { chance } = scene;
  const attachments = [...draft.attachments];
  if (chance.oneIn(2)) {
    const questionId = chance.pick(['socket', undefined]);
    attachments.push({
      ...(await keepFile(scene, keepPhoto, JPEG)),
      questionId,
    });
  }
  if (chance.oneIn(6)) {
    attachments.push(await keepFile(scene, keepDocument, PDF));
  }
  const photoIds = attachments
    .filter(file => file.questionId)
    .map(({ id }) => id);
  const { typed, meant } = answer(scene, template.questions, photoIds);
  const filled = {
    ...draft,
    attachments,
    answers: typed,
    consents: draft.consents.map(consent => ({ ...consent, accepted: true })),
    givenBy: `Signer ${chance.word()}`,
    householdName: chance.oneIn(3) ? `Household ${chance.word()}` : undefined,
    outcomeCode: chance.pick<any>(template.outcomeCodes).code,
    serviceTier: template.serviceTiers[0],
    notes: `Notes ${chance.word()}`,
    followUp: {
      id: draft.followUp.id,
      type: chance.pick(['Revisit', undefined]),
      dueDate: scene.date(),
      note: `Plan ${chance.word()}`,
    },
    signature: {
      id: chance.uuid(),
      at: scene.instant(),
      address: addressLine,
      drawing: await keepFile(scene, keepSignature, PNG),
    },
  };
  return { draft: filled, answers: meant };
}

async function writeDraft(scene: Scene, where: string) {
  const { account, phone, oracle } = scene;
  const { id: taskId } = await scene.pick('tasks', where);
  await phone.waitFor(startVisit(account(), phone.device(), taskId));
  const stored = await phone.waitFor<any>(
    findDraft(account().database, taskId),
  );
  oracle.noteDraft(phone, taskId, scene.need(stored, 'it has been erased'));
  const setting = await phone.waitFor<any>(
    findDraftSetting(account().database, phone.user.id, stored),
  );
  scene.need(!setting.lock, 'the draft is read-only');

  const { draft, answers } = await filledIn(scene, stored, setting);
  oracle.noteDraft(phone, taskId, stored, draft);
  await phone.waitFor(saveDraft(account(), draft));
  oracle.noteDraft(phone, taskId, draft);
  return { draft, answers, setting };
}

async function submit(scene: Scene, where: string) {
  const { account, phone, oracle } = scene;
  const { draft, answers, setting } = await writeDraft(scene, where);
  const visit = toSubmission(draft, setting);
  scene.details.push(`new visits/${visit.id.slice(0, 4)}`);
  await oracle.noteSubmit(phone, { ...visit, answers }, setting, () =>
    phone.waitFor(submitVisit(account(), phone.device(), visit)),
  );
}

export const AGENT_STEPS: Record<string, StepKind> = {
  'fills in a draft': { weight: 8, play: scene => writeDraft(scene, OPEN) },
  'submits a draft': { weight: 5, play: scene => submit(scene, DRAFTED) },
  'makes a visit': { weight: 22, play: scene => submit(scene, OPEN) },
  'deletes a draft': {
    weight: 1,
    async play({ account, phone, oracle, pick }) {
      const { id } = await pick('tasks', DRAFTED);
      oracle.noteDraft(phone, id);
      await phone.waitFor(deleteDraft(account(), id));
    },
  },
  'knocks in vain': {
    weight: 6,
    async play({ chance, commit, pick, newId, instant }) {
      await commit('attempt/record', {
        taskId: (await pick('tasks', OPEN)).id,
        id: newId('attempts'),
        result: chance.pick([
          'NoAnswer',
          'NoAccess',
          'Declined',
          'DoNotContact',
        ]),
        at: instant(),
        note: `Knock ${chance.word()}`,
      });
    },
  },
  'takes back a knock': about(2, 'attempt/undo', ['attempts']),
  'ticks off a follow-up': about(1, 'followUp/done', [
    'followUps',
    `status = 'Open'`,
  ]),
  'converts a follow-up': about(3, 'followUp/convert', [
    'followUps',
    `status = 'Open'`,
  ]),
};

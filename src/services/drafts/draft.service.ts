import { draftFromVisit, newDraft, type Draft } from '../../../domain/draft';
import { Refusal } from '../../../domain/errors';
import { isReplanned } from '../../../domain/followUp';
import { toInstant } from '../../../domain/time';
import type { Submission } from '../../../domain/visit';
import {
  findDraft,
  findDraftSetting,
  findRefusedVisit,
  insertDraft,
  removeDraft,
  updateDraft,
  type DraftSetting,
} from '../database/queries/draft.queries';
import { findRecord } from '../database/queries/record.queries';
import type { Device } from '../device/device.types';
import { Failure } from '../failure';
import type { Account } from '../services.types';

async function needSetting(
  { database, user }: Account,
  ids: { taskId: string; templateId?: string },
): Promise<DraftSetting> {
  const setting = await findDraftSetting(database, user.id, ids);
  if (!setting) {
    throw new Refusal('not_found');
  }
  return setting;
}

/** An open task names a visit only after a return. If it was the agent's own, it fills the draft. */
async function firstDraft(
  account: Account,
  { clock, random }: Device,
  setting: DraftSetting,
): Promise<Draft> {
  const { id, visitId, convertedFrom } = setting.task;
  const origin = {
    taskId: id,
    afterReturnOf: visitId,
    convertedFrom,
    startedAt: toInstant(clock.now()),
  };
  const returned = await findRecord(account.database, 'visits', visitId);
  return returned?.agentId === account.user.id
    ? draftFromVisit(
        returned,
        origin,
        await needSetting(account, returned),
        random.uuid,
      )
    : newDraft(origin, setting, random.uuid);
}

/** Sees to it that the task is in progress and has a draft. A read-only draft is left as it is. */
export async function startVisit(
  account: Account,
  device: Device,
  taskId: string,
): Promise<{ draft: Draft; setting: DraftSetting }> {
  const saved = await findDraft(account.database, taskId);
  const setting = await needSetting(account, saved ?? { taskId });
  const { task, lock } = setting;
  if (lock && !saved) {
    throw new Refusal(lock === 'DoNotContact' ? 'do_not_contact' : 'not_found');
  }
  if (saved && (lock || task.status === 'InProgress')) {
    return { draft: saved, setting };
  }
  const draft = saved ?? (await firstDraft(account, device, setting));
  const payload = { id: taskId, afterReturnOf: task.visitId };
  // A new draft always goes with a start, which is refused if a pull has just taken the task away.
  await account.outbox.commit([{ entity: 'task', action: 'start', payload }], {
    alongside: saved ? [] : [insertDraft(draft)],
  });
  return { draft, setting };
}

export function saveDraft({ database }: Account, draft: Draft): Promise<void> {
  return database.write([updateDraft(draft)]);
}

/** Its files go with it, but for those that a visit names too. */
export function deleteDraft(
  { database }: Account,
  taskId: string,
): Promise<void> {
  return database.write([removeDraft(taskId)]);
}

/** Once a returned visit's follow-up is done or converted, a new plan is a follow-up of its own. */
async function followUpToSend(
  { database }: Account,
  { random }: Device,
  { followUp, afterReturnOf }: Submission,
): Promise<Submission['followUp']> {
  const before = (await findRecord(database, 'visits', afterReturnOf))
    ?.followUp;
  if (!followUp || !before || !isReplanned(before, followUp)) {
    return followUp;
  }
  const stored = await findRecord(database, 'followUps', followUp.id);
  return stored?.status === 'Open'
    ? followUp
    : { ...followUp, id: random.uuid() };
}

/** The draft becomes a queued visit in one transaction, so there is always exactly one of them. */
export async function submitVisit(
  account: Account,
  device: Device,
  visit: Submission,
): Promise<void> {
  const payload = {
    ...visit,
    followUp: await followUpToSend(account, device, visit),
    submittedAt: toInstant(device.clock.now()),
  };
  await account.outbox.commit(
    [{ entity: 'visit', action: 'submit', payload }],
    {
      alongside: [removeDraft(visit.taskId)],
    },
  );
}

/** Turns a visit that the server refused back into a draft, and gives the id of its task. */
export async function reopenRefusedVisit(
  account: Account,
  { random }: Device,
  operationId: string,
): Promise<string> {
  const visit = await findRefusedVisit(account.database, operationId);
  if (!visit) {
    throw new Refusal('not_found');
  }
  if (await findDraft(account.database, visit.taskId)) {
    throw new Failure('draft_exists');
  }
  const setting = await needSetting(account, visit);
  const draft = draftFromVisit(visit, visit, setting, random.uuid);
  await account.outbox.discard(operationId, [
    insertDraft({ ...draft, step: 'review' }),
  ]);
  return visit.taskId;
}

import { eraseCustomer } from '../../../server/privacy/erase';
import type { Chance } from '../world/chance';
import { about, type Scene, type StepKind } from './scene';

const LIVE = `status NOT IN ('Accepted', 'Cancelled')`;
const IN_REVIEW = `review = 'Pending'`;
const IS_AGENT = `role = 'agent' AND active`;

/** Each edit changes which questions there are, so a visit fits its own version only. */
function questions({ word }: Chance) {
  const ifOwner = { questionId: 'owner', equals: true };
  return [
    { id: 'owner', type: 'bool', required: true },
    { id: 'metres', type: 'number', required: true, max: 99, showIf: ifOwner },
    { id: 'socket', type: 'photo', showIf: ifOwner },
    { id: 'roof', type: 'single', options: [word(), word()] },
    { id: 'uses', type: 'multi', options: [word(), word()] },
    { id: word(), type: 'text', required: true },
  ].map(question => ({ ...question, label: word() }));
}

const FORM_EDITS = {
  outcomeCodes: ({ word }: Chance) => [
    { code: word(), label: 'Interested', kind: 'Interested' },
    { code: word(), label: 'Not ready', kind: 'NotReady' },
  ],
  serviceTiers: ({ word }: Chance) => [word()],
  consentTexts: ({ word }: Chance) => [
    { id: 'data', text: word(), mandatory: true },
    { id: 'offers', text: word(), mandatory: false },
  ],
};

async function addCampaign({ chance, commit, newId }: Scene) {
  const id = newId('campaigns');
  await commit('campaign/save', {
    id,
    name: chance.word(),
    type: 'Canvass',
    startDate: '2027-01-01',
    endDate: '2027-12-31',
    ...Object.fromEntries(
      Object.entries(FORM_EDITS).map(([field, make]) => [field, make(chance)]),
    ),
    template: { id: chance.uuid(), questions: questions(chance) },
  });
  return { id };
}

async function addAddress({ chance, commit, newId }: Scene) {
  const id = newId('addresses');
  await commit('address/save', {
    id,
    street: chance.word(),
    number: '4',
    postcode: '12621',
    city: 'Berlin',
  });
  if (!chance.oneIn(3)) {
    const name = `Household ${chance.word()}`;
    await commit('customer/save', {
      id: newId('customers'),
      addressId: id,
      name,
    });
  }
  return { id };
}

async function customerAt({ chance, list }: Scene, addressId: string) {
  const customers = await list('customers', 'addressId = ?', addressId);
  return chance.pickRecord(customers)?.id;
}

/** Mostly one that exists, so that work piles up on few records and collides. */
async function pickOrAdd(scene: Scene, collection: string, where: string, add) {
  const isNew = scene.chance.oneIn(collection === 'addresses' ? 3 : 12);
  return isNew || (await scene.list(collection, where)).length === 0
    ? add(scene)
    : scene.pick(collection, where);
}

export const PLANNER_STEPS: Record<string, StepKind> = {
  'adds a campaign': { weight: 1, play: addCampaign },
  'adds an address': { weight: 4, play: addAddress },
  'assigns a task': {
    weight: 18,
    async play(scene) {
      const campaign = await pickOrAdd(
        scene,
        'campaigns',
        `status <> 'Closed'`,
        addCampaign,
      );
      const address = await pickOrAdd(
        scene,
        'addresses',
        'doNotContact IS NOT 1',
        addAddress,
      );
      await scene.commit('task/save', {
        id: scene.newId('tasks'),
        campaignId: campaign.id,
        addressId: address.id,
        customerId: await customerAt(scene, address.id),
        assigneeId: (await scene.pick('users', IS_AGENT)).id,
        dueDate: scene.date(),
      });
    },
  },

  'edits questions': about(2, 'campaign/save', ['campaigns'], ({ chance }) => ({
    template: { id: chance.uuid(), questions: questions(chance) },
  })),
  'edits a form’s lists': about(
    2,
    'campaign/save',
    ['campaigns'],
    ({ chance }) => {
      const [field, make] = chance.pick(Object.entries(FORM_EDITS));
      return { [field]: make(chance), template: { id: chance.uuid() } };
    },
  ),
  'closes or opens a campaign': about(
    1,
    'campaign/save',
    ['campaigns'],
    (_scene, { status }) => ({
      status: status === 'Active' ? 'Closed' : 'Active',
    }),
  ),
  'deletes a campaign': about(1, 'campaign/delete', [
    'campaigns',
    `status = 'Draft'`,
  ]),

  'edits an address': about(
    8,
    'address/save',
    ['addresses', 'id = (SELECT min(id) FROM addresses)'],
    ({ chance, oracle, phone }, address) => {
      const field = chance.pick(['unit', 'accessNotes']);
      const value = chance.word();
      oracle.noteEdit(phone, value, address[field]);
      return { [field]: value };
    },
  ),
  'deletes an address': about(2, 'address/delete', [
    'addresses',
    'id NOT IN (SELECT addressId FROM tasks)',
  ]),
  'allows contact': about(
    2,
    'address/allowContact',
    ['addresses', 'doNotContact'],
    () => ({
      reason: 'The household called.',
    }),
  ),
  'edits a customer': about(
    2,
    'customer/save',
    ['customers'],
    ({ chance }) => ({ phone: chance.word() }),
  ),
  'deletes a customer': about(2, 'customer/delete', [
    'customers',
    'id NOT IN (SELECT customerId FROM tasks WHERE customerId IS NOT NULL)',
  ]),

  'reassigns a task': about(
    7,
    'task/save',
    ['tasks', LIVE],
    async ({ pick }) => ({
      assigneeId: (await pick('users', IS_AGENT)).id,
    }),
  ),
  'reschedules a task': about(
    2,
    'task/save',
    ['tasks', LIVE],
    ({ chance, date }) => ({
      dueDate: date(),
      priority: chance.pick(['Low', 'Normal', 'High']),
    }),
  ),
  'changes a task’s customer': about(
    1,
    'task/save',
    ['tasks', LIVE],
    async (scene, task) => ({
      customerId: task.customerId
        ? null
        : await customerAt(scene, task.addressId),
    }),
  ),
  'cancels a task': about(3, 'task/cancel', ['tasks', LIVE]),
  'sends a task out again': about(2, 'task/sendAgain', [
    'tasks',
    `${LIVE} AND attemptCount`,
  ]),

  'accepts a visit': about(7, 'visit/accept', ['visits', IN_REVIEW]),
  'returns a visit': about(
    8,
    'visit/return',
    ['visits', `${IN_REVIEW} AND late IS NULL`],
    ({ chance }) => ({
      comment: chance.word(),
    }),
  ),
  'dismisses a visit': about(2, 'visit/dismiss', [
    'visits',
    `${IN_REVIEW} AND late IS NOT NULL`,
  ]),
  'records a withdrawal': about(
    2,
    'visit/withdrawConsent',
    ['visits'],
    ({ chance }) => ({
      consentTextId: chance.pick(['data', 'offers']),
    }),
  ),
  'exports results': {
    weight: 1,
    play: ({ chance, commit }) =>
      commit('export/record', { id: chance.uuid() }),
  },
  'has a household erased': {
    weight: 1,
    async play({ world: { host }, oracle, phone, chance, need, pick }) {
      need(chance.oneIn(2), 'the operator is away');
      const { id } = await pick('customers');
      need(
        host.query(
          'SELECT body FROM records WHERE id = ? AND collection = ?',
          id,
          'customers',
        )[0]?.body,
        'the server lacks it',
      );
      oracle.noteErasure(id);
      await host.operate(core => eraseCustomer(core, phone.user.orgId, id));
      oracle.noteOperatorCommand();
    },
  },
  'ticks off an agent’s follow-up': about(1, 'followUp/done', [
    'followUps',
    `status = 'Open'`,
  ]),
  'converts an agent’s follow-up': about(2, 'followUp/convert', [
    'followUps',
    `status = 'Open'`,
  ]),
};

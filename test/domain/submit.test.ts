import { randomUUID } from 'node:crypto';
import { deriveId } from '../../domain/ids';
import { createOffice } from '../support/office';
import {
  declareMedia,
  intent,
  newCampaign,
  newVisit,
  QUESTIONS,
  today,
} from '../support/samples';

let office, planner, agent, door;

beforeEach(() => {
  office = createOffice();
  ({ planner, agent } = office);
  door = office.addDoor();
});

const photos = count =>
  Array.from({ length: count }, () => declareMedia('photo'));
const stored = visit => office.get('visits', visit.payload.id);

function doorOf(fields) {
  const campaign = newCampaign(fields);
  office.act(planner, campaign);
  return office.addDoor({ campaign });
}

describe('the submit conditions', () => {
  test.each([
    ['a required answer is missing', { answers: {} }],
    ['a number is out of range', { answers: { owner: true, distance: 501 } }],
    ['it answers an unknown question', { answers: { owner: true, pets: 2 } }],
    ['the mandatory consent is missing', { consents: [] }],
    ['there is no outcome', { outcomeCode: null }],
    ['an interested household has no tier', { serviceTier: ' ' }],
    ['the tier is not on offer', { serviceTier: 'Copper' }],
    ['a consent was given without a signature', { signature: null, media: [] }],
    ['the signature has no image', { media: [] }],
  ])('a visit is refused when %s', (_cause, fields) => {
    expect(office.act(agent, newVisit(door, fields))).toBe('visit_incomplete');
    expect(door.task().status).toBe('Assigned');
  });

  test('twenty attachments leave room for the signature, and no more', () => {
    expect(office.act(agent, newVisit(door, { attachments: photos(21) }))).toBe(
      'invalid_input',
    );
    expect(office.act(agent, newVisit(door, { attachments: photos(20) }))).toBe(
      'ok',
    );
  });

  test('without consents no signature is needed, and without a list the tier is typed', () => {
    const plain = doorOf({ consentTexts: [], serviceTiers: [] });
    const visit = newVisit(plain, {
      consents: [],
      signature: null,
      media: [],
      serviceTier: 'Any',
    });
    expect(office.act(agent, visit)).toBe('ok');
  });

  test('a hidden question is not required, and its answer is not kept', () => {
    const hidden = id => ({
      id,
      label: id,
      type: 'text',
      required: true,
      showIf: { questionId: 'owner', equals: false },
    });
    const rented = doorOf({
      questions: [...QUESTIONS, hidden('landlord'), hidden('lease')],
    });
    const visit = newVisit(rented, { answers: { owner: true, lease: 'old' } });
    office.act(agent, visit);
    expect(stored(visit).answers).toEqual({ owner: true });
  });

  test('a visit is checked against the form that it started with', () => {
    const questions = [
      { id: 'new', label: 'New', type: 'text', required: true },
    ];
    office.act(
      planner,
      intent('campaign/save', {
        id: door.campaignId,
        template: { id: randomUUID(), questions },
      }),
    );
    const visit = newVisit(door);
    office.act(agent, visit);
    expect(stored(visit).templateVersion).toBe(1);
  });
});

describe('a visit that the office has overtaken', () => {
  test.each([
    [
      'Cancelled',
      'Cancelled',
      () => intent('task/cancel', { id: door.taskId }),
    ],
    [
      'Reassigned',
      'Assigned',
      () =>
        intent('task/save', {
          id: door.taskId,
          assigneeId: office.colleague.id,
        }),
    ],
  ])(
    'is kept as late (%s), and accepting it leaves the task alone',
    (late, status, decision) => {
      const visit = newVisit(door);
      const { id } = visit.payload;
      office.act(planner, decision());
      office.act(agent, visit);

      expect(
        office.act(planner, intent('visit/return', { id, comment: 'No' })),
      ).toBe('visit_late');
      office.act(planner, intent('visit/accept', { id }));
      expect(stored(visit)).toMatchObject({ late, review: 'Accepted' });
      expect(door.task().status).toBe(status);
    },
  );

  test('is taken from nobody who never held the task', () => {
    expect(office.act(office.colleague, newVisit(door))).toBe('not_found');
  });

  test('cannot undo a return that the agent has not seen', () => {
    const first = newVisit(door);
    const { id } = first.payload;
    office.act(agent, first);
    office.act(planner, intent('visit/return', { id, comment: 'Add a photo' }));

    const unaware = newVisit(door);
    office.act(agent, intent('task/start', { id: door.taskId }), unaware);
    expect(stored(unaware).late).toBe('Superseded');
    expect(door.task()).toMatchObject({
      status: 'Returned',
      returnComment: 'Add a photo',
    });

    office.act(agent, newVisit(door, { afterReturnOf: id }));
    expect(door.task().status).toBe('Submitted');
    expect(office.act(planner, intent('visit/accept', { id }))).toBe(
      'visit_reviewed',
    );
  });
});

describe('the household noted at the door', () => {
  const household = { name: 'Household Novák', phone: '030 1' };

  test('corrects the customer only once the visit is accepted', () => {
    const visit = newVisit(door, { household });
    office.act(agent, visit);
    expect(office.get('customers', door.customerId).name).toBe(
      'Household Müller',
    );
    office.act(planner, intent('visit/accept', visit.payload));
    expect(office.get('customers', door.customerId)).toMatchObject(household);
  });

  test('becomes a customer where the task named none', () => {
    const unnamed = office.addDoor({ task: { customerId: null } });
    const visit = newVisit(unnamed, { household });
    office.act(agent, visit);
    office.act(planner, intent('visit/accept', visit.payload));
    expect(office.get('customers', stored(visit).customerId)).toMatchObject({
      ...household,
      addressId: unnamed.addressId,
    });
    expect(unnamed.task().customerId).toBe(stored(visit).customerId);
    expect(office.get('customers', unnamed.customerId).name).toBe(
      'Household Müller',
    );
  });
});

describe('a follow-up', () => {
  const followUp = { id: randomUUID(), type: 'Revisit', dueDate: today() };
  const convert = intent('followUp/convert', followUp);
  const taskId = deriveId('task', followUp.id);

  beforeEach(() => {
    office.act(agent, newVisit(door, { followUp }));
  });

  test('converted twice makes one task, even in a closed campaign', () => {
    office.act(
      planner,
      intent('campaign/save', { id: door.campaignId, status: 'Closed' }),
    );
    expect([office.act(agent, convert), office.act(planner, convert)]).toEqual([
      'ok',
      'ok',
    ]);
    expect(office.all('tasks').slice(1)).toMatchObject([
      {
        id: taskId,
        status: 'Assigned',
        assigneeId: agent.id,
        customerId: door.customerId,
        dueDate: followUp.dueDate,
      },
    ]);
  });

  test.each([
    ['stays done if its note is reworded', { note: 'Ring twice' }, 'Done'],
    ['opens again if it is planned anew', { type: 'Install' }, 'Open'],
  ])('that is done and resubmitted %s', (_, change, status) => {
    const [{ id }] = office.all('visits');
    office.act(planner, intent('visit/return', { id, comment: 'Again' }));
    office.act(planner, intent('followUp/done', followUp));
    office.act(
      agent,
      newVisit(door, {
        afterReturnOf: id,
        followUp: { ...followUp, ...change },
      }),
    );
    expect(office.all('visits')).toHaveLength(2);
    expect(office.all('followUps')).toMatchObject([{ status }]);
  });

  test("is out of another agent's reach", () => {
    expect(office.act(office.colleague, convert)).toBe('not_found');
  });

  test('whose conversion is refused still keeps the visit made offline', () => {
    const at = new Date().toISOString();
    office.act(
      agent,
      intent('attempt/record', {
        id: randomUUID(),
        taskId: door.taskId,
        result: 'DoNotContact',
        at,
      }),
    );
    expect(office.act(agent, convert)).toBe('do_not_contact');

    const visit = newVisit({ ...door, taskId }, { convertedFrom: followUp.id });
    office.act(agent, visit);
    expect(stored(visit).late).toBe('Cancelled');
    expect(office.get('tasks', taskId).status).toBe('Cancelled');
  });
});

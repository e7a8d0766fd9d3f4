import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { fullHistory, isOverdue, TASK_STATUSES } from '../../domain/task';
import { createOffice } from '../support/office';
import { intent, newTask, newVisit } from '../support/samples';

let office, planner, agent, door;

function openOffice() {
  office = createOffice();
  ({ planner, agent } = office);
  door = office.addDoor();
}
beforeEach(openOffice);

const edit = fields =>
  office.act(planner, intent('task/save', { id: door.taskId, ...fields }));
const addTask = () =>
  office.act(
    planner,
    newTask({
      campaignId: door.campaignId,
      addressId: door.addressId,
      assigneeId: agent.id,
    }),
  );

test('whatever people do, in any order, a task moves only along its states', () => {
  const NEXT = {
    Assigned: ['InProgress', 'Submitted', 'Cancelled'],
    InProgress: ['Submitted', 'Assigned', 'Cancelled'],
    Submitted: ['Accepted', 'Returned', 'Cancelled'],
    Returned: ['InProgress', 'Submitted', 'Assigned', 'Cancelled'],
    Accepted: [],
    Cancelled: [],
  };
  const deeds = [
    (who, id) =>
      office.act(
        who,
        intent('task/start', { id: door.taskId, afterReturnOf: id }),
      ),
    (who, id) => office.act(who, newVisit(door, { afterReturnOf: id })),
    (_who, id) => office.act(planner, intent('visit/accept', { id })),
    (_who, id) =>
      office.act(planner, intent('visit/return', { id, comment: 'Again' })),
    (_who, id) => office.act(planner, intent('visit/dismiss', { id })),
    who => edit({ assigneeId: who.id }),
    () => office.act(planner, intent('task/cancel', { id: door.taskId })),
  ];
  const steps = fc.array(
    fc.tuple(fc.constantFrom(...deeds), fc.boolean(), fc.nat(1)),
    { maxLength: 15, size: 'max' },
  );

  fc.assert(
    fc.property(steps, story => {
      openOffice();
      for (const [deed, isFirstAgent, age] of story) {
        const before = door.task().status;
        deed(
          isFirstAgent ? agent : office.colleague,
          office.all('visits').at(-1 - age)?.id,
        );
        const { status } = door.task();
        expect([before, ...NEXT[before]]).toContain(status);
        const waiting = office
          .all('visits')
          .filter(({ review, late }) => review === 'Pending' && !late);
        expect(waiting).toHaveLength(status === 'Submitted' ? 1 : 0);
      }
    }),
    { seed: 3, numRuns: 300 },
  );
});

test('only an open task is overdue, and only after its day', () => {
  const overdueOn = day =>
    TASK_STATUSES.filter(status =>
      isOverdue({ status, dueDate: '2027-03-28' }, day),
    );
  expect(overdueOn('2027-03-28')).toEqual([]);
  expect(overdueOn('2027-03-29')).toEqual([
    'Assigned',
    'InProgress',
    'Returned',
  ]);
});

test('nobody sets a status, and an agent edits nothing', () => {
  edit({ status: 'Accepted' });
  expect(door.task().status).toBe('Assigned');
  expect(office.act(agent, intent('task/cancel', { id: door.taskId }))).toBe(
    'forbidden',
  );
});

test('a saved task keeps its campaign and address', () => {
  const other = office.addDoor();
  expect(edit({ addressId: other.addressId })).toBe('task_fixed');
  expect(edit({ campaignId: other.campaignId })).toBe('task_fixed');
  expect(edit({ customerId: other.customerId })).toBe('customer_elsewhere');
});

test('a submitted task keeps its customer and its agent', () => {
  expect(edit({ customerId: null })).toBe('ok');
  expect(door.task().customerId).toBeUndefined();
  office.act(agent, newVisit(door));
  expect(edit({ customerId: door.customerId })).toBe('customer_fixed');
  expect(edit({ assigneeId: office.colleague.id })).toBe('review_first');
});

test('tasks go only to active agents', () => {
  expect(edit({ assigneeId: planner.id })).toBe('assignee_unavailable');
  expect(edit({ assigneeId: office.addUser('agent', false).id })).toBe(
    'assignee_unavailable',
  );
});

test('the history says who did what', () => {
  office.act(agent, intent('task/start', { id: door.taskId }));
  edit({ assigneeId: office.colleague.id });
  expect(fullHistory(door.task())).toMatchObject([
    { kind: 'Assigned', by: planner.id, to: agent.id },
    { kind: 'Started', by: agent.id },
    { kind: 'Reassigned', by: planner.id, to: office.colleague.id },
  ]);
});

test('a closed campaign takes no new task', () => {
  office.act(
    planner,
    intent('campaign/save', { id: door.campaignId, status: 'Closed' }),
  );
  expect(addTask()).toBe('campaign_closed');
});

describe('door attempts', () => {
  function knock(result, at = new Date().toISOString()) {
    const id = randomUUID();
    office.act(
      agent,
      intent('attempt/record', { id, taskId: door.taskId, result, at }),
    );
    return intent('attempt/undo', { id });
  }

  test('are counted on the task until undone or sent out again', () => {
    knock('NoAnswer');
    const undo = knock('Declined');
    expect(door.task()).toMatchObject({
      status: 'Assigned',
      attemptCount: 2,
      declined: true,
    });

    expect(office.act(office.colleague, undo)).toBe('not_found');
    office.act(agent, undo);
    expect([door.task().attemptCount, door.task().declined]).toEqual([
      1,
      undefined,
    ]);

    office.act(planner, intent('task/sendAgain', { id: door.taskId }));
    expect(door.task().attemptCount).toBeUndefined();
    expect(office.all('attempts')).toHaveLength(1);
  });

  test('a slip onto "Do not contact" can be undone at once', () => {
    office.act(agent, knock('DoNotContact'));
    expect(addTask()).toBe('ok');
  });

  test('after that the mark outlasts any edit, until a planner gives a reason', () => {
    const id = door.addressId;
    expect(
      office.act(agent, knock('DoNotContact', '2020-01-01T00:00:00Z')),
    ).toBe('undo_expired');
    office.act(
      planner,
      intent('address/save', { id, city: 'Potsdam', doNotContact: false }),
    );
    expect(addTask()).toBe('do_not_contact');

    expect(
      office.act(planner, intent('address/allowContact', { id, reason: ' ' })),
    ).toBe('invalid_input');
    office.act(
      planner,
      intent('address/allowContact', { id, reason: 'New tenants' }),
    );
    knock('NoAnswer');
    expect(addTask()).toBe('ok');
  });
});

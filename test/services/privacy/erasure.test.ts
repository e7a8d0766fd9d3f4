import { randomUUID } from 'node:crypto';
import { deriveId } from '../../../domain/ids';
import { Failure } from '../../../src/services/failure';
import {
  contentOf,
  filesWithTraces,
  NOTE,
  theirKnock,
} from '../../support/household';
import {
  intent,
  newAddress,
  newCustomer,
  newTask,
} from '../../support/samples';
import { startHousehold, syncAll } from './household';

let field, office, agent, door, dataDir;
let erase, assign, submit, visitTwice, expectNoTrace;

beforeEach(async () => {
  ({ field, door, dataDir, erase, assign, submit, visitTwice, expectNoTrace } =
    await startHousehold());
  ({ office, agent } = field);
});

async function addTask(fields = {}) {
  const { campaignId, addressId } = door;
  const task = newTask({
    campaignId,
    addressId,
    assigneeId: agent.account.user.id,
    ...fields,
  });
  await assign(task);
  return { ...door, taskId: task.payload.id };
}

test('no byte of the household is left on the server or a synced device, and the outcome stays', async () => {
  await assign(...door.intents);
  const [, visit] = await visitTwice();
  await agent.send(theirKnock(door, 'DoNotContact'));
  await office.sync();
  await assign(
    intent('visit/accept', { id: visit.id }),
    intent('address/allowContact', { id: door.addressId, reason: NOTE }),
    intent('customer/save', { id: door.customerId, name: 'O. Quenstedt' }),
  );
  await office.account.media.open(
    (await office.find('visits', visit.id)).media[2],
  );
  await office.account.media.openDocument(`/media/${visit.media[2].id}`, {
    name: 'a.pdf',
    mime: 'application/pdf',
  });
  for (const folder of [dataDir, office.directory, agent.directory]) {
    expect(filesWithTraces(folder).length).toBeGreaterThan(1);
  }

  erase();
  expectNoTrace();
  await office.sync();
  await agent.sync();

  expectNoTrace(office, agent);
  expect(await office.find('customers', door.customerId)).toBeUndefined();
  expect(await office.find('tasks', door.taskId)).toMatchObject({
    status: 'Accepted',
    attemptCount: 1,
  });
  expect(await office.find('visits', visit.id)).toMatchObject({
    review: 'Accepted',
    outcomeCode: 'yes',
    serviceTier: 'Fibre 300',
    answers: { owner: true, distance: 12.5 },
    consents: [{ accepted: true, givenBy: '' }],
    erasedAt: expect.any(String),
  });
});

test('no copy is left where rows have moved between pages', async () => {
  const others = Array.from({ length: 150 }, () => newAddress());
  await assign(...others.slice(0, 9), ...door.intents, ...others.slice(9));
  for (let round = 0; round < 12; round++) {
    await agent.send(...Array.from({ length: 10 }, () => theirKnock(door)));
    await office.send(
      ...others.slice(0, 20).map(({ payload: { id } }, index) =>
        intent('address/save', {
          id,
          accessNotes: 'x'.repeat(((round + index) % 5) * 200),
        }),
      ),
      intent('task/sendAgain', { id: door.taskId }),
    );
  }
  erase();
  await syncAll(office, agent);
  expectNoTrace(office, agent);
});

test('covers a task that names no customer, but neither a neighbour nor later work at the door', async () => {
  const neighbour = newCustomer(door.addressId);
  await assign(...door.intents, neighbour);
  await submit(await addTask());
  const kept = await agent.submit(
    await addTask({ customerId: neighbour.payload.id }),
    { notes: 'Has a dog' },
  );
  await agent.sync();

  erase();
  await syncAll(office, agent);
  await office.send(
    intent('address/save', { id: door.addressId, accessNotes: 'Side gate' }),
  );
  const later = await agent.submit(await addTask(), { notes: 'New tenant' });
  await syncAll(agent, office);

  expectNoTrace(office, agent);
  expect((await agent.find('tasks', door.taskId)).status).toBe('Cancelled');
  expect(await office.count(`followUps WHERE status = 'Open'`)).toBe(0);
  expect((await agent.find('addresses', door.addressId)).accessNotes).toBe(
    'Side gate',
  );
  for (const { id, notes } of [kept, later]) {
    const visit = await office.find('visits', id);
    expect(visit.notes).toBe(notes);
    await office.account.media.load(visit.media[0]);
    expect(await agent.count(`payloads WHERE instr(payload, '${notes}')`)).toBe(
      1,
    );
  }
});

test('work that was done offline arrives with its outcome alone', async () => {
  await assign(...door.intents);
  const unnamed = await addTask();
  [office, agent].forEach(app => app.setOnline(false));
  await agent.send(theirKnock(door));
  const { followUp } = await submit(unnamed);
  await agent.send(intent('followUp/convert', { id: followUp.id }));
  await submit(
    { ...door, taskId: deriveId('task', followUp.id) },
    { convertedFrom: followUp.id },
  );
  await office.send(
    intent('customer/save', { id: door.customerId, name: 'O. Quenstedt' }),
    intent('address/save', {
      id: door.addressId,
      unit: 'B',
      accessNotes: `${NOTE}!`,
    }),
  );
  const planned = await addTask({ customerId: door.customerId });
  [office, agent].forEach(({ clock }) => clock.advance(60_000));

  erase();
  await syncAll(agent, office);

  expectNoTrace(office, agent);
  expect(await office.count(`visits WHERE outcomeCode = 'yes'`)).toBe(2);
  expect((await office.find('addresses', door.addressId)).unit).toBe('B');
  expect((await office.find('tasks', planned.taskId)).status).toBe('Cancelled');
});

test('a draft goes, even from a phone whose agent no longer has the task', async () => {
  await assign(...door.intents);
  const photoId = randomUUID();
  await agent.keep(photoId, contentOf({ mime: 'image/png' }));
  await agent.saveDraft(door, [photoId]);
  await agent.account.database.write([
    ['UPDATE drafts SET content = ?', [JSON.stringify({ notes: NOTE })]],
  ]);
  await agent.saveDraft(field.door);
  await assign(
    intent('task/save', {
      id: door.taskId,
      assigneeId: field.agents[1].user.id,
    }),
  );

  erase();
  await agent.sync();

  expectNoTrace(agent);
  expect(await agent.rows('drafts')).toMatchObject([
    { taskId: field.door.taskId },
  ]);
});

test('a device that is cut short in an erasure finishes it at its next sync', async () => {
  await assign(...door.intents);
  await submit();
  erase();
  jest
    .spyOn(agent.device.files, 'clearCaches')
    .mockRejectedValueOnce(new Failure('disk_full'));
  await agent.account.sync.run();
  expect(filesWithTraces(agent.directory)).not.toEqual([]);
  await agent.sync();
  expectNoTrace(agent);
});

test('returning an erased visit sends nobody to the door again', async () => {
  await assign(...door.intents);
  const { id } = await submit();
  erase();
  await assign(intent('visit/return', { id, comment: NOTE }));
  expect((await agent.find('tasks', door.taskId)).status).toBe('Cancelled');
  expectNoTrace(office, agent);
});

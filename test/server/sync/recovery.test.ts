import { randomUUID } from 'node:crypto';
import { cpSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import {
  intent,
  newCustomer,
  newDoor,
  newTask,
  newVisit,
} from '../../support/samples';
import { makeTempDir, startTestServer } from '../../support/server';
import { codesOf, openOffice } from './office';

let folders, server, office, door;

async function startIn(dataDir: string) {
  await server.stop();
  server = await startTestServer({ dataDir });
  for (const name of ['petra', 'paul', 'anna', 'ben']) {
    office[name].url = server.url;
  }
}

const restore = () => startIn(folders.backup);

/** Sends one operation, and gives it back as a device would keep it. */
async function send(client, deed) {
  const sentAt = new Date().toISOString();
  const operation = { ...deed, id: randomUUID(), updatedAt: sentAt };
  const { results } = await client.expectOk('POST', '/sync/push', {
    sentAt,
    operations: [operation],
    wantsProofs: true,
  });
  expect(codesOf(results)).toEqual([200]);
  return { ...operation, proof: results[0].proof };
}

async function find(collection: string, id: string) {
  await office.petra.pull();
  return office.petra.view[collection].get(id);
}

beforeEach(async () => {
  folders = { live: makeTempDir(), backup: makeTempDir() };
  server = await startTestServer({ dataDir: folders.backup });
  office = await openOffice(server);
  door = await office.assign();
  const spare = newDoor(office.anna.user.id);
  office.spareTask = spare.intents.pop();
  await office.petra.must(spare.intents);
  await server.stop();
  cpSync(folders.backup, folders.live, { recursive: true });
  await startIn(folders.live);
});

afterEach(async () => {
  await server.stop();
  Object.values<string>(folders).forEach(path =>
    rmSync(path, { recursive: true }),
  );
});

test('a resent task passes the gates that closed after it, and its proof opens them for nothing else', async () => {
  const { petra, paul, anna, ben } = office;
  const { campaignId, addressId, taskId } = door;
  const task = await send(
    petra,
    newTask({ campaignId, addressId, assigneeId: ben.user.id }),
  );
  await restore();
  await paul.must([
    intent('campaign/save', { id: campaignId, status: 'Closed' }),
  ]);
  await anna.must([
    intent('attempt/record', {
      id: randomUUID(),
      taskId,
      result: 'DoNotContact',
      at: task.updatedAt,
    }),
  ]);
  server.accounts.deactivate(paul.user, ben.user.id);

  const unproven = [
    ...(await paul.push([task])),
    ...(await petra.push([
      { ...task, proof: undefined },
      { ...task, proof: 'é' },
      { ...task, proof: task.proof.replace(ben.user.id, anna.user.id) },
      { ...task, id: randomUUID() },
      { ...task, payload: { ...task.payload, id: randomUUID() } },
    ])),
  ];
  expect(codesOf(unproven)).toEqual(Array(6).fill('campaign_closed'));
  expect(codesOf(await petra.push([task]))).toEqual([200]);
});

test('an agent’s visit is taken although the cancel came back before the reassignment to them', async () => {
  const { petra, paul, ben } = office;
  const id = door.taskId;
  const reassignment = await send(
    petra,
    intent('task/save', { id, assigneeId: ben.user.id }),
  );
  const visit = await send(ben, newVisit(door));
  const cancel = await send(paul, intent('task/cancel', { id }));
  await restore();

  expect(codesOf(await ben.push([visit]))).toEqual(['not_found']);
  await paul.must([cancel]);
  await petra.must([reassignment]);
  await ben.must([visit]);
  expect(await find('visits', visit.payload.id)).toMatchObject({
    late: 'Cancelled',
  });
});

test('an erased task does not stay open when its last visit comes back late', async () => {
  const { petra, anna, ben } = office;
  const id = door.taskId;
  const visit = await send(anna, newVisit(door));
  server.eraseCustomer(petra.user.orgId, door.customerId);
  const log = 'revocations.jsonl';
  cpSync(join(folders.live, log), join(folders.backup, log));
  await restore();

  await petra.must([intent('task/save', { id, assigneeId: ben.user.id })]);
  await anna.must([visit]);
  expect((await find('tasks', id)).status).toBe('Cancelled');
});

test('a version of a form comes back as it was, whichever planner reconnects first', async () => {
  const { petra, paul, anna } = office;
  const save = (questions, fields = {}) =>
    intent('campaign/save', {
      id: door.campaignId,
      template: { id: randomUUID(), questions },
      ...fields,
    });
  const second = await send(
    petra,
    save([{ id: 'roof', label: 'Roof', type: 'text' }]),
  );
  const third = await send(
    paul,
    save(undefined, { serviceTiers: ['Fibre 300'] }),
  );
  const templateId = third.payload.template.id;
  await restore();

  await paul.must([third]);
  await anna.must([
    newVisit({ ...door, templateId }, { answers: { roof: 'Flat' } }),
  ]);
  await petra.must([second]);
  expect(await find('campaigns', door.campaignId)).toMatchObject({
    templateId,
    templateVersion: 3,
    serviceTiers: ['Fibre 300'],
  });
});

test.each([
  ['the return', ['return'], 'Submitted'],
  ['the return, then the acceptance', ['return', 'accept'], 'Accepted'],
  ['the acceptance, then the return', ['accept', 'return'], 'Accepted'],
])('a second visit regains its task from %s', async (_name, order, status) => {
  const { petra, anna } = office;
  const first = await send(anna, newVisit(door));
  const verdicts = {
    return: await send(
      petra,
      intent('visit/return', { id: first.payload.id, comment: 'Again' }),
    ),
  };
  const second = await send(
    anna,
    newVisit(door, { afterReturnOf: first.payload.id }),
  );
  const visitId = second.payload.id;
  verdicts.accept = await send(petra, intent('visit/accept', { id: visitId }));
  await restore();

  await anna.must([first, second]);
  await petra.must(order.map(verdict => verdicts[verdict]));
  expect(await find('tasks', door.taskId)).toMatchObject({ status, visitId });
  expect([...petra.view.visits.values()].filter(({ late }) => late)).toEqual(
    [],
  );
});

test('an address and a campaign that were deleted because they looked unused come back with their task', async () => {
  const { petra, paul, spareTask } = office;
  const { id, addressId, campaignId } = spareTask.payload;
  const task = await send(petra, spareTask);
  await restore();
  await paul.must([
    intent('address/delete', { id: addressId }),
    intent('campaign/delete', { id: campaignId }),
  ]);

  await petra.push([task]);
  expect(await find('tasks', id)).not.toHaveProperty('customerId');
  expect(await find('addresses', addressId)).toMatchObject({ number: '4' });
  expect(await find('campaigns', campaignId)).toMatchObject({
    status: 'Active',
  });
});

test('a resent customer waits for a deleted address, which their task brings back', async () => {
  const { petra, paul, spareTask } = office;
  const { addressId } = spareTask.payload;
  const customer = await send(petra, newCustomer(addressId));
  const customerId = customer.payload.id;
  const task = await send(petra, newTask({ ...spareTask.payload, customerId }));
  await restore();
  await paul.must([intent('address/delete', { id: addressId })]);

  const results = await petra.push([customer, task]);
  expect(codesOf(results)).toEqual(['not_found', 'not_found']);
  expect(results.filter(({ namesDeleted }) => namesDeleted)).toEqual([]);
  await petra.must([customer, task]);
  expect(await find('tasks', task.payload.id)).toMatchObject({ customerId });
});

test('a refusal tells a deleted record from one that may yet be resent', async () => {
  const { petra, spareTask } = office;
  const { customerId } = spareTask.payload;
  await petra.must([intent('customer/delete', { id: customerId })]);
  const results = await petra.push([
    spareTask,
    intent('customer/save', { id: customerId, phone: '030' }),
    newTask({ ...spareTask.payload, campaignId: randomUUID() }),
    intent('task/save', { id: randomUUID(), customerId }),
  ]);
  expect(results.map(({ namesDeleted = false }) => namesDeleted)).toEqual([
    true,
    true,
    false,
    false,
  ]);
});

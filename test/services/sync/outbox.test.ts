import { randomUUID } from 'node:crypto';
import {
  intent,
  newAddress,
  newCampaign,
  newCustomer,
  newDoor,
} from '../../support/samples';
import { dropped, eventually, startField } from '../field';

test('a visit made offline shows at once, and reaches the office on reconnect', async () => {
  const { office, agent, door } = await startField();
  agent.setOnline(false);
  const visit = await agent.submit(door, { photos: 2 });

  expect((await agent.find('tasks', door.taskId)).status).toBe('Submitted');
  expect(agent.status).toMatchObject({
    phase: 'offline',
    pendingOperations: 1,
    pendingFiles: 3,
  });
  expect(await agent.rows('outbox')).toMatchObject([
    { state: 'pending', subject: 'Eschenstraße 4' },
  ]);

  agent.setOnline(true);
  await eventually(async () => {
    expect(agent.status).toMatchObject({
      phase: 'idle',
      pendingOperations: 0,
      pendingFiles: 0,
    });
    const { media } = await office.find('visits', visit.id);
    expect(media.map(file => file.uploadState)).toEqual(Array(3).fill('Done'));
  });
  expect(await agent.count('shadows')).toBe(0);
});

test('a lost answer and a second tap on Submit still make one visit', async () => {
  const { office, agent, door } = await startField();
  agent.on('POST /sync/push', (_request, passOn) => passOn().then(dropped));
  const visit = await agent.submit(door);
  await expect(
    agent.account.outbox.commit([intent('visit/submit', visit)]),
  ).rejects.toMatchObject({ code: 'id_taken' });
  await agent.sync();
  expect(agent.status.pendingOperations).toBe(1);

  agent.intercept();
  await agent.sync();
  await office.sync();
  expect(await office.count('visits')).toBe(1);
  expect(agent.status).toMatchObject({
    pendingOperations: 0,
    failedOperations: 0,
  });
});

test('a commit with one refused intent keeps none, nor the writes alongside', async () => {
  const { office, door } = await startField();
  await expect(
    office.account.outbox.commit(
      [newAddress(), intent('address/delete', { id: door.addressId })],
      { alongside: [["INSERT INTO lastImport VALUES ('a')"]] },
    ),
  ).rejects.toMatchObject({ code: 'address_in_use' });
  expect(await office.count('addresses')).toBe(1);
  expect(await office.count('lastImport')).toBe(0);
  expect(office.status.pendingOperations).toBe(0);
});

test('a rule sees both the stored rows and those from earlier in the same commit', async () => {
  const { office } = await startField();
  const address = newAddress({ number: '9' });
  const { id } = address.payload;
  await office.send(address, newCustomer(id));
  office.setOnline(false);

  await office.send(newCustomer(id), intent('address/delete', { id }));
  expect(await office.count(`customers WHERE addressId = '${id}'`)).toBe(0);
  expect(await office.rows(`outbox WHERE state = 'pending'`)).toMatchObject([
    { subject: 'Household Müller' },
    { subject: 'Eschenstraße 9' },
  ]);
});

test('a large commit reports progress and goes up in bounded pushes', async () => {
  const { office, signIn, planners } = await startField();
  const intents = Array.from({ length: 1200 }, (_, number) =>
    newAddress({ number: `${number}` }),
  ).flatMap(address => [address, newCustomer(address.payload.id)]);
  const onProgress = jest.fn();
  office.requests.length = 0;

  await office.account.outbox.commit(intents, { onProgress });
  await office.sync();

  expect(onProgress.mock.calls.length).toBeGreaterThan(2);
  expect(onProgress).toHaveBeenLastCalledWith(1);
  expect(office.sent('POST /sync/push')).toHaveLength(2);
  expect(await office.count('shadows')).toBe(0);
  expect(await (await signIn(planners[1])).count('customers')).toBe(1201);
});

test('an edit says which values it replaces', async () => {
  const { office, door } = await startField();
  const { questions } = await office.find('templates', door.templateId);
  office.setOnline(false);
  await office.send(
    intent('address/save', { id: door.addressId, number: '5', unit: 'B' }),
    intent('campaign/save', {
      id: door.campaignId,
      template: { id: randomUUID(), questions: [] },
    }),
    newAddress(),
  );
  const queued = await office.rows(
    `outbox JOIN payloads USING (id) WHERE state = 'pending'`,
  );
  expect(queued.map(({ replaces }) => JSON.parse(replaces))).toEqual([
    { number: '4', unit: null },
    { questions },
    null,
  ]);
});

test('a field that an edit leaves undefined stays as it is, here as on the server', async () => {
  const { office, door } = await startField();
  office.setOnline(false);
  await office.send(
    intent('customer/save', { id: door.customerId, phone: undefined }),
  );
  expect((await office.find('customers', door.customerId)).phone).toBeDefined();
});

test('an operation too large for the server is refused before it is queued', async () => {
  const { office } = await startField();
  const consentTexts = Array.from({ length: 30 }, (_, index) => ({
    id: `text${index}`,
    text: 'ü'.repeat(20_000),
    mandatory: false,
  }));
  await expect(
    office.account.outbox.commit([newCampaign({ consentTexts })]),
  ).rejects.toMatchObject({ code: 'too_large' });
});

test('a full disk refuses a save, stops a sync, and loses nothing', async () => {
  const { office, agent, agents, door } = await startField();
  agent.disk.isFull = true;
  await expect(
    agent.account.outbox.commit([intent('task/start', { id: door.taskId })]),
  ).rejects.toMatchObject({ code: 'disk_full' });
  await office.send(...newDoor(agents[0].user.id).intents);
  await agent.sync();
  expect(agent.status.error).toBe('disk_full');

  agent.disk.isFull = false;
  await agent.sync();
  expect(agent.status.error).toBeUndefined();
  expect(await agent.count(`tasks WHERE status = 'Assigned'`)).toBe(2);
});

import { MINUTE } from '../../../domain/time';
import { intent, newAddress, newDoor } from '../../support/samples';
import { dropped, eventually, refusing, startField, type App } from '../field';

const PULL = 'GET /sync/pull';
const DOOR_TABLES = [
  'tasks',
  'addresses',
  'customers',
  'campaigns',
  'templates',
];
const doorCounts = (app: App) => Promise.all(DOOR_TABLES.map(app.count));

async function startFieldWithReassign() {
  const field = await startField();
  const { office, agent, agents, door } = field;
  async function giveTo(index: number) {
    const assigneeId = agents[index].user.id;
    await office.send(intent('task/save', { id: door.taskId, assigneeId }));
    await agent.sync();
  }
  return { ...field, giveTo };
}

test('a sync with nothing to send is one request, and disturbs no list', async () => {
  const { agent } = await startField();
  const written = new Set();
  agent.account.database.onChange(tables =>
    tables.forEach(table => written.add(table)),
  );
  agent.requests.length = 0;
  await agent.sync();
  expect(agent.requests.map(({ route }) => route)).toEqual([PULL]);
  expect([...written]).toEqual(['syncState']);
});

test('all triggers during a sync share one more', async () => {
  const { agent } = await startField();
  agent.requests.length = 0;
  const later: Promise<void>[] = [];
  agent.on(PULL, (_request, passOn) => {
    agent.intercept();
    later.push(...[1, 2, 3].map(() => agent.account.sync.run()));
    return passOn();
  });
  await agent.account.sync.run();
  await Promise.all(later);
  expect(agent.sent(PULL)).toHaveLength(2);
});

test('the app syncs on coming to the front, and every 15 minutes', async () => {
  const { agent } = await startField();
  for (const trigger of [
    agent.comeToForeground,
    () => agent.clock.advance(15 * MINUTE),
  ]) {
    agent.clock.jump(1);
    const before = agent.clock.now();
    trigger();
    await eventually(() => {
      expect(agent.status.lastSyncAt).toBeGreaterThanOrEqual(before);
      expect(agent.status.phase).toBe('idle');
    });
  }
});

test('a pull brings a colleague’s edit without overwriting an unsent one', async () => {
  const { office, signIn, planners, door } = await startField();
  const colleague = await signIn(planners[1]);
  const id = door.addressId;
  office.on('POST /sync/push', refusing(500, 'internal'));
  await office.send(intent('address/save', { id, unit: 'B' }));
  await colleague.send(intent('address/save', { id, accessNotes: 'Dog' }));
  const both = { unit: 'B', accessNotes: 'Dog' };

  await office.sync();
  expect(await office.find('addresses', id)).toMatchObject(both);

  office.intercept();
  await office.sync();
  await colleague.sync();
  expect(await colleague.find('addresses', id)).toMatchObject(both);
});

test('an edit that loses to a later one gives way to it', async () => {
  const { office, signIn, planners, door } = await startField();
  const id = door.addressId;
  office.on('POST /sync/push', refusing(500, 'internal'));
  await office.send(intent('address/save', { id, unit: 'earlier' }));
  office.clock.jump(MINUTE);
  await (
    await signIn(planners[1])
  ).send(intent('address/save', { id, unit: 'later' }));
  await office.sync();

  office.intercept();
  await office.sync();
  expect((await office.find('addresses', id)).unit).toBe('later');
});

test('a visit submitted offline is kept when the office has cancelled its task', async () => {
  const { office, agent, door } = await startField();
  agent.setOnline(false);
  const visit = await agent.submit(door);
  await office.send(intent('task/cancel', { id: door.taskId }));

  agent.setOnline(true);
  await agent.sync();
  expect((await agent.find('tasks', door.taskId)).status).toBe('Cancelled');
  expect((await agent.find('visits', visit.id)).late).toBe('Cancelled');
});

test('a reassigned task leaves with its address, customer and form', async () => {
  const { agent, giveTo } = await startFieldWithReassign();
  await giveTo(1);
  expect(await doorCounts(agent)).toEqual([0, 0, 0, 0, 0]);
  expect(await agent.count('removals')).toBe(0);
});

test('a draft keeps a reassigned task until it is deleted or the task comes back', async () => {
  const { agent, door, giveTo } = await startFieldWithReassign();
  await agent.saveDraft(door);
  await giveTo(1);
  expect(await doorCounts(agent)).toEqual([1, 1, 1, 1, 1]);
  expect(await agent.count(`removals WHERE collection = 'tasks'`)).toBe(1);

  await giveTo(0);
  expect(await agent.count('removals')).toBe(0);

  await giveTo(1);
  await agent.deleteDrafts();
  await eventually(async () =>
    expect(await doorCounts(agent)).toEqual([0, 0, 0, 0, 0]),
  );
});

test('a device that has lost its cursor still learns what was taken away', async () => {
  const { office, agent, agents, giveTo } = await startFieldWithReassign();
  const other = newDoor(agents[0].user.id);
  await office.send(...other.intents);
  await agent.sync();
  agent.setOnline(false);
  await giveTo(1);
  const [{ databaseId }] = await agent.rows('syncState');
  await agent.device.settings.removeItem(`cursor.${databaseId}`);

  agent.setOnline(true);
  await agent.sync();
  expect(await agent.rows('tasks')).toMatchObject([{ id: other.taskId }]);
});

test('a cursor that cannot be saved only makes a page come twice', async () => {
  const { agent, door, giveTo } = await startFieldWithReassign();
  const logged = jest.spyOn(console, 'error').mockImplementation();
  jest
    .spyOn(agent.device.settings, 'setItem')
    .mockRejectedValue(new Error('No space left'));
  await giveTo(1);
  await agent.sync();
  expect(await agent.count('tasks')).toBe(0);

  await giveTo(0);
  await agent.sync();
  expect(await agent.rows('tasks')).toMatchObject([{ id: door.taskId }]);
  await agent.stop();
  logged.mockRestore();
});

test('a pull that is cut off goes on after a restart from where it was', async () => {
  const { office, signIn, planners } = await startField();
  const colleague = await signIn(planners[1]);
  colleague.setOnline(false);
  const accessNotes = 'x'.repeat(4000);
  await office.send(
    ...Array.from({ length: 600 }, () => newAddress({ accessNotes })),
  );
  const { lastSyncAt } = colleague.status;

  let pages = 0;
  colleague.on(PULL, (_request, passOn) => (pages++ ? dropped() : passOn()));
  colleague.setOnline(true);
  await colleague.sync();
  expect(await colleague.count('addresses')).toBeGreaterThan(1);
  expect(await colleague.count('addresses')).toBeLessThan(601);
  expect(colleague.status.lastSyncAt).toBe(lastSyncAt);

  const restarted = await colleague.restart();
  await restarted.sync();
  expect(restarted.sent(PULL)[0].url).toBe(colleague.sent(PULL).at(-1)!.url);
  expect(await restarted.count('addresses')).toBe(601);
});

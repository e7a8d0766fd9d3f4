import { LANGUAGE_SETTING } from '../../src/i18n';
import { intent, newDoor } from '../support/samples';
import { eventually, startField, type App } from './field';

/** The titles that the next sync shows for what the office did while no socket was open. */
async function titlesAfter(agent: App, officeWork: () => Promise<unknown>) {
  agent.setOnline(false);
  await officeWork();
  agent.setOnline(true);
  await agent.sync();
  return agent.notices.splice(0).map(({ title }) => title);
}

test('a pull announces what the office did while the socket was closed', async () => {
  const { server, office, agent, agents, door } = await startField();
  const after = (...intents) =>
    titlesAfter(agent, () => office.send(...intents));
  const [one, other] = [1, 2].map(() => newDoor(agents[0].user.id));

  // Neither the first sync nor the agent's own work is news.
  const visit = await agent.submit(door);
  await agent.sync();
  await office.sync();
  expect(agent.notices).toEqual([]);

  expect(await after(...one.intents, ...other.intents)).toEqual([
    '2 new tasks',
  ]);
  expect(await after(intent('task/cancel', { id: one.taskId }))).toEqual([
    'Task cancelled',
  ]);
  expect(
    await after(intent('visit/return', { id: visit.id, comment: 'Again' })),
  ).toEqual(['Task updated']);
  expect(
    await after(
      intent('task/save', { id: other.taskId, assigneeId: agents[1].user.id }),
    ),
  ).toEqual(['Task updated']);

  await agent.send(intent('task/start', { id: door.taskId }));
  const erase = async () =>
    server.eraseCustomer(agents[0].user.orgId, door.customerId);
  expect(await titlesAfter(agent, erase)).toEqual(['Task cancelled']);

  await agent.device.settings.setItem(LANGUAGE_SETTING, 'de');
  expect(await after(...newDoor(agents[0].user.id).intents)).toEqual([
    'Neuer Auftrag',
  ]);
  expect(office.notices).toEqual([]);
});

test('a change that a pull finds before the socket tells of it is announced once', async () => {
  const { office, agent, door } = await startField();
  const [socket] = agent.sockets;
  socket.pause();
  await office.send(intent('task/cancel', { id: door.taskId }));
  await agent.sync();
  expect(agent.notices).toHaveLength(1);

  agent.requests.length = 0;
  socket.resume();
  await eventually(() => expect(agent.sent('GET /sync/pull')).toHaveLength(1));
  await agent.sync();
  expect(agent.notices).toHaveLength(1);
});

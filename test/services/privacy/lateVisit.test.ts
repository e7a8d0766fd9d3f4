import { intent } from '../../support/samples';
import { startField } from '../field';

test('an erased visit keeps its counted answers on a phone that no longer has its form', async () => {
  const { server, office, agent, agents, door } = await startField();
  agent.setOnline(false);
  const { id } = await agent.submit(door);
  await office.send(
    intent('task/save', { id: door.taskId, assigneeId: agents[1].user.id }),
  );
  agent.setOnline(true);
  await agent.sync();
  expect(await agent.count('templates')).toBe(0);

  server.eraseCustomer(office.account.user.orgId, door.customerId);
  await office.sync();
  await agent.sync();

  const { answers } = await office.find('visits', id);
  const [{ payload }] = await agent.rows('payloads');
  expect(answers).toHaveProperty('owner');
  expect((await agent.find('visits', id)).answers).toEqual(answers);
  expect(JSON.parse(payload).answers).toEqual(answers);
});

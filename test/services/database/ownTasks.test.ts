import { listOwnTasks } from '../../../src/services/database/queries/ownTask.queries';
import { intent, newDoor } from '../../support/samples';
import { startField } from '../field';

async function startList() {
  const field = await startField();
  const agentId = field.agents[0].user.id;
  /** The agent's doors by their task's id, once the office's change has reached them. */
  async function listAfter(...intents) {
    await field.office.send(...intents);
    await field.agent.sync();
    const { tasks } = await listOwnTasks(field.agent.account.database, agentId);
    return Object.fromEntries(tasks.map(task => [task.id, task]));
  }
  return { agentId, door: field.door, listAfter };
}

test('a door’s words come back as they were typed, whatever SQL makes of them', async () => {
  const { agentId, door, listAfter } = await startList();
  const address = { street: "'t Hoekje, 'NULL'", number: "'", unit: 'NULL' };
  const name = "O''Brien, 100%Q 🏠";
  const odd = newDoor(agentId, { address, customer: { name } });

  const tasks = await listAfter(...odd.intents);
  expect(tasks[odd.taskId]).toMatchObject({ ...address, customerName: name });
  expect(tasks[door.taskId]).toMatchObject({
    unit: undefined,
    hasDraft: false,
  });
});

test('only the doors that a change touches are made anew', async () => {
  const { agentId, door, listAfter } = await startList();
  const other = newDoor(agentId);
  const before = await listAfter(...other.intents);

  const moved = await listAfter(
    intent('address/save', { id: other.addressId, number: '9' }),
  );
  expect(moved[other.taskId].number).toBe('9');
  expect(moved[door.taskId]).toBe(before[door.taskId]);

  const renamed = await listAfter(
    intent('campaign/save', { id: door.campaignId, name: 'Autumn fibre' }),
  );
  expect(renamed[door.taskId].campaign.name).toBe('Autumn fibre');
});

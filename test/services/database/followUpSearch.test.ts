import { randomUUID } from 'node:crypto';
import { listOpenFollowUps } from '../../../src/services/database/queries/followUp.queries';
import { today } from '../../support/samples';
import { startField } from '../field';

test('agent and planner both find a follow-up by street and name, without their accents', async () => {
  const { office, agent, door } = await startField();
  const followUp = { id: randomUUID(), type: 'Call', dueDate: today() };
  await agent.submit(door, { followUp });
  await agent.sync();
  await office.sync();

  for (const { account } of [agent, office]) {
    const { user, database } = account;
    const assigneeId = user.role === 'agent' ? user.id : undefined;
    const find = (search: string) =>
      listOpenFollowUps(
        database,
        { assigneeId, search, order: 'earliest' },
        20,
      );
    expect(await find('eschenstrasse 4 muller')).toMatchObject({
      rows: [followUp],
      total: 1,
    });
    expect(await find('eschenstrasse meier')).toEqual({ rows: [], total: 0 });
  }
});

import { randomUUID } from 'node:crypto';
import { findAddressDetails } from '../../../src/services/database/queries/address.queries';
import { findCustomerFile } from '../../../src/services/database/queries/customer.queries';
import { findVisitDetail } from '../../../src/services/database/queries/review.queries';
import { findTaskDetail } from '../../../src/services/database/queries/taskDetail.queries';
import { intent, newDoor } from '../../support/samples';
import { startField, type App } from '../field';

/** The tables that grow with the organisation or with the week's work. */
const SCAN =
  /^SCAN (addresses|customers|tasks|visits|visitSummaries|followUps|attempts|outbox|payloads)\b/;

/** Gives a function that explains each statement that the app has run since. */
function watchPlans({ account: { database } }: App) {
  const reads = jest.spyOn(database, 'all').mock.calls;
  const writes = jest.spyOn(database, 'write').mock.calls;
  return async () => {
    const statements = new Map([...reads, ...writes.flatMap(([all]) => all)]);
    const plans = [...statements].map(async ([sql, values]) =>
      (await database.all(`EXPLAIN QUERY PLAN ${sql}`, values)).map(
        ({ detail }) => ({ sql, detail }),
      ),
    );
    return (await Promise.all(plans)).flat();
  };
}

test('no save, sync or single record’s screen reads a whole table', async () => {
  const { office, agent, agents } = await startField();
  const watches = [office, agent].map(watchPlans);

  const door = newDoor(agents[0].user.id);
  const { taskId, addressId, customerId } = door;
  await office.send(...door.intents);
  await agent.sync();
  const at = new Date().toISOString();
  await agent.send(
    intent('attempt/record', {
      id: randomUUID(),
      taskId,
      result: 'NoAnswer',
      at,
    }),
    intent('task/start', { id: taskId }),
  );
  const visit = await agent.submit(door);
  await agent.sync();
  await office.sync();
  await office.send(intent('visit/return', { id: visit.id, comment: 'Again' }));
  const { database } = office.account;
  await findTaskDetail(database, taskId);
  await findVisitDetail(database, visit.id);
  await findAddressDetails(database, addressId);
  await findCustomerFile(database, customerId);
  const assigneeId = agents[1].user.id;
  await office.send(intent('task/save', { id: taskId, assigneeId }));
  await agent.sync();
  expect(await agent.find('tasks', taskId)).toBeUndefined();

  for (const explain of watches) {
    const steps = await explain();
    expect(steps.length).toBeGreaterThan(30);
    expect(steps.filter(({ detail }) => SCAN.test(detail))).toEqual([]);
  }
});

import { rmSync } from 'node:fs';
import { pino } from 'pino';
import accounts from '../../dev/accounts.json';
import { seedSamples } from '../../dev/sample/seedSamples';
import { ATTEMPT_RESULTS } from '../../domain/attempt';
import { CAMPAIGN_TYPES } from '../../domain/campaign';
import { TASK_STATUSES } from '../../domain/task';
import { today } from '../support/samples';
import { makeTempDir, QUICK_HASH, startTestServer } from '../support/server';
import { signIn } from '../support/wire';

const dataDir = makeTempDir();
let server;

beforeAll(async () => {
  const options = {
    dataDir,
    log: pino({ level: 'error' }),
    hashCost: QUICK_HASH,
  };
  await seedSamples(options);
  await seedSamples(options);
  server = await startTestServer({ dataDir });
});

afterAll(async () => {
  await server.stop();
  rmSync(dataDir, { recursive: true });
});

async function pullAs(organisation, role) {
  const account = accounts.find(
    each => each.organisation === organisation && each.role === role,
  );
  return (await (await signIn(server.url, account)).pull()).changes;
}

const valuesOf = (records, field) =>
  new Set(records.map(record => record[field]));

it('lets every sample login in, in its role', async () => {
  const clients = await Promise.all(
    accounts.map(each => signIn(server.url, each)),
  );
  expect(clients.map(({ user }) => user.role)).toEqual(
    accounts.map(({ role }) => role),
  );
});

it('makes one week with every kind of work in it, however often it starts', async () => {
  const { campaigns, tasks, visits, attempts } = await pullAs(
    'demo',
    'planner',
  );
  expect(campaigns).toHaveLength(3);
  expect(valuesOf(campaigns, 'type')).toEqual(new Set(CAMPAIGN_TYPES));
  expect(valuesOf(tasks, 'status')).toEqual(new Set(TASK_STATUSES));
  expect(valuesOf(attempts, 'result')).toEqual(new Set(ATTEMPT_RESULTS));
  expect(
    valuesOf(
      visits.flatMap(({ media }) => media),
      'uploadState',
    ),
  ).toEqual(new Set(['Done']));
  expect(
    visits.filter(({ receivedAt }) => Date.parse(receivedAt) > Date.now()),
  ).toEqual([]);
});

it('gives the first agent a full day, and follow-ups', async () => {
  const { tasks, followUps } = await pullAs('demo', 'agent');
  expect(tasks.filter(({ dueDate }) => dueDate === today())).toHaveLength(63);
  expect(followUps.length).toBeGreaterThan(3);
});

it('leaves the other organisation with nothing but its people', async () => {
  expect(Object.keys(await pullAs('empty', 'planner'))).toEqual(['users']);
});

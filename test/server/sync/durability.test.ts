import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { basename, join } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { pino } from 'pino';
import { LIMITS } from '../../../domain/limits';
import { put } from '../../../domain/records';
import { openStore } from '../../../server/database/store';
import { shortId } from '../../../server/database/shortId';
import { createGroupCommit } from '../../../server/sync/groupCommit';
import { push } from '../../../server/sync/push';
import { publishUser } from '../../../server/sync/users';
import { newAddress, newVisit, PNG } from '../../support/samples';
import { makeTempDir, startTestServer } from '../../support/server';
import { openOffice, refusalOf } from './office';

let folders;
let server;
let office;

async function startIn(dataDir) {
  await server?.stop();
  server = await startTestServer({ dataDir, log: pino({ enabled: false }) });
  office ??= await openOffice(server);
  office.petra.url = office.anna.url = server.url;
}

async function backUp() {
  const { connection } = server.parts.store;
  const file = join(folders.backup, basename(connection.name));
  await connection.backup(file);
  return file;
}

/** As the operator's commands do it: on a connection of their own. */
function renameFromOutside(file, user, displayName) {
  const store = openStore(file);
  publishUser(
    { store, now: Date.now },
    { ...user, displayName, login: 'private' },
  );
  store.connection.close();
}

function pushOf(intents) {
  const sentAt = new Date().toISOString();
  return {
    sentAt,
    operations: intents.map(one => ({
      ...one,
      id: randomUUID(),
      updatedAt: sentAt,
    })),
  };
}

const addresses = length => Array.from({ length }, () => newAddress());

beforeEach(async () => {
  folders = { live: makeTempDir(), backup: makeTempDir() };
  office = undefined;
  await startIn(folders.live);
});

afterEach(async () => {
  await server.stop();
  Object.values(folders).forEach(folder => rmSync(folder, { recursive: true }));
});

test('cursors, marks, receipts and flushing hold across a restart', async () => {
  const { petra, assign } = office;
  const save = { ...newAddress(), id: randomUUID() };
  await petra.must([save]);
  await assign();
  const { mark } = await petra.pullPage();
  await startIn(folders.live);

  await petra.must([save], { mark });
  expect(await petra.pull()).toEqual({ changes: {}, removed: {} });
  const setting = name =>
    server.parts.store.connection.pragma(name, { simple: true });
  expect([setting('journal_mode'), setting('synchronous')]).toEqual(['wal', 2]);
});

test('a restored server tells a device that is ahead of it, even once it has moved past that point', async () => {
  const { petra, anna, assign, visit } = office;
  const { id, media } = await visit(await assign());
  await petra.pull();
  const file = await backUp();
  await petra.must([newAddress()]);
  const { cursor, mark } = await anna.pullPage();

  renameFromOutside(file, petra.user, 'Before the start');
  await startIn(folders.backup);
  await petra.must(addresses(20));
  expect((await petra.pull()).changes.addresses).toHaveLength(20);

  const answers = [
    await anna.request('GET', `/sync/pull?since=${cursor}`),
    await anna.request('GET', `/sync/pull?mark=${mark}`),
    await anna.upload(id, media[0], PNG, { mark }),
    await petra.request('POST', '/sync/push', {
      ...pushOf(addresses(1)),
      mark,
    }),
  ];
  expect(answers.map(refusalOf)).toEqual(
    Array(4).fill([409, 'server_restored']),
  );
  expect((await petra.pull()).changes).toEqual({});
});

test("another process's write reaches the devices, with a user's public fields only", async () => {
  const { petra, anna, assign } = office;
  await assign();
  await anna.pull();
  renameFromOutside(
    server.parts.store.connection.name,
    petra.user,
    'Petra New',
  );
  expect((await anna.pull()).changes).toEqual({
    users: [{ ...petra.user, displayName: 'Petra New' }],
  });
  await assign();
  expect((await anna.pull()).changes.tasks).toHaveLength(1);
});

test('a page is of one moment, even if another process writes while it is read', async () => {
  const { petra } = office;
  const { store } = server.parts;
  await petra.must(addresses(200));
  const { column } = store;
  const spy = jest.spyOn(store, 'column').mockImplementation((...query) => {
    const lines = column(...query);
    if (lines.length > 0) {
      spy.mockRestore();
      renameFromOutside(store.connection.name, petra.user, 'Petra New');
    }
    return lines;
  });
  const names = async () =>
    (await petra.pull()).changes.users
      .filter(({ id }) => id === petra.user.id)
      .map(({ displayName }) => displayName);
  expect(await names()).toEqual([petra.user.displayName]);
  expect(await names()).toEqual(['Petra New']);
});

test('a full disk answers 500 and refuses nothing, and the same push goes through later', async () => {
  const { petra } = office;
  const { connection } = server.parts.store;
  const body = pushOf(addresses(300));
  connection.pragma('max_page_count = 1');
  expect(refusalOf(await petra.request('POST', '/sync/push', body))).toEqual([
    500,
    'internal',
  ]);

  connection.pragma('max_page_count = 1000000');
  await petra.must(body.operations);
  expect((await petra.pull()).changes.addresses).toHaveLength(300);
});

test('work that fails half way is undone, and takes nothing else in its commit along', async () => {
  const { petra } = office;
  const commit = createGroupCommit(server.parts);
  const outcomes = await Promise.allSettled(
    ['1', 'broken', '3'].map(number =>
      commit(petra.user.orgId, ledger => {
        ledger.write([put('addresses', newAddress({ number }).payload)]);
        if (number === 'broken') {
          throw new Error(number);
        }
      }),
    ),
  );
  expect(outcomes.map(({ status }) => status)).toEqual([
    'fulfilled',
    'rejected',
    'fulfilled',
  ]);
  expect((await petra.pull()).changes.addresses).toMatchObject([
    { number: '1' },
    { number: '3' },
  ]);
});

test('a push that is run again, since other work in its commit failed, counts once', async () => {
  const { petra, anna, assign } = office;
  const commit = createGroupCommit(server.parts);
  const [{ results }] = await Promise.all([
    push(
      { ...server.parts, commit, announce() {} },
      { user: anna.user, sessionId: randomUUID() },
      pushOf([newVisit(await assign())]),
      Date.now(),
    ),
    expect(
      commit(anna.user.orgId, () => {
        throw new Error('broken');
      }),
    ).rejects.toThrow('broken'),
  ]);
  expect(results).toMatchObject([{ status: 200 }]);
  expect((await petra.pull()).changes.visits).toHaveLength(1);
});

test('work that a stop has cut off is dropped without an error', async () => {
  const store = openStore(':memory:');
  const [work, onError] = [jest.fn(), jest.fn()];
  createGroupCommit({ store, now: Date.now })('org', work).catch(onError);
  store.connection.close();
  await setImmediate();
  expect(work).not.toHaveBeenCalled();
  expect(onError).not.toHaveBeenCalled();
});

test('a short push is answered before a long one that came first', async () => {
  const parts = {
    ...server.parts,
    commit: createGroupCommit(server.parts),
    announce() {},
  };
  const caller = { user: office.petra.user, sessionId: randomUUID() };
  const answered = [];
  await Promise.all(
    [LIMITS.operationsPerPush, 1].map(async length => {
      await push(parts, caller, pushOf(addresses(length)), Date.now());
      answered.push(length);
    }),
  );
  expect(answered).toEqual([1, LIMITS.operationsPerPush]);
});

test('no two organisations or users can share a short id', () => {
  const { store } = server.parts;
  const twinOf = (id: string) => randomUUID().slice(0, -12) + id.slice(-12);
  const { id, orgId } = office.anna.user;
  expect(shortId(twinOf(id))).toBe(shortId(id));
  expect(() =>
    store.run(
      `INSERT INTO organisations VALUES (?, 'twin', '')`,
      twinOf(orgId),
    ),
  ).toThrow('UNIQUE');
  expect(() =>
    store.run(
      'UPDATE members SET id = ? WHERE id = ?',
      twinOf(id),
      office.ben.user.id,
    ),
  ).toThrow('UNIQUE');
});

test('no query behind push, pull or files scans a table or sorts', async () => {
  const { petra, anna, ben, assign, visit } = office;
  const { store } = server.parts;
  const spies = ['get', 'all', 'column', 'json', 'run'].map(method =>
    jest.spyOn(store, method),
  );
  const door = await assign();
  await petra.must([
    {
      entity: 'task',
      action: 'save',
      payload: { id: door.taskId, assigneeId: ben.user.id },
    },
  ]);
  const { id, media } = await visit(door);
  await anna.upload(id, media[0]);
  await anna.download(media[0].id);
  for (const client of [petra, anna, anna]) {
    await client.pull();
  }

  const queries = new Map(
    spies.flatMap(spy =>
      spy.mock.calls.map(([sql, ...values]) => [sql, values]),
    ),
  );
  const steps = [...queries].flatMap(([sql, values]) =>
    store
      .all(`EXPLAIN QUERY PLAN ${sql}`, ...values)
      .map(({ detail }) => ({ sql, detail })),
  );
  expect(queries.size).toBeGreaterThan(20);
  // `json_each` reads only the list that was bound to it.
  // A search by organisation alone reads all of it, which is a scan by another name.
  expect(
    steps.filter(({ detail }) =>
      /SCAN (?!jsonb?_each)|TEMP B-TREE|\(org(_id)?=\?\)/.test(detail),
    ),
  ).toEqual([]);
});

import { execFile } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { PassThrough } from 'node:stream';
import { promisify } from 'node:util';
import Sqlite from 'better-sqlite3';
import { DATABASE_FILE } from '../../../server/core';
import { eventually } from '../../services/field';
import {
  contentOf,
  filesWithTraces,
  submitOverWire,
  theirDoor,
  theirVisit,
} from '../../support/household';
import { intent } from '../../support/samples';
import { startTestServer } from '../../support/server';
import { signIn } from '../../support/wire';

let server, office, phone, door;

beforeEach(async () => {
  server = await startTestServer();
  const { planners, agents } = await server.addOrganisation('ours');
  office = await signIn(server.url, planners[0]);
  phone = await signIn(server.url, agents[0]);
  door = theirDoor(phone.user.id);
  await office.must(door.intents);
});
afterEach(() => server.stop());

const erase = (orgId = office.user.orgId) =>
  server.eraseCustomer(orgId, door.customerId);

const command = (...flags) =>
  promisify(execFile)(
    'node_modules/.bin/tsx',
    [
      'server/cli.ts',
      'erase-customer',
      door.customerId,
      '--org',
      'ours',
      ...flags,
    ],
    { env: { PATH: process.env.PATH, DATA_DIR: server.dataDir } },
  );

test('the operator’s command asks for --yes, then erases beside the running server', async () => {
  const visit = await submitOverWire(phone, door);
  await expect(command()).rejects.toThrow(
    '"Ottilie Quenstedt" for good. Add --yes',
  );
  expect((await phone.download(visit.media[0].id)).status).toBe(200);

  expect((await command('--yes')).stdout).toContain('tasks: 1, visits: 1');

  expect(filesWithTraces(server.dataDir)).toEqual([]);
  expect((await office.download(visit.media[0].id)).status).toBe(404);
  expect((await office.send(`/receipts/${visit.id}`)).status).toBe(410);
  await office.must([intent('visit/accept', { id: visit.id })]);
  const { changes } = await office.pull();
  expect(changes.customers).toBeUndefined();
  expect(changes.tasks).toMatchObject([{ status: 'Accepted' }]);
});

test('an erasure can be repeated, but not in the name of another organisation', async () => {
  const { orgId } = await server.addOrganisation();
  expect(() => erase(orgId)).toThrow('has no customer');
  expect(erase()).toEqual(erase());
});

test('neither the customer nor a late visit’s files can be sent again', async () => {
  erase();
  const customer = door.intents.find(({ entity }) => entity === 'customer');
  expect(await office.push([customer])).toMatchObject([{ status: 410 }]);
  const { id, media } = await submitOverWire(phone, door);
  expect((await phone.upload(id, media[0], contentOf(media[0]))).status).toBe(
    410,
  );
  expect(filesWithTraces(server.dataDir)).toEqual([]);
});

test('a file that is on its way during the erasure is not kept', async () => {
  const visit = theirVisit(door);
  await phone.must([visit]);
  const [{ id, kind, mime }] = visit.payload.media;
  const form = new FormData();
  Object.entries({ id, visitId: visit.payload.id, kind, mime }).forEach(field =>
    form.append(...field),
  );
  form.append('file', new Blob([contentOf({ mime })]), 'file');
  const encoded = new Response(form);
  const bytes = Buffer.from(await encoded.arrayBuffer());
  const body = new PassThrough();
  const headers = Object.fromEntries(encoded.headers);
  const answer = phone.send('/media', {
    method: 'POST',
    headers,
    body,
    duplex: 'half',
  });

  body.write(bytes.subarray(0, -70));
  await eventually(() =>
    expect(readdirSync(join(server.dataDir, 'incoming'))).toHaveLength(1),
  );
  erase();
  body.end(bytes.subarray(-70));

  expect((await answer).status).toBe(410);
  expect(filesWithTraces(server.dataDir)).toEqual([]);
});

test('a visit that a long erasure keeps waiting is not refused, and goes through afterwards', async () => {
  server.parts.log.level = 'silent';
  server.parts.store.connection.pragma('busy_timeout = 1');
  const rewriting = new Sqlite(join(server.dataDir, DATABASE_FILE));
  const visit = theirVisit(door);

  rewriting.exec('BEGIN EXCLUSIVE');
  await expect(phone.push([visit])).rejects.toThrow('"status":500');
  expect((await office.pull()).changes.visits).toBeUndefined();
  rewriting.close();

  await phone.must([visit]);
  expect((await office.pull()).changes.visits).toHaveLength(1);
});

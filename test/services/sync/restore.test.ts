import { cpSync, rmSync } from 'node:fs';
import { DAY } from '../../../domain/time';
import { newDoor, PNG } from '../../support/samples';
import { makeTempDir, startTestServer } from '../../support/server';
import { afterTest, dropped, eventually, startField } from '../field';

/** A field whose server has just been backed up. `restore` leaves both apps offline. */
async function startBackedUpField(
  now = Date.now,
  beforeBackup = async _field => {},
) {
  const [dataDir, backup] = [makeTempDir(), makeTempDir()];
  afterTest(() =>
    [dataDir, backup].forEach(path => rmSync(path, { recursive: true })),
  );
  const field = await startField({ dataDir });
  const { port } = field.server;
  await beforeBackup(field);
  await field.server.stop();
  cpSync(dataDir, backup, { recursive: true });
  const today = await startTestServer({ dataDir, port });
  afterTest(today.stop);

  async function restore() {
    [field.office, field.agent].forEach(app => app.setOnline(false));
    await today.stop();
    afterTest((await startTestServer({ dataDir: backup, port, now })).stop);
  }
  return { ...field, restore };
}

test('after a restore, the day’s work comes back whichever device reconnects first', async () => {
  const { office, agent, agents, restore } = await startBackedUpField();
  const door = newDoor(agents[0].user.id);
  await office.send(...door.intents);
  await agent.sync();
  const visit = await agent.submit(door, { photos: 1 });
  await agent.sync();
  expect(agent.status.pendingFiles).toBe(0);
  await restore();

  agent.on('GET /sync/pull', ({ url }, passOn) =>
    new URL(url).searchParams.get('since') ? passOn() : dropped(),
  );
  agent.setOnline(true);
  await agent.sync();
  expect(await agent.count('tasks')).toBe(2);

  agent.intercept();
  await agent.sync();
  expect(await agent.find('visits', visit.id)).toBeDefined();
  expect(agent.status).toMatchObject({
    pendingOperations: 1,
    pendingFiles: 2,
    failedOperations: 0,
  });

  office.setOnline(true);
  await office.sync();
  await agent.sync();
  await office.sync();
  expect((await office.find('tasks', door.taskId)).status).toBe('Submitted');
  for (const file of visit.media) {
    const uri = await office.account.media.load(file);
    expect(Buffer.from(await office.device.files.read(uri))).toEqual(PNG);
  }
  expect(await agent.count('removals')).toBe(0);
});

test('a visit whose task never comes back waits for 14 days, and then shows as failed', async () => {
  let daysPassed = 0;
  const { office, agent, agents, restore } = await startBackedUpField(
    () => Date.now() + daysPassed * DAY,
  );
  const door = newDoor(agents[0].user.id);
  await office.send(...door.intents);
  await agent.sync();
  await restore();
  await agent.submit(door);
  agent.setOnline(true);
  async function failedAfter(days: number) {
    daysPassed = days;
    await agent.sync();
    await agent.sync();
    return agent.status.failedOperations;
  }

  expect(await failedAfter(0)).toBe(0);
  expect(await failedAfter(13.9)).toBe(0);
  expect(await failedAfter(14.1)).toBe(1);
});

test('a file whose answer was on its way during the restore is sent again', async () => {
  const { agent, door, restore } = await startBackedUpField();
  agent.on('POST /media', async (_request, passOn) => {
    const answer = await passOn();
    agent.intercept();
    await restore();
    agent.setOnline(true);
    await agent.account.sync.run();
    return answer;
  });
  const { id } = await agent.submit(door);
  await eventually(async () => {
    await agent.sync();
    expect((await agent.find('visits', id)).media).toMatchObject([
      { uploadState: 'Done' },
    ]);
  });
  expect(agent.sent('POST /media').length).toBeGreaterThan(1);
});

test('a pull that was on its way during an upload and the restore hides neither', async () => {
  let visit;
  const { office, agent, restore } = await startBackedUpField(
    Date.now,
    async field => {
      field.agent.on('POST /media', dropped);
      visit = await field.agent.submit(field.door);
      await field.agent.sync();
    },
  );
  await office.sync();
  agent.on('GET /sync/pull', async (_request, passOn) => {
    agent.intercept();
    await agent.account.uploads.run();
    await restore();
    agent.setOnline(true);
    return passOn();
  });
  await agent.account.uploads.retry();
  await agent.sync();
  await agent.sync();

  office.setOnline(true);
  await office.sync();
  expect((await office.find('visits', visit.id)).media).toMatchObject([
    { uploadState: 'Done' },
  ]);
});

test('sent work is kept for seven days of the server’s clock, whatever the phone’s does', async () => {
  let daysPassed = 0;
  const { agent, door } = await startField({
    now: () => Date.now() + daysPassed * DAY,
  });
  const [file] = (await agent.submit(door)).media;
  await agent.sync();
  async function keptAfter(days: number) {
    daysPassed = days;
    await agent.sync();
    return [await agent.count('outbox'), await agent.count('uploads')];
  }

  expect(await keptAfter(0)).toEqual([1, 1]);
  agent.clock.jump(3000 * DAY);
  expect(await keptAfter(6.9)).toEqual([1, 1]);
  expect(await keptAfter(7.1)).toEqual([0, 0]);
  expect(await agent.hasFile(file.id)).toBe(true);
});

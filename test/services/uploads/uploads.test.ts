import { DAY, MINUTE, SECOND } from '../../../domain/time';
import { intent } from '../../support/samples';
import { answering, dropped, eventually, startField, type App } from '../field';

const UPLOAD = 'POST /media';

async function ladderAfter(app: App, milliseconds: number) {
  app.clock.advance(milliseconds);
  await app.sync();
  const [{ state, failures }] = await app.rows('uploads');
  return [state, failures];
}

async function startWithFailedTry() {
  const field = await startField();
  field.agent.on(UPLOAD, dropped);
  await field.agent.submit(field.door);
  await field.agent.sync();
  field.agent.intercept();
  return field;
}

test('files wait as long as the phone is offline, and follow the visit signature first', async () => {
  const { agent, door } = await startField();
  agent.setOnline(false);
  await agent.submit(door, { photos: 2 });
  expect(await ladderAfter(agent, 3 * DAY)).toEqual(['Pending', 0]);
  expect(agent.sent(UPLOAD)).toEqual([]);

  const fractions = new Set();
  agent.account.sync.status.subscribe(({ upload }) =>
    fractions.add(upload?.fraction),
  );
  agent.setOnline(true);
  await eventually(() => expect(agent.status.pendingFiles).toBe(0));
  expect(agent.sent(UPLOAD).map(({ fields }) => fields!.kind)).toEqual([
    'signature',
    'photo',
    'photo',
  ]);
  expect(fractions).toEqual(new Set([undefined, 0, 0.5, 1]));
});

test('when the link drops after 4 of 20 photos, the other 16 follow and the 4 are not sent again', async () => {
  const { office, agent, door } = await startField();
  const arrived: string[] = [];
  let hasDropped = false;
  agent.on(UPLOAD, ({ fields }, passOn) => {
    if (arrived.length === 5 && !hasDropped) {
      hasDropped = true;
      agent.setOnline(false);
      return dropped();
    }
    arrived.push(fields.id);
    return passOn();
  });
  const visit = await agent.submit(door, { photos: 20 });
  await agent.sync();
  await office.sync();
  const { media } = await office.find('visits', visit.id);
  expect(
    media.filter(file => file.kind === 'photo' && file.uploadState === 'Done'),
  ).toHaveLength(4);
  expect(await agent.count('uploads WHERE failures > 0')).toBe(1);

  agent.setOnline(true);
  await eventually(() => expect(agent.status.pendingFiles).toBe(1));
  agent.clock.advance(30 * SECOND);
  await eventually(() => expect(agent.status.pendingFiles).toBe(0));
  expect(arrived.sort()).toEqual(visit.media.map(({ id }) => id).sort());
});

test('a file is tried again after 30 s, 2 min and 10 min, across a restart, and then only by Retry', async () => {
  const field = await startWithFailedTry();
  const agent = await field.agent.restart({ online: false });

  expect(await ladderAfter(agent, 15 * SECOND)).toEqual(['Pending', 1]);
  expect(await ladderAfter(agent, 15 * SECOND)).toEqual(['Pending', 2]);
  expect(await ladderAfter(agent, 100 * SECOND)).toEqual(['Pending', 2]);
  expect(await ladderAfter(agent, 20 * SECOND)).toEqual(['Failed', 3]);
  expect(await ladderAfter(agent, 9.5 * MINUTE)).toEqual(['Failed', 3]);
  expect(await ladderAfter(agent, 30 * SECOND)).toEqual(['Failed', 4]);
  agent.setOnline(true);
  expect(await ladderAfter(agent, DAY)).toEqual(['Failed', 4]);
  expect(agent.status).toMatchObject({ pendingFiles: 0, failedFiles: 1 });

  await agent.account.uploads.retry();
  await eventually(() =>
    expect(agent.status).toMatchObject({ pendingFiles: 0, failedFiles: 0 }),
  );
});

test('a clock that is set back does not stall the ladder', async () => {
  const { agent } = await startWithFailedTry();
  agent.clock.jump(-400 * DAY);
  agent.clock.advance(30 * SECOND);
  await eventually(() => expect(agent.status.pendingFiles).toBe(0));
});

test('a file that is damaged, missing or answered by a login page holds up no other', async () => {
  const { agent, door } = await startField();
  agent.setOnline(false);
  const { media } = await agent.submit(door, { photos: 3 });
  await agent.keep(media[0].id, Buffer.from('damaged'));
  await agent.device.files.remove(agent.account.media.pathOf(media[1].id));
  agent.on(UPLOAD, ({ fields }, passOn) =>
    fields.id === media[2].id ? answering(200, '<html>')() : passOn(),
  );

  agent.setOnline(true);
  await agent.sync();
  expect(await agent.rows('uploads')).toMatchObject([
    { state: 'Pending', errorCode: expect.stringMatching(/^file_/) },
    { state: 'Pending', errorCode: 'file_missing' },
    { state: 'Pending', errorCode: 'unreachable' },
    { state: 'Done' },
  ]);
});

test('an upload times out on lack of progress, not on total time', async () => {
  const { agent, door } = await startField();
  const upload = jest.spyOn(agent.device.network, 'upload');
  agent.on(UPLOAD, () => new Promise(() => {}));
  await agent.submit(door);
  await eventually(() => expect(upload).toHaveBeenCalled());
  const [{ signal, onProgress }] = upload.mock.calls[0];

  for (let step = 1; step < 20; step += 1) {
    agent.clock.advance(50 * SECOND);
    onProgress(step / 20);
  }
  expect(signal.aborted).toBe(false);
  agent.clock.advance(MINUTE);
  expect(signal.aborted).toBe(true);
});

test('the files of a returned visit are not sent again', async () => {
  const { office, agent, door } = await startField();
  const { id, media, signature } = await agent.submit(door, { photos: 1 });
  await agent.sync();
  await office.sync();
  await office.send(intent('visit/return', { id, comment: 'Which tier?' }));
  await agent.sync();

  await agent.submit(door, { afterReturnOf: id, media, signature });
  expect(agent.status.pendingFiles).toBe(0);
  await agent.sync();
  expect(agent.sent(UPLOAD)).toHaveLength(2);
  expect((await agent.find('tasks', door.taskId)).status).toBe('Submitted');
});

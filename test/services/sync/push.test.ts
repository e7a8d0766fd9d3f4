import { gunzipSync } from 'node:zlib';
import { LIMITS } from '../../../domain/limits';
import { DAY, SECOND } from '../../../domain/time';
import {
  intent,
  newAddress,
  newCampaign,
  newTask,
} from '../../support/samples';
import {
  answering,
  draftOf,
  dropped,
  eventually,
  refusing,
  startField,
  type App,
} from '../field';

const PUSH = 'POST /sync/push';
const operationsIn = ({ body }) => JSON.parse(`${gunzipSync(body)}`).operations;

/** Answers in the server's place that it refuses every operation. */
async function refuseAll(app: App, code: string) {
  const [{ mark }] = await app.rows('syncState');
  app.on(PUSH, request =>
    answering(200, {
      mark,
      results: operationsIn(request).map(({ id }) => ({
        id,
        status: 422,
        error: { code, message: code },
      })),
    })(),
  );
}

test('only a result that names an operation settles it', async () => {
  const { agent, door } = await startField();
  const [{ mark }] = await agent.rows('syncState');
  agent.on(PUSH, dropped);
  await agent.submit(door);

  for (const answer of [
    answering(200, '<html>Welcome to our Wi-Fi</html>'),
    answering(200, { ok: true }),
    answering(200, { results: [{ id: 'another', status: 200 }], mark }),
    answering(401, '<html>Proxy login</html>'),
    answering(403, { error: 'blocked' }),
    answering(408, ''),
    answering(413, 'Too large'),
    answering(502, 'Bad gateway'),
    refusing(401, 'unauthenticated'),
    refusing(429, 'rate_limited'),
    refusing(500, 'internal'),
  ]) {
    agent.on(PUSH, answer);
    await agent.sync();
    expect(agent.status).toMatchObject({
      phase: expect.not.stringMatching('paused'),
      error: expect.any(String),
      pendingOperations: 1,
      failedOperations: 0,
    });
    expect((await agent.find('tasks', door.taskId)).status).toBe('Submitted');
  }
});

test('text in any script reaches the server as it was typed', async () => {
  const { office, signIn, planners } = await startField();
  const accessNotes = 'Tür \\u00fc Ґалина 家 🔔';
  const address = newAddress({ accessNotes });
  await office.send(address);
  const colleague = await signIn(planners[1]);
  expect(await colleague.find('addresses', address.payload.id)).toMatchObject({
    accessNotes,
  });
});

test("an operation's size counts in UTF-8, whatever its script", async () => {
  const { office } = await startField();
  const campaignWith = (length: number) =>
    newCampaign({
      consentTexts: Array.from({ length }, (_text, place) => ({
        id: `text-${place}`,
        text: 'я'.repeat(LIMITS.consentLength),
        mandatory: false,
      })),
    });
  await office.send(campaignWith(25));
  expect(office.status).toMatchObject({
    pendingOperations: 0,
    failedOperations: 0,
  });
  await expect(office.send(campaignWith(27))).rejects.toMatchObject({
    code: 'too_large',
  });
});

test('a push that hangs times out, and is tried again within seconds', async () => {
  const { agent, door } = await startField();
  agent.on(PUSH, () => new Promise(() => {}));
  await agent.submit(door);
  await eventually(() => expect(agent.sent(PUSH)).toHaveLength(1));
  agent.intercept();

  agent.clock.advance(70 * SECOND);
  await eventually(() => expect(agent.status.phase).toBe('offline'));
  agent.clock.advance(2 * SECOND);
  await eventually(() => expect(agent.status.pendingOperations).toBe(0));
});

test('a push that a proxy finds too large is halved, and keeps its order', async () => {
  const { office } = await startField();
  const arrived: string[] = [];
  office.on(PUSH, (request, passOn) => {
    const numbers = operationsIn(request).map(({ payload }) => payload.number);
    if (numbers.length > 2) {
      return answering(413, 'Too large')();
    }
    arrived.push(...numbers);
    return passOn();
  });
  const numbers = [...'1234567'];
  await office.send(...numbers.map(number => newAddress({ number })));
  expect(arrived).toEqual(numbers);
  expect(office.status.pendingOperations).toBe(0);
});

test('a refused operation holds up no other, and its retry brings along those that needed it', async () => {
  const { office, signIn, planners, agents, door } = await startField();
  const { campaignId, addressId } = door;
  const colleague = await signIn(planners[1]);
  const setCampaign = status =>
    colleague.send(intent('campaign/save', { id: campaignId, status }));
  const task = newTask({
    campaignId,
    addressId,
    assigneeId: agents[0].user.id,
  });
  const { id } = task.payload;
  office.setOnline(false);
  await office.send(task, intent('task/cancel', { id }), newAddress());
  await setCampaign('Closed');

  office.on('GET /sync/pull', dropped);
  office.setOnline(true);
  await office.sync();
  await colleague.sync();
  expect(await colleague.count('addresses')).toBe(2);
  expect(await office.find('tasks', id)).toBeUndefined();
  expect(await office.count('addresses')).toBe(2);
  const failed = await office.rows(`outbox WHERE state = 'failed'`);
  expect(failed.map(row => row.errorCode)).toEqual([
    'campaign_closed',
    'not_found',
  ]);

  office.intercept();
  await setCampaign('Active');
  await office.account.outbox.retry(failed[0].id);
  await office.sync();
  expect(office.status.failedOperations).toBe(0);
  expect((await office.find('tasks', id)).status).toBe('Cancelled');
});

test('a refused visit keeps its files, and goes only by becoming a draft', async () => {
  const { agent, door } = await startField();
  await refuseAll(agent, 'a_code_from_a_newer_server');
  await agent.send(intent('task/start', { id: door.taskId }));
  expect(agent.status.failedOperations).toBe(0);

  const [file] = (await agent.submit(door)).media;
  await agent.sync();
  const [failed] = await agent.rows('outbox');
  expect(failed).toMatchObject({ state: 'failed', errorCode: 'internal' });
  expect((await agent.find('tasks', door.taskId)).status).toBe('Assigned');
  expect(agent.sent('POST /media')).toEqual([]);
  await expect(agent.account.outbox.discard(failed.id)).rejects.toThrow();

  await agent.account.outbox.discard(failed.id, [draftOf(door, [file.id])]);
  expect(agent.status).toMatchObject({ failedOperations: 0, pendingFiles: 0 });
  const restarted = await agent.restart();
  await restarted.connected();
  expect(await restarted.hasFile(file.id)).toBe(true);
});

test('a draft keeps the task of a conversion that the server refused', async () => {
  const { agent, door } = await startField();
  const followUp = {
    id: crypto.randomUUID(),
    type: 'Revisit',
    dueDate: '2099-01-01',
    note: '',
  };
  await agent.submit(door, { followUp });
  await agent.sync();
  agent.setOnline(false);
  await agent.send(intent('followUp/convert', { id: followUp.id }));
  const [{ id: taskId }] = await agent.rows(`tasks WHERE status = 'Assigned'`);
  await agent.saveDraft({ ...door, taskId });

  await refuseAll(agent, 'do_not_contact');
  agent.setOnline(true);
  await agent.sync();
  expect(await agent.rows('removals')).toEqual([
    { collection: 'tasks', id: taskId },
  ]);
  expect(await agent.find('tasks', taskId)).toBeDefined();
});

test('a submitted task does not flip back when the pull after it fails', async () => {
  const { agent, door } = await startField();
  agent.on('GET /sync/pull', dropped);
  await agent.submit(door);
  await agent.sync();
  expect(agent.status.pendingOperations).toBe(0);

  const restarted = await agent.restart({ online: false });
  await restarted.sync();
  expect((await restarted.find('tasks', door.taskId)).status).toBe('Submitted');
});

test('a phone whose clock is a day slow has its work counted, and is told', async () => {
  const { office, agent, door } = await startField();
  expect(agent.status.clockOffsetMs).toBe(0);
  agent.clock.jump(-DAY);
  await agent.submit(door);
  await agent.sync();
  await office.sync();

  expect((await office.find('tasks', door.taskId)).status).toBe('Submitted');
  expect(agent.status.clockOffsetMs / DAY).toBeCloseTo(1);
});

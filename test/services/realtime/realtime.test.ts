import { MINUTE, SECOND } from '../../../domain/time';
import { createLifetime } from '../../../src/services/lifetime';
import { gatherBursts } from '../../../src/services/realtime/burst';
import { createTestClock } from '../../support/device/clock';
import { intent, newDoor } from '../../support/samples';
import { dropped, eventually, startField, type App } from '../field';

const pongs = (app: App) => app.heard.filter(text => text.includes('pong'));

test('an assignment is announced once the task is on the device', async () => {
  const { office, agent, agents } = await startField();
  const { taskId, intents } = newDoor(agents[0].user.id);
  agent.requests.length = 0;
  await office.send(...intents);

  await eventually(() =>
    expect(agent.notices).toEqual([
      { title: 'New task', body: 'Eschenstraße 4', taskId },
    ]),
  );
  expect(agent.requests).toHaveLength(1);
});

test('five hundred events are one burst, and an endless stream still gets through', async () => {
  const clock = createTestClock();
  const lifetime = createLifetime(clock);
  const bursts: number[] = [];
  const hear = gatherBursts(lifetime, news => bursts.push(news.length));

  for (let task = 0; task < 500; task += 1) {
    hear({ type: 'task.assigned', taskId: `${task}` });
  }
  clock.advance(50);
  expect(bursts).toEqual([500]);

  for (let event = 0; event < 250; event += 1) {
    hear();
    clock.advance(5);
  }
  expect(bursts.length).toBeGreaterThan(1);
  await lifetime.end();
});

test('news waits for a pull that works', async () => {
  const { office, agent, door } = await startField();
  agent.on('GET /sync/pull', dropped);
  await office.send(intent('task/cancel', { id: door.taskId }));
  await eventually(() => expect(agent.status.phase).toBe('offline'));
  expect(agent.notices).toEqual([]);

  agent.intercept();
  await agent.sync();
  expect(agent.notices).toMatchObject([
    { title: 'Task cancelled', taskId: door.taskId },
  ]);
});

test('a link that stalls is noticed, reopened, and caught up on', async () => {
  const { office, agent, agents } = await startField();
  const [stalled] = agent.sockets;
  stalled.removeAllListeners('message');
  await office.send(...newDoor(agents[0].user.id).intents);

  [25, 20, 2].forEach(seconds => agent.clock.advance(seconds * SECOND));
  await eventually(async () => {
    expect(await agent.count('tasks')).toBe(2);
    expect(agent.sockets.has(stalled)).toBe(false);
  });
});

test('a socket whose token has expired renews it and connects again', async () => {
  let skipped = 0;
  const { agent } = await startField({ now: () => Date.now() + skipped });
  skipped = 61 * MINUTE;
  agent.sockets.forEach(socket => socket.terminate());
  await eventually(() => expect(agent.sockets.size).toBe(0));

  agent.clock.advance(2 * SECOND);
  await eventually(() =>
    expect(agent.sent('POST /auth/refresh')).toHaveLength(1),
  );
  await agent.sync();
  agent.clock.advance(4 * SECOND);
  await eventually(() => expect(pongs(agent)).toHaveLength(2));
});

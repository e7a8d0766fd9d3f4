import { DAY, MINUTE } from '../../../domain/time';
import { newDoor } from '../../support/samples';
import { dropped, eventually, startField } from '../field';
import { diskHolds, filesOn, startFieldInTime } from './phone';

test('a lost phone drops the office’s data and locks, and its unsent work waits for a sign-in', async () => {
  const { server, office, agent, agents, planners, door } = await startField();
  const { id: agentId } = agents[0].user;
  const [sent, drafted] = ['Ahornweg', 'Birkenweg'].map(street =>
    newDoor(agentId, { address: { street } }),
  );
  await office.send(...sent.intents, ...drafted.intents);
  await agent.sync();
  const [sentFile] = (await agent.submit(sent)).media;
  await agent.sync();
  agent.setOnline(false);
  await agent.submit(door);
  await agent.saveDraft(drafted);
  await server.accounts.reportLost(
    { user: planners[0].user, sessionId: '' },
    agentId,
  );

  const { database } = agent.account;
  const readAsItLocks = new Promise(resolve => {
    const stop = agent.session.state.subscribe(() => {
      stop();
      resolve(database.all('SELECT 1 AS isOpen'));
    });
  });
  agent.setOnline(true);
  expect(await readAsItLocks).toEqual([{ isOpen: 1 }]);
  expect(agent.account).toBeUndefined();
  const restarted = await agent.restart();
  expect(restarted.session.state.get().lockedBy).toBe('lostPhone');
  expect(diskHolds(agent, 'Ahornweg')).toBe(false);
  expect(diskHolds(agent, '+49 30')).toBe(false);
  expect(filesOn(agent).join()).not.toMatch(
    new RegExp(`${sentFile.id}|secrets`),
  );

  await restarted.signIn(agents[0]);
  await office.sync();
  expect(await office.count('visits')).toBe(2);
  expect(restarted.status).toMatchObject({ pendingFiles: 0, failedFiles: 0 });
  expect(await restarted.count('drafts')).toBe(1);
  expect(await restarted.count('customers')).toBe(3);
});

test('a lost phone that is first switched on after its 14 days drops the office’s data too', async () => {
  const { server, agent, agents, planners, pass } = await startFieldInTime();
  agent.setOnline(false);
  const switchedOff = await agent.restart({ online: false });
  server.accounts.reportLost(
    { user: planners[0].user, sessionId: '' },
    agents[0].user.id,
  );
  pass(15 * DAY);
  expect(diskHolds(agent, '+49 30')).toBe(true);

  const { session } = await switchedOff.restart();
  expect(session.state.get().lockedBy).toBe('expiry');
  await eventually(() => expect(diskHolds(agent, '+49 30')).toBe(false));
  expect(session.state.get().lockedBy).toBe('lostPhone');
});

describe('a phone on which a colleague has signed in since', () => {
  /** Its first user has sent one visit, and holds another that is unsent. */
  async function passPhoneOn() {
    const field = await startFieldInTime();
    const { server, office, agent, agents, planners, door, pass } = field;
    const sent = newDoor(agents[0].user.id, {
      address: { street: 'Ahornweg' },
    });
    await office.send(...sent.intents);
    await agent.sync();
    await agent.submit(sent);
    await agent.sync();
    pass(31 * DAY);
    await agent.submit(door);
    await agent.signIn(agents[1]);
    const report = ({ user }) =>
      server.accounts.reportLost(
        { user: planners[0].user, sessionId: '' },
        user.id,
      );
    const untilErased = () =>
      eventually(() => expect(diskHolds(agent, 'Ahornweg')).toBe(false));
    return { ...field, report, untilErased };
  }

  test('drops the first user’s data once they are reported, but not their unsent work', async () => {
    const { office, agent, agents, planners, report, untilErased } =
      await passPhoneOn();
    report(agents[0]);
    agent.clock.advance(15 * MINUTE);
    await untilErased();
    expect(agent.account.user.id).toBe(agents[1].user.id);

    await agent.signIn(agents[0]);
    await office.signIn(planners[0]);
    expect(await office.count('visits')).toBe(2);
    expect(agent.status).toMatchObject({ pendingFiles: 0, failedFiles: 0 });
  });

  test('does so at its start, also with nobody signed in', async () => {
    const { agent, agents, report, untilErased } = await passPhoneOn();
    await agent.session.signOut();
    report(agents[0]);
    await agent.restart();
    await untilErased();
  });

  test('does so when it is the colleague who is reported', async () => {
    const { agent, agents, report, untilErased } = await passPhoneOn();
    const { sync } = agent.account;
    report(agents[1]);
    await sync.run();
    await untilErased();
  });

  test('keeps the first user’s sent work for a restored server while nobody is reported', async () => {
    const { agent, agents } = await passPhoneOn();
    const restarted = await agent.restart();
    await restarted.connected();
    restarted.on('GET /sync/pull', dropped);
    await restarted.signIn(agents[0]);
    expect(await restarted.count(`outbox WHERE action = 'submit'`)).toBe(2);
  });
});

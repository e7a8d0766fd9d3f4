import { MISHAPS } from '../world/link';
import { DAY, MINUTE, SECOND } from '../world/timeline';
import type { Scene, StepKind } from './scene';

const YEAR = 365 * DAY;
const CLOCK_ERRORS = [0, 5 * MINUTE, -DAY, 8 * YEAR, -20 * YEAR];
const PATHS = [
  '/sync/push',
  '/sync/push',
  '/sync/pull',
  '/media',
  '/auth/refresh',
];

/** Devices keep sent work for seven days, so that is how old a backup may be. */
const OLDEST_BACKUP = 7 * DAY;

async function backUp({ world }: Scene) {
  await world.host.backUp();
  world.backedUpAt = world.timeline.now();
  world.oracle.noteBackup();
}

/** What anyone does to get going again. */
export const REMEDIES: Record<string, StepKind> = {
  'comes online': {
    weight: 14,
    play: ({ phone }) => phone.link.setOnline(true),
  },
  'retries what has failed': {
    weight: 2,
    async play({ phone, account }) {
      await phone.waitFor(account().outbox.retry());
      await phone.waitFor(account().uploads.retry());
    },
  },
  'waits while the server is backed up': { weight: 2, play: backUp },
};

export const FAULTS: Record<string, StepKind> = {
  'goes offline': {
    weight: 8,
    play: ({ phone }) => phone.link.setOnline(false),
  },
  'has a bad link': {
    weight: 22,
    play({ phone, chance, details, need }) {
      const [path, mishap] = [
        chance.pick(PATHS),
        chance.pick(Object.keys(MISHAPS)),
      ];
      const times = chance.pick([1, 1, 2, 5]);
      details.push(`${path} ${mishap}, ${times}×`);
      need(
        path !== '/auth/refresh' || mishap !== 'gets a 401',
        'that would be a sign-out',
      );
      for (let count = 0; count < times; count++) {
        phone.link.foresee(path, mishap);
      }
    },
  },
  'has a socket that falls silent': {
    weight: 2,
    play: ({ phone }) => phone.link.silenceSockets(),
  },
  'has a clock that jumps': {
    weight: 3,
    play({ phone, chance, details }) {
      phone.clockError = chance.pick(CLOCK_ERRORS);
      phone.era += 1;
      details.push(`to ${new Date(phone.now()).toISOString()}`);
    },
  },
  'will have the app killed': {
    weight: 8,
    play({ phone, chance, details }) {
      phone.writesUntilDeath = chance.below(12);
      details.push(`after ${phone.writesUntilDeath} writes`);
    },
  },
  'will have a full disk': {
    weight: 3,
    play({ world, phone, chance, details }) {
      phone.writesUntilFull = chance.below(8);
      details.push(`after ${phone.writesUntilFull} writes`);
      world.timeline.after(
        40 * SECOND,
        () => (phone.writesUntilFull = Infinity),
      );
    },
  },
  'has a slow disk': {
    weight: 4,
    play: ({ phone }) => (phone.slowCalls = 150),
  },
  'sleeps, as does everyone': {
    weight: 2,
    play({ world, chance, details }) {
      const days = chance.pick([0.1, 0.5, 0.5, 1, 3, 6, 16]);
      details.push(`${days} days`);
      world.timeline.skip(days * DAY);
    },
  },
  'is deactivated for a minute': {
    weight: 1,
    play({ world: { host, timeline, oracle, phones }, phone, need }) {
      const { id, orgId, role } = phone.user;
      need(role === 'agent', 'planners stay');
      host.server.accounts.deactivate({ orgId }, id);
      oracle.noteOperatorCommand();
      phones.forEach(each => (each.mayNeedSignIn ||= each.user.id === id));
      timeline.after(MINUTE, () => {
        host.server.accounts.reactivate({ orgId }, id);
        oracle.noteOperatorCommand();
      });
    },
  },
  'waits while the server restarts': {
    weight: 1,
    play: ({ world }) => world.host.restart(),
  },
  'waits while the server is restored': {
    weight: 3,
    async play({ world: { host, timeline, backedUpAt }, oracle, need }) {
      need(timeline.now() - backedUpAt < OLDEST_BACKUP, 'no backup is recent');
      await host.restore();
      oracle.noteRestore();
    },
  },
};

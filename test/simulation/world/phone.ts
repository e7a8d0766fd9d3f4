import { createServices } from '../../../src/services/createServices';
import { Failure } from '../../../src/services/failure';
import { createChance } from './chance';
import { createDisk } from './disk';
import { createLink, SERVER_ADDRESS } from './link';
import { MINUTE, SECOND } from './timeline';

const RELAUNCH_AFTER = 4 * SECOND;
const SLOW_CALL = 45;
const TIMER_GRID = 15 * SECOND;

/** Ends a step early, for a reason that is no fault of the product's. */
export class Interruption extends Error {}

export type Phone = ReturnType<typeof createPhone>;

const never = () => new Promise<never>(() => {});

/** Long timers fire a little late, as on a phone. That also hides the sizes of random tokens. */
const coalesced = (wait: number) =>
  wait < MINUTE ? wait : wait - (wait % TIMER_GRID) + TIMER_GRID;

/** One person's phone, on which the app's real services run, die and start again. */
export function createPhone(world, person) {
  const { timeline, oracle } = world;
  const disk = createDisk();
  const link = createLink(world, {
    exchange: (request, answer) => oracle.noteExchange(phone, request, answer),
    event: event => oracle.noteEvent(phone, event),
  });
  let app: { services?; onDeath?(): void } | undefined;

  function deviceFor(owner: typeof app) {
    async function gate(isWrite: boolean, work) {
      if (app === owner && phone.slowCalls-- > 0) {
        await timeline.sleep(SLOW_CALL);
      }
      if (app === owner && isWrite && phone.writesUntilDeath-- === 0) {
        phone.kill();
      }
      if (app !== owner) {
        return never();
      }
      if (isWrite && phone.writesUntilFull-- <= 0) {
        throw new Failure('disk_full');
      }
      return work();
    }
    return {
      ...disk.behind(gate),
      network: link.networkFor(disk.fileNamed),
      clock: {
        now: phone.now,
        after: (wait, run) =>
          timeline.after(coalesced(wait), () => {
            if (app === owner) {
              run();
            }
          }),
      },
      random: {
        uuid: () => phone.chance.uuid(),
        fraction: () => 0.5,
      },
      camera: { shrink: async uri => uri },
      languages: [],
      notifications: { show: async () => {}, clear: async () => {} },
      lifecycle: {
        onForeground: () => () => {},
        setBackgroundSync: async () => {},
      },
    };
  }

  const phone = {
    ...person,
    name: person.user.displayName,
    disk,
    link,
    chance: createChance(parseInt(person.user.id, 16)),
    clockError: 0,
    /** Changes whenever the clock jumps or the session is replaced. */
    era: 0,
    writesUntilDeath: Infinity,
    writesUntilFull: Infinity,
    slowCalls: 0,
    /** Whether something has happened since the last sign-in that may end a session. */
    mayNeedSignIn: false,
    signedInAt: timeline.now(),
    now: () => timeline.now() + phone.clockError,

    account: () => app?.services?.session.state.get().account,
    device: () => app?.services?.device,
    wantsSignIn: () =>
      Boolean(app?.services) &&
      (phone.account()?.sync.status.get().phase ?? 'paused') === 'paused',

    async launch() {
      const starting: typeof app = (app = {});
      starting.services = await createServices(deviceFor(starting) as any);
    },

    kill() {
      if (app) {
        app.onDeath?.();
        app = undefined;
        link.dropSockets();
        timeline.after(RELAUNCH_AFTER, () => {
          phone.launch().catch(world.fail);
        });
      }
    },

    /** Waits for what the user has asked of the app, unless the app dies first. */
    waitFor: <Result>(work: Promise<Result>): Promise<Result> =>
      timeline.finish(
        new Promise((resolve, reject) => {
          const interrupt = () => reject(new Interruption('the app is killed'));
          work.then(resolve, reject);
          return app ? (app.onDeath = interrupt) : interrupt();
        }),
      ),

    async signIn() {
      const { organisation, login, password } = person;
      phone.era += 1;
      await phone.waitFor(
        app!.services.session.signIn({
          serverAddress: SERVER_ADDRESS,
          organisation,
          login,
          password,
        }),
      );
      phone.mayNeedSignIn = false;
      phone.signedInAt = timeline.now();
    },
  };
  return phone;
}

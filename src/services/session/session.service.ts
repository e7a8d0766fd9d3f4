import { MINUTE } from '../../../domain/time';
import { isReportedLost, logIn, logOut } from '../api/auth.api';
import { createClient, type Client } from '../api/client';
import { send, toApi, type Link } from '../api/http';
import { toServerAddress } from '../api/serverAddress';
import { readSyncState } from '../database/queries/syncState.queries';
import type { Device } from '../device/device.types';
import { errorCodeOf } from '../failure';
import { createLifetime } from '../lifetime';
import { createObservable } from '../observable';
import type { Credentials, Services, SessionState } from '../services.types';
import { openAccount, type OpenAccount } from './account';
import {
  eraseAccount,
  eraseOfficeData,
  placesOf,
  type Identity,
} from './accountData';
import { appealExpiry, hasExpired } from './expiry';
import { flushAccount } from './flush';
import {
  loadSession,
  saveSession,
  type Ending,
  type SavedSession,
} from './savedSession';

const ERASE = { signOut: eraseAccount, lostPhone: eraseOfficeData };
const LOCKED_BY = { signOut: undefined, lostPhone: 'lostPhone' } as const;
const LOST_CHECK_INTERVAL = 15 * MINUTE;

function isSamePerson(one: Identity, other: Identity): boolean {
  return (
    one.serverAddress === other.serverAddress && one.user.id === other.user.id
  );
}

/** The access token runs out within the hour, and then only serves to ask about a report. */
async function dropRefreshToken({ readTokens, replaceTokens }: Client) {
  await replaceTokens({ ...(await readTokens()), refreshToken: '' });
}

/** Opens the saved session, if there is one, without waiting for the network. */
export async function startSession(
  device: Device,
): Promise<Pick<Services, 'session' | 'stop'>> {
  const lifetime = createLifetime(device.clock);
  const exclusively = lifetime.lock();
  let saved = await loadSession(device.settings);
  let current: OpenAccount | undefined;
  const state = createObservable<SessionState>({
    remembered: saved.remembered,
  });

  const linkTo = (typed: string): Link => ({
    device,
    serverAddress: toServerAddress(typed),
    lifetime,
  });

  const clientOf = (identity: Identity) =>
    createClient(linkTo(identity.serverAddress), placesOf(identity).secretKey);

  async function save(next: SavedSession) {
    await saveSession(device.settings, next);
    saved = next;
  }

  function publish(lockedBy?: SessionState['lockedBy']) {
    const account = current?.account;
    current?.start();
    state.set({ account, remembered: saved.remembered, lockedBy });
    device.lifecycle.setBackgroundSync(Boolean(account)).catch(errorCodeOf);
  }

  /** For what the session does by itself, which a sign-in or sign-out may have overtaken. */
  function provided(isStillDue: () => boolean, work: () => Promise<void>) {
    return () =>
      exclusively(async () => {
        if (isStillDue() && !lifetime.hasEnded()) {
          await work();
        }
      }).catch(errorCodeOf);
  }

  function open(identity: Identity) {
    const handleDeviceLost = provided(
      () => current?.identity === identity,
      () => end('lostPhone'),
    );
    return openAccount(device, identity, handleDeviceLost);
  }

  async function close() {
    const closing = current;
    current = undefined;
    await closing?.close();
  }

  async function eraseAbsent(identity: Identity) {
    await eraseOfficeData(device, identity);
    await save({
      ...saved,
      absent: saved.absent.filter(one => one !== identity),
    });
  }

  /** An absent user's account does not sync, so nothing else would hear of a report. */
  const nextLostCheck = lifetime.timer();
  const checkAbsent = lifetime.job(async () => {
    for (const identity of saved.absent) {
      nextLostCheck.set(LOST_CHECK_INTERVAL, checkAbsent);
      if (await isReportedLost(clientOf(identity))) {
        const isStillAbsent = () => saved.absent.includes(identity);
        await provided(isStillAbsent, () => eraseAbsent(identity))();
      }
    }
  });

  async function erase(ending: Ending) {
    const { identity, absent } = saved;
    try {
      if (identity) {
        await ERASE[ending](device, identity);
        for (const other of ending === 'lostPhone' ? absent : []) {
          await eraseAbsent(other);
        }
        await save({ ...saved, identity: undefined });
      }
    } finally {
      publish(LOCKED_BY[ending]);
    }
  }

  /** The ending is saved first, so that the next start finishes one that was cut short. */
  async function end(ending: Ending) {
    const { identity } = saved;
    await save({ ...saved, ending });
    if (ending === 'lostPhone') {
      // Any screen may be open, and must be gone before its database closes.
      state.set({ remembered: saved.remembered, lockedBy: ending });
    }
    await close();
    if (identity && ending === 'signOut') {
      await logOut(clientOf(identity)).catch(errorCodeOf);
    }
    await erase(ending);
  }

  async function signIn({ serverAddress, ...request }: Credentials) {
    const link = linkTo(serverAddress);
    const { user, ...tokens } = await logIn(link, request);
    const identity = { serverAddress: link.serverAddress, user };
    const former = saved.identity;
    const absent = [...saved.absent, former ?? identity].filter(
      one => !isSamePerson(one, identity),
    );
    const next =
      current && isSamePerson(current.identity, identity)
        ? current
        : await open(identity);
    const previous = current;
    try {
      await next.authorise(tokens);
      const { organisation, login } = request;
      await save({
        identity,
        absent,
        remembered: { serverAddress: link.serverAddress, organisation, login },
      });
      current = next;
      publish();
    } finally {
      await [previous, next].find(one => one && one !== current)?.close();
    }
    if (former && absent.includes(former)) {
      await dropRefreshToken(clientOf(former)).catch(errorCodeOf);
      void checkAbsent();
    }
  }

  async function reopen(identity: Identity) {
    current = await open(identity);
    const syncState = await readSyncState(current.account.database);
    if (!hasExpired(syncState, device.clock.now())) {
      return publish();
    }
    await close();
    publish('expiry');
    const isStillLocked = () => saved.identity === identity;
    appealExpiry(clientOf(identity), syncState, {
      onUpheld: provided(isStillLocked, async () => {
        current = await open(identity);
        publish();
      }),
      onLost: provided(isStillLocked, () => end('lostPhone')),
    });
  }

  if (saved.ending) {
    await erase(saved.ending);
  } else if (saved.identity) {
    await reopen(saved.identity);
  }
  void checkAbsent();

  return {
    session: {
      state,
      signIn: credentials => exclusively(() => signIn(credentials)),
      flush: async () =>
        current
          ? flushAccount(current.account)
          : { drafts: 0, pending: 0, failed: 0 },
      signOut: () =>
        exclusively(async () => {
          if (current) {
            await end('signOut');
          }
        }),
      publicApi: serverAddress =>
        toApi(async call => send(linkTo(serverAddress), call)),
    },
    async stop() {
      await lifetime.end();
      await close();
    },
  };
}

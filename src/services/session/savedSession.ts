import type { KeyValueStore } from '../device/device.types';
import type { SessionState } from '../services.types';
import type { Identity } from './accountData';

const SESSION_SETTING = 'session';

export type Ending = 'signOut' | 'lostPhone';

export interface SavedSession {
  remembered: SessionState['remembered'];
  /** With an `ending`, whose data has yet to be erased. Otherwise, who is signed in. */
  identity?: Identity;
  ending?: Ending;
  /** Whose data is still here, because someone else signed in before they had signed out. */
  absent: Identity[];
}

export async function loadSession(
  settings: KeyValueStore,
): Promise<SavedSession> {
  const text = await settings.getItem(SESSION_SETTING);
  return { remembered: {}, absent: [], ...JSON.parse(text || '{}') };
}

export function saveSession(
  settings: KeyValueStore,
  session: SavedSession,
): Promise<void> {
  return settings.setItem(SESSION_SETTING, JSON.stringify(session));
}

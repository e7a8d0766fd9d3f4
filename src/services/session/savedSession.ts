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
}

export async function loadSession(
  settings: KeyValueStore,
): Promise<SavedSession> {
  const text = await settings.getItem(SESSION_SETTING);
  return text ? JSON.parse(text) : { remembered: {} };
}

export function saveSession(
  settings: KeyValueStore,
  session: SavedSession,
): Promise<void> {
  return settings.setItem(SESSION_SETTING, JSON.stringify(session));
}

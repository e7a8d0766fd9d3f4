import type { User } from '../../domain/user';
import type { Store } from '../database/store';
import { deleteCode } from '../queries/code.queries';
import {
  findMember,
  toUser,
  updateActive,
  updatePassword,
} from '../queries/member.queries';
import {
  deleteSession,
  listSessionIds,
  markSessionLost,
} from '../queries/session.queries';
import type { Effects } from './revocationLog';
import type { Sessions } from './sessions';

interface UserIds {
  orgId: string;
  userId: string;
}

export interface AccountRevocations {
  signOut: { sessionId: string };
  lostDevices: { userId: string; sessionIds: string[] };
  oldPassword: { userId: string; keptSessionId?: string };
  deactivation: UserIds;
  /** Logged too, or a restore would bring back the deactivation before it. */
  reactivation: UserIds;
}

/** Each effect must also work on a backup from before its user or session existed. */
export function accountEffects(
  store: Store,
  sessions: Sessions,
  publishUser: (user: User) => void,
): Effects<AccountRevocations> {
  function setActive({ orgId, userId }: UserIds, active: boolean) {
    updateActive(store, userId, active);
    const member = findMember(store, orgId, userId);
    if (member) {
      publishUser(toUser(member));
    }
  }

  function shutOut(userId: string, keptSessionId?: string) {
    deleteCode(store, userId);
    sessions.end(
      listSessionIds(store, userId).filter(id => id !== keptSessionId),
    );
  }

  return {
    signOut({ sessionId }) {
      sessions.end([sessionId]);
      deleteSession(store, sessionId);
    },
    lostDevices({ userId, sessionIds }) {
      // A code may be waiting in the lost phone's inbox.
      deleteCode(store, userId);
      sessionIds.forEach(id => markSessionLost(store, id, userId));
      sessions.end(sessionIds);
    },
    oldPassword({ userId, keptSessionId }) {
      updatePassword(store, userId, null);
      shutOut(userId, keptSessionId);
    },
    deactivation(ids) {
      setActive(ids, false);
      shutOut(ids.userId);
    },
    reactivation: ids => setActive(ids, true),
  };
}

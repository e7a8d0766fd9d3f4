import {
  combineSlices,
  configureStore,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { sessionSlice } from '../features/session';
import { syncSlice } from '../features/sync';
import { draftSlice } from '../features/visits';
import type { Unsubscribe } from '../services/device/device.types';
import type {
  Services,
  SessionState,
  SyncStatus,
} from '../services/services.types';

const { sessionChanged } = sessionSlice.actions;
const slices = combineSlices(sessionSlice, syncSlice, draftSlice);

/** The next person to sign in starts with nothing of the last one's. */
function reducer(
  state: ReturnType<typeof slices> | undefined,
  action: UnknownAction,
) {
  const isAnotherUser =
    sessionChanged.match(action) &&
    action.payload.user?.id !== state?.session.user?.id;
  return slices(isAnotherUser ? undefined : state, action);
}

/** The store mirrors the session and the sync status, and thunks are handed the services. */
export function createStore(services: Services) {
  const store = configureStore({
    reducer,
    middleware: defaults => defaults({ thunk: { extraArgument: services } }),
  });

  let stopMirroring: Unsubscribe | undefined;
  const mirrorStatus = (status: SyncStatus) =>
    store.dispatch(syncSlice.actions.statusChanged(status));

  function mirrorSession({ account, ...session }: SessionState) {
    stopMirroring?.();
    store.dispatch(sessionChanged({ ...session, user: account?.user }));
    stopMirroring = account?.sync.status.subscribe(mirrorStatus);
    if (account) {
      mirrorStatus(account.sync.status.get());
    }
  }

  mirrorSession(services.session.state.get());
  services.session.state.subscribe(mirrorSession);
  return store;
}

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SyncStatus } from '../../services/services.types';

type SettledState = Exclude<SyncStatus['phase'], 'syncing'> | 'failed';

const initialState: SyncStatus = {
  phase: 'idle',
  pendingOperations: 0,
  pendingFiles: 0,
  failedOperations: 0,
  failedFiles: 0,
  clockOffsetMs: 0,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    statusChanged: (_state, action: PayloadAction<SyncStatus>) =>
      action.payload,
  },
  selectors: {
    /** An empty list means nothing yet: its rows may still be on their way. */
    selectIsFirstSync: status =>
      status.lastSyncAt === undefined && status.phase === 'syncing',
    /** Nothing while a sync runs, so that routine ones are not announced. */
    selectSettledState({
      phase,
      error,
      failedOperations,
      failedFiles,
    }): SettledState | undefined {
      if (phase !== 'idle') {
        return phase === 'syncing' ? undefined : phase;
      }
      return error || failedOperations + failedFiles > 0 ? 'failed' : phase;
    },
  },
});

export const selectSyncStatus = syncSlice.selectSlice;
export const { selectIsFirstSync, selectSettledState } = syncSlice.selectors;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '../../../domain/user';
import type { SessionState } from '../../services/services.types';

interface SessionView extends Omit<SessionState, 'account'> {
  user?: User;
}

const initialState: SessionView = { remembered: {} };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionChanged: (_state, action: PayloadAction<SessionView>) =>
      action.payload,
  },
  selectors: { selectSession: session => session },
});

export const { selectSession } = sessionSlice.selectors;

import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { dequal } from 'dequal';
import type { Draft, DraftForm } from '../../../domain/draft';
import type { ErrorCode } from '../../../domain/errors';
import type { VisitProblem } from '../../../domain/submitConditions';
import type { DraftSetting } from '../../services/database/queries/draft.queries';
import type { FailureCode } from '../../services/failure';

export interface OpenDraft {
  draft: Draft;
  /** A preview has a form, but no door. */
  form: DraftForm | DraftSetting;
  lastSaved: Draft;
  saveError?: ErrorCode | FailureCode;
  /** An edit that would clear the signature, until the agent has answered the warning. */
  heldEdit?: Partial<Draft>;
  /** The problems that have been pointed out. No field complains before the agent moves on. */
  flagged: VisitProblem[];
  refusals: number;
}

export interface DraftState {
  open?: OpenDraft;
  isSaving: boolean;
}

const initialState: DraftState = { isSaving: false };

export const draftSlice = createSlice({
  name: 'draft',
  initialState,
  reducers: {
    /** A draft that is already open is ahead of the saved one, so it takes only the news. */
    opened(
      state,
      { payload }: PayloadAction<Pick<OpenDraft, 'draft' | 'form'>>,
    ) {
      const { draft, form } = payload;
      if (state.open?.draft.id !== draft.id) {
        state.open = {
          draft,
          form,
          lastSaved: draft,
          flagged: [],
          refusals: 0,
        };
      } else if (!dequal(original(state.open.form), form)) {
        state.open.form = form;
      }
    },
    closed(state, { payload: taskId }: PayloadAction<string>) {
      if (state.open?.draft.taskId === taskId) {
        state.open = undefined;
      }
    },
    edited({ open }, { payload }: PayloadAction<Partial<Draft>>) {
      if (open) {
        Object.assign(open.draft, payload);
      }
    },
    held({ open }, { payload }: PayloadAction<Partial<Draft> | undefined>) {
      if (open) {
        open.heldEdit = payload;
      }
    },
    flagged({ open }, { payload }: PayloadAction<VisitProblem[]>) {
      if (open) {
        open.flagged = payload;
        open.refusals += 1;
      }
    },
    saveStarted(state) {
      state.isSaving = true;
    },
    saveEnded(
      state,
      {
        payload,
      }: PayloadAction<{ draft: Draft; error?: OpenDraft['saveError'] }>,
    ) {
      state.isSaving = false;
      if (state.open?.draft.id === payload.draft.id) {
        state.open.saveError = payload.error;
        if (!payload.error) {
          state.open.lastSaved = payload.draft;
        }
      }
    },
  },
});

import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { Draft } from '../../../domain/draft';
import { breaksSignature } from '../../../domain/draftSubmission';
import {
  VISIT_STEPS,
  type VisitProblem,
} from '../../../domain/submitConditions';
import { saveDraft } from '../../services/drafts/draft.service';
import { errorCodeOf } from '../../services/failure';
import type { Services } from '../../services/services.types';
import {
  selectOpen,
  selectProblemsAt,
  selectStep,
  type WithDraft,
} from './draft.selectors';
import { draftSlice } from './draft.slice';

/** A preview's store has no services, and so saves nothing. */
export type DraftThunk<Result = void> = ThunkAction<
  Result,
  WithDraft,
  Services | undefined,
  UnknownAction
>;

export type DraftEdit = Partial<Draft> | ((draft: Draft) => Partial<Draft>);

const { edited, flagged, held, saveEnded, saveStarted } = draftSlice.actions;

/** One write at a time: whatever is typed during it goes into the next. */
export function saveOpenDraft(): DraftThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const { open, isSaving } = getState().draft;
    const account = services?.session.state.get().account;
    if (!account || !open || isSaving || open.draft === open.lastSaved) {
      return;
    }
    const { draft } = open;
    dispatch(saveStarted());
    const error = await saveDraft(account, draft)
      .then(() => undefined)
      .catch(errorCodeOf);
    dispatch(saveEnded({ draft, error }));
    if (getState().draft.open?.draft !== draft) {
      await dispatch(saveOpenDraft());
    }
  };
}

/** Pins the step in view, so that mending a restored draft does not make the wizard jump ahead. */
function applyEdit(edit: Partial<Draft>): DraftThunk {
  return (dispatch, getState) => {
    dispatch(edited({ step: selectStep(getState()), ...edit }));
    void dispatch(saveOpenDraft());
  };
}

/** A photo or a position can arrive after its draft has gone, and must not land in another. */
export function editDraft(draftId: string, change: DraftEdit): DraftThunk {
  return (dispatch, getState) => {
    const { open } = getState().draft;
    if (open?.draft.id !== draftId) {
      return;
    }
    const edit = typeof change === 'function' ? change(open.draft) : change;
    if (breaksSignature(open.draft, edit, open.form)) {
      dispatch(held(edit));
    } else {
      dispatch(applyEdit(edit));
    }
  };
}

export function settleHeldEdit(isConfirmed: boolean): DraftThunk {
  return (dispatch, getState) => {
    const { heldEdit } = selectOpen(getState());
    dispatch(held(undefined));
    if (isConfirmed) {
      dispatch(applyEdit({ ...heldEdit, signature: undefined }));
    }
  };
}

/** Says whether there was a step to move to. */
export function moveBy(offset: 1 | -1): DraftThunk<boolean> {
  return (dispatch, getState) => {
    const step =
      VISIT_STEPS[VISIT_STEPS.indexOf(selectStep(getState())) + offset];
    if (step) {
      dispatch(applyEdit({ step }));
    }
    return step !== undefined;
  };
}

export function finishStep(): DraftThunk {
  return (dispatch, getState) => {
    const problems = selectProblemsAt(getState(), selectStep(getState()));
    if (problems.length > 0) {
      dispatch(flagged(problems));
    } else {
      dispatch(moveBy(1));
    }
  };
}

export function goToProblem(problem: VisitProblem): DraftThunk {
  return dispatch => {
    dispatch(applyEdit({ step: problem.step }));
    dispatch(flagged([problem]));
  };
}

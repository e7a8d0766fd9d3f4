import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';
import { shownQuestions } from '../../../domain/answer';
import {
  draftProblems,
  furthestStep,
  toSubmission,
} from '../../../domain/draftSubmission';
import { attachmentsOf } from '../../../domain/media';
import {
  VISIT_STEPS,
  type VisitProblem,
  type VisitStep,
} from '../../../domain/submitConditions';
import type { DraftState, OpenDraft } from './draft.slice';

export interface WithDraft {
  draft: DraftState;
}

// Only the latest keystroke's results are worth remembering.
const createSelector = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
});

export function selectOpen({ draft: { open } }: WithDraft): OpenDraft {
  if (!open) {
    throw new Error('No draft is open.');
  }
  return open;
}

export const selectDraft = (state: WithDraft) => selectOpen(state).draft;
export const selectForm = (state: WithDraft) => selectOpen(state).form;
export const selectTemplate = (state: WithDraft) => selectForm(state).template;

export const selectSubmission = createSelector(
  [selectDraft, selectForm],
  toSubmission,
);

export const selectShownQuestions = createSelector(
  [selectTemplate, selectSubmission],
  ({ questions }, { answers }) => shownQuestions(questions, answers),
);

export const selectAttachmentCount = (state: WithDraft) =>
  attachmentsOf(selectSubmission(state).media).length;

export const selectProblems = createSelector(
  [selectSubmission, selectTemplate],
  draftProblems,
);

export const selectProblemsAt = (state: WithDraft, step: VisitStep) =>
  selectProblems(state).filter(problem => problem.step === step);

export const problemKey = ({ step, field }: Omit<VisitProblem, 'code'>) =>
  `${step}.${field}`;

/** What is still wrong with the fields that were pointed out, by `problemKey`. */
export const selectFlaggedCodes = createSelector(
  [selectProblems, (state: WithDraft) => selectOpen(state).flagged],
  (problems, flagged) => {
    const keys = new Set(flagged.map(problemKey));
    return new Map(
      problems
        .map(problem => [problemKey(problem), problem.code] as const)
        .filter(([key]) => keys.has(key)),
    );
  },
);

export function selectLacksConsent(state: WithDraft): boolean {
  const { consentTexts } = selectTemplate(state);
  return selectProblemsAt(state, 'consent').some(({ field }) =>
    consentTexts.some(({ id }) => id === field),
  );
}

export const selectFurthestStep = (state: WithDraft) =>
  furthestStep(selectProblems(state));

/** The one guard for every way to a step: its circle, a link, or a restored draft. */
export function selectStep(state: WithDraft): VisitStep {
  const { step } = selectDraft(state);
  const furthest = selectFurthestStep(state);
  return VISIT_STEPS.indexOf(step) > VISIT_STEPS.indexOf(furthest)
    ? furthest
    : step;
}

/** Nothing has been noted that the agent would miss. */
export function selectIsBlank(state: WithDraft): boolean {
  const { answers, media, outcomeCode, notes, household, followUp } =
    selectSubmission(state);
  return ![
    Object.keys(answers).length,
    media.length,
    selectHasConsent(state),
    outcomeCode,
    notes,
    household,
    followUp,
  ].some(Boolean);
}

export const selectHasConsent = (state: WithDraft) =>
  selectDraft(state).consents.some(({ accepted }) => accepted);

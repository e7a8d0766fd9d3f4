import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import { useFocusEffect } from '@react-navigation/native';
import { submitVisit } from '../../../services/drafts/draft.service';
import { createLock } from '../../../services/lock';
import {
  useAccount,
  useAction,
  useDevice,
  useLeaveGuard,
  useToast,
} from '../../../shared/hooks';
import { selectOpen, selectStep, selectSubmission } from '../draft.selectors';
import { draftSlice } from '../draft.slice';
import { finishStep, moveBy, saveOpenDraft } from '../draft.thunks';
import { useDraftDispatch, useDraftSelector, useDraftStore } from './useDraft';
import { useGoHome } from './useGoHome';

export function useWizard() {
  const { t } = useTranslation();
  const account = useAccount();
  const device = useDevice();
  const goHome = useGoHome();
  const toast = useToast();
  const store = useDraftStore();
  const dispatch = useDraftDispatch();
  const [inTurn] = useState(createLock);
  const step = useDraftSelector(selectStep);
  const refusals = useDraftSelector(state => selectOpen(state).refusals);
  const saveError = useDraftSelector(state => selectOpen(state).saveError);
  const allowLeaving = useLeaveGuard(saveError !== undefined);

  // Android's Back goes one step back, and leaves only from the first. A page has no such button.
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'web') {
        const listener = BackHandler.addEventListener('hardwareBackPress', () =>
          dispatch(moveBy(-1)),
        );
        return () => listener.remove();
      }
    }, [dispatch]),
  );

  const submit = useAction(() =>
    inTurn(async () => {
      const visit = selectSubmission(store.getState());
      await submitVisit(account, device, visit);
      allowLeaving();
      goHome();
      dispatch(draftSlice.actions.closed(visit.taskId));
      toast({ message: t('visits.submitted') });
    }),
  );

  return {
    step,
    refusals,
    inTurn,
    submit,
    saveError: saveError && t(`errors.${saveError}`),
    saveAgain: () => dispatch(saveOpenDraft()),
    goBack: () => dispatch(moveBy(-1)),
    goNext: () => inTurn(async () => dispatch(finishStep())),
  };
}

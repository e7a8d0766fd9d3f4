import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useFocusEffect } from '@react-navigation/native';
import { useTranslation } from '../../../i18n/language';
import { createLock } from '../../../services/lock';
import { useLeaveGuard } from '../../../shared/hooks';
import { selectOpen, selectStep } from '../draft.selectors';
import { finishStep, moveBy, saveOpenDraft } from '../draft.thunks';
import { useDraftDispatch, useDraftSelector } from './useDraft';

export function useWizard() {
  const { t } = useTranslation();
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

  return {
    step,
    refusals,
    inTurn,
    allowLeaving,
    saveError: saveError && t(`errors.${saveError}`),
    saveAgain: () => dispatch(saveOpenDraft()),
    goBack: () => dispatch(moveBy(-1)),
    goNext: () => inTurn(async () => dispatch(finishStep())),
  };
}

export type WizardControls = ReturnType<typeof useWizard>;

import { useRef } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '../../../i18n/language';
import { startVisit } from '../../../services/drafts/draft.service';
import { errorCodeOf } from '../../../services/failure';
import { useAccount, useDevice, useToast } from '../../../shared/hooks';
import { draftSlice } from '../draft.slice';
import { useDraftDispatch } from './useDraft';

/**
 * Opens the wizard on the task's draft, starting the task and the draft if need be. It keeps no
 * state, so that the screen that is being left does not draw again first.
 */
export function useStartVisit(): (taskId: string) => Promise<void> {
  const { t } = useTranslation();
  const account = useAccount();
  const device = useDevice();
  const navigation = useNavigation();
  const dispatch = useDraftDispatch();
  const toast = useToast();
  const isStarting = useRef(false);

  return async taskId => {
    if (isStarting.current) {
      return;
    }
    isStarting.current = true;
    try {
      const { draft, setting } = await startVisit(account, device, taskId);
      dispatch(draftSlice.actions.opened({ draft, form: setting }));
      navigation.navigate('VisitWizard', { taskId });
    } catch (error) {
      toast({ message: t(`errors.${errorCodeOf(error)}`) });
    } finally {
      isStarting.current = false;
    }
  };
}

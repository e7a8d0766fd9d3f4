import { useTranslation } from '../../../i18n/language';
import { submitVisit } from '../../../services/drafts/draft.service';
import {
  useAccount,
  useAction,
  useDevice,
  useToast,
} from '../../../shared/hooks';
import { selectSubmission } from '../draft.selectors';
import { draftSlice } from '../draft.slice';
import { useDraftStore } from './useDraft';
import { useGoHome } from './useGoHome';
import type { WizardControls } from './useWizard';

export function useSubmit({ inTurn, allowLeaving }: WizardControls) {
  const { t } = useTranslation();
  const account = useAccount();
  const device = useDevice();
  const goHome = useGoHome();
  const toast = useToast();
  const store = useDraftStore();

  return useAction(() =>
    inTurn(async () => {
      const visit = selectSubmission(store.getState());
      await submitVisit(account, device, visit);
      allowLeaving();
      goHome();
      store.dispatch(draftSlice.actions.closed(visit.taskId));
      toast({ message: t('visits.submitted') });
    }),
  );
}

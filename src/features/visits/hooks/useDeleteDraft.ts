import { useTranslation } from '../../../i18n/language';
import { deleteDraft } from '../../../services/drafts/draft.service';
import { useAccount, useConfirm } from '../../../shared/hooks';
import { draftSlice } from '../draft.slice';
import { useDraftDispatch } from './useDraft';

/** Asks first, and says whether the draft was deleted. */
export function useDeleteDraft(): (taskId: string) => Promise<boolean> {
  const { t } = useTranslation();
  const account = useAccount();
  const confirm = useConfirm();
  const dispatch = useDraftDispatch();

  return async taskId => {
    const isConfirmed = await confirm({
      title: t('visits.deletion.title'),
      message: t('visits.deletion.message'),
      confirmLabel: t('visits.deletion.action'),
      cancelLabel: t('visits.deletion.keep'),
      kind: 'danger',
    });
    if (isConfirmed) {
      await deleteDraft(account, taskId);
      dispatch(draftSlice.actions.closed(taskId));
    }
    return isConfirmed;
  };
}

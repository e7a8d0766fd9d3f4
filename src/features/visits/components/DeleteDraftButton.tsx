import { useTranslation } from '../../../i18n/language';
import { IconButton } from '../../../shared/components';
import { useAction, useErrorToast } from '../../../shared/hooks';
import { Palette } from '../../../theme';
import { useDeleteDraft } from '../hooks/useDeleteDraft';
import { useDraftValue } from '../hooks/useDraft';
import { useGoHome } from '../hooks/useGoHome';

export function DeleteDraftButton() {
  const { t } = useTranslation();
  const taskId = useDraftValue('taskId');
  const deleteDraft = useDeleteDraft();
  const goHome = useGoHome();
  const deletion = useAction(async () => {
    if (await deleteDraft(taskId)) {
      goHome();
    }
  });
  useErrorToast(deletion.error);

  return (
    <IconButton
      icon="trash-can-outline"
      label={t('visits.deletion.action')}
      colour={Palette.quietInk}
      onPress={deletion.run}
    />
  );
}

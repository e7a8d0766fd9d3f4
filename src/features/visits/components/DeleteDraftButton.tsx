import { useTranslation } from 'react-i18next';
import { errorCodeOf } from '../../../services/failure';
import { IconButton } from '../../../shared/components';
import { useToast } from '../../../shared/hooks';
import { Palette } from '../../../theme';
import { useDeleteDraft } from '../hooks/useDeleteDraft';
import { useDraftValue } from '../hooks/useDraft';
import { useGoHome } from '../hooks/useGoHome';

export function DeleteDraftButton() {
  const { t } = useTranslation();
  const taskId = useDraftValue('taskId');
  const deleteDraft = useDeleteDraft();
  const goHome = useGoHome();
  const toast = useToast();

  async function handlePress() {
    try {
      if (await deleteDraft(taskId)) {
        goHome();
      }
    } catch (error) {
      toast({ message: t(`errors.${errorCodeOf(error)}`) });
    }
  }

  return (
    <IconButton
      icon="trash-can-outline"
      label={t('visits.deletion.action')}
      colour={Palette.quietInk}
      onPress={handlePress}
    />
  );
}

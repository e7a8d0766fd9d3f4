import { useRef } from 'react';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from '../../i18n/language';
import { useConfirm } from './useConfirm';

/** Asks before an editor with unsaved changes is left. Call the result once they are saved. */
export function useLeaveGuard(hasUnsavedChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isReleased = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const mayLeave =
      isReleased.current ||
      (await confirm({
        title: t('common.unsaved.title'),
        message: t('common.unsaved.message'),
        confirmLabel: t('common.unsaved.discard'),
        cancelLabel: t('common.unsaved.keep'),
        kind: 'danger',
      }));
    if (mayLeave) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isReleased.current = true;
  };
}

import { useTranslation } from '../../../i18n/language';
import { Button, Dialog, Text } from '../../../shared/components';
import { selectOpen } from '../draft.selectors';
import { settleHeldEdit } from '../draft.thunks';
import { useDraftDispatch, useDraftSelector } from '../hooks/useDraft';

/** Stands between a signed draft and an edit to what was signed. */
export function SignatureWarning() {
  const { t } = useTranslation();
  const dispatch = useDraftDispatch();
  const isAsking = useDraftSelector(state => !!selectOpen(state).heldEdit);
  const handleKeep = () => dispatch(settleHeldEdit(false));

  return (
    isAsking && (
      <Dialog
        title={t('visits.signature.warning.title')}
        onClose={handleKeep}
        closeLabel={t('visits.signature.warning.keep')}
        action={
          <Button
            kind="danger"
            label={t('visits.signature.warning.change')}
            onPress={() => dispatch(settleHeldEdit(true))}
          />
        }
      >
        <Text>{t('visits.signature.warning.message')}</Text>
      </Dialog>
    )
  );
}

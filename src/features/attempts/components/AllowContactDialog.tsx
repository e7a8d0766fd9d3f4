import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OPERATIONS } from '../../../../domain/operations';
import {
  Banner,
  Button,
  Dialog,
  Text,
  TextField,
} from '../../../shared/components';
import {
  useAccount,
  useAction,
  useFieldErrors,
  useToast,
} from '../../../shared/hooks';

interface AllowContactDialogProps {
  addressId: string;
  onClose(): void;
}

export function AllowContactDialog({
  addressId,
  onClose,
}: AllowContactDialogProps) {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const toast = useToast();
  const check = useFieldErrors();
  const [reason, setReason] = useState('');
  const [refusals, setRefusals] = useState(0);
  const payload = { id: addressId, reason };
  const problem = check(
    OPERATIONS.address.allowContact.payload,
    payload,
  ).reason;

  const allow = useAction(async () => {
    if (problem) {
      setRefusals(count => count + 1);
      return;
    }
    await outbox.commit([
      { entity: 'address', action: 'allowContact', payload },
    ]);
    toast({ message: t('attempts.allow.done') });
    onClose();
  });

  return (
    <Dialog
      title={t('attempts.allow.title')}
      refusals={refusals}
      onClose={onClose}
      actions={
        <>
          <Button kind="outline" label={t('common.cancel')} onPress={onClose} />
          <Button
            label={t('attempts.allow.action')}
            isBusy={allow.isBusy}
            onPress={allow.run}
          />
        </>
      }
    >
      <Text>{t('attempts.allow.message')}</Text>
      <TextField
        isRequired
        multiline
        label={t('attempts.allow.reason')}
        value={reason}
        error={refusals > 0 ? problem : undefined}
        onChangeText={setReason}
      />
      <Banner tone="danger" message={allow.error} />
    </Dialog>
  );
}

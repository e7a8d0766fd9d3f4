import { useState } from 'react';
import { LIMITS } from '../../../../domain/limits';
import { useTranslation } from '../../../i18n/language';
import { useAction } from '../../hooks/useAction';
import { Banner } from './Banner';
import { Button, type ButtonKind } from './Button';
import { Dialog } from './Dialog';
import { TextField } from './TextField';

interface ReasonDialogProps {
  title: string;
  label: string;
  hint?: string;
  confirmLabel: string;
  kind?: ButtonKind;
  onConfirm(reason: string): Promise<unknown>;
  onClose(): void;
}

/** A decision that has to be explained in words. */
export function ReasonDialog({
  title,
  label,
  hint,
  confirmLabel,
  kind,
  onConfirm,
  onClose,
}: ReasonDialogProps) {
  const { t } = useTranslation();
  const [reason, setReason] = useState('');
  const [refusals, setRefusals] = useState(0);
  const isBlank = reason.trim() === '';

  const decide = useAction(async () => {
    if (isBlank) {
      setRefusals(refusals + 1);
    } else {
      await onConfirm(reason);
      onClose();
    }
  });

  return (
    <Dialog
      title={title}
      refusals={refusals}
      onClose={onClose}
      action={
        <Button
          kind={kind}
          label={confirmLabel}
          isBusy={decide.isBusy}
          onPress={decide.run}
        />
      }
    >
      <TextField
        isRequired
        multiline
        autoFocus
        label={label}
        hint={hint}
        maxLength={LIMITS.noteLength}
        value={reason}
        error={
          refusals > 0 && isBlank ? t('common.invalid.required') : undefined
        }
        onChangeText={setReason}
      />
      <Banner tone="danger" message={decide.error} />
    </Dialog>
  );
}

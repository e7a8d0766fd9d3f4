import { changePasswordSchema } from '../../../../domain/account';
import { useTranslation } from '../../../i18n/language';
import { changePassword } from '../../../services/api/account.api';
import { Banner, Button, Dialog, Text } from '../../../shared/components';
import { useAccount, useAction, useToast } from '../../../shared/hooks';
import { useTextForm } from '../../../shared/hooks/useTextForm';
import { PasswordField } from './PasswordField';

interface ChangePasswordDialogProps {
  onClose(): void;
}

export function ChangePasswordDialog({ onClose }: ChangePasswordDialogProps) {
  const { t } = useTranslation();
  const { api } = useAccount();
  const toast = useToast();
  const form = useTextForm({ currentPassword: '', newPassword: '' });

  const save = useAction(async () => {
    const request = form.validate(changePasswordSchema);
    if (request) {
      await changePassword(api, request);
      toast({ message: t('session.account.passwordChanged') });
      onClose();
    }
  });

  return (
    <Dialog
      title={t('session.account.changePassword')}
      refusals={form.refusals}
      onClose={onClose}
      action={
        <Button
          label={t('common.save')}
          isBusy={save.isBusy}
          onPress={save.run}
        />
      }
    >
      <Text isQuiet>{t('session.account.otherDevices')}</Text>
      <PasswordField
        label={t('session.currentPassword')}
        onSubmit={save.run}
        {...form.field('currentPassword')}
      />
      <PasswordField
        isNew
        label={t('session.newPassword')}
        onSubmit={save.run}
        {...form.field('newPassword')}
      />
      <Banner tone="danger" message={save.error} />
    </Dialog>
  );
}

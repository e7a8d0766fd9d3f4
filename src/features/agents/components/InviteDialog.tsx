import { useState } from 'react';
import { newMemberSchema, type IssuedCode } from '../../../../domain/account';
import { ROLES, type Role } from '../../../../domain/user';
import { useTranslation } from '../../../i18n/language';
import { invite } from '../../../services/api/team.api';
import {
  Banner,
  Button,
  Dialog,
  RadioField,
  TextField,
} from '../../../shared/components';
import { useAccount, useAction } from '../../../shared/hooks';
import { useTextForm } from '../../../shared/hooks/useTextForm';
import { CodeDialog } from './CodeDialog';

interface InviteDialogProps {
  suggestedRole: Role;
  onInvited(role: Role): void;
  onClose(): void;
}

export function InviteDialog({
  suggestedRole,
  onInvited,
  onClose,
}: InviteDialogProps) {
  const { t } = useTranslation();
  const { api, sync } = useAccount();
  const form = useTextForm({ displayName: '', login: '', role: suggestedRole });
  const [issued, setIssued] = useState<IssuedCode>();
  const login = form.field('login');
  const role = form.field('role');

  const send = useAction(async () => {
    const person = form.validate(newMemberSchema);
    if (person) {
      setIssued(await invite(api, person));
      onInvited(person.role);
      await sync.run();
    }
  });

  if (issued) {
    return <CodeDialog issued={issued} onClose={onClose} />;
  }
  return (
    <Dialog
      title={t('agents.invite.title')}
      refusals={form.refusals}
      onClose={onClose}
      action={
        <Button
          label={t('agents.invite.send')}
          isBusy={send.isBusy}
          onPress={send.run}
        />
      }
    >
      <TextField
        autoFocus
        label={t('agents.name')}
        autoCapitalize="words"
        autoComplete="off"
        onSubmitEditing={send.run}
        {...form.field('displayName')}
      />
      <TextField
        label={t('session.loginHint')}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={send.run}
        {...login}
        error={login.error && t('agents.invite.loginInvalid')}
      />
      <Banner tone="danger" message={send.error} />
      <RadioField
        isInline
        label={t('session.account.role')}
        hint={t('agents.invite.roleHint')}
        options={ROLES.map(value => ({
          value,
          label: t(`terms.role.${value}`),
        }))}
        value={role.value}
        onChange={role.onChangeText}
      />
    </Dialog>
  );
}

import { useTranslation } from '../../../i18n/language';
import { TextField } from '../../../shared/components';
import { useDevice } from '../../../shared/hooks';
import type { TextForm } from '../../../shared/hooks/useTextForm';

interface IdentityFieldsProps {
  form: TextForm<'serverAddress' | 'organisation' | 'login'>;
  onSubmit(): void;
}

export function IdentityFields({ form, onSubmit }: IdentityFieldsProps) {
  const { t } = useTranslation();
  const { serverAddress } = useDevice();
  const asTyped = {
    autoCapitalize: 'none',
    autoCorrect: false,
    onSubmitEditing: onSubmit,
  } as const;

  return (
    <>
      {!serverAddress && (
        <TextField
          label={t('session.serverAddress')}
          placeholder="https://"
          inputMode="url"
          {...asTyped}
          {...form.field('serverAddress')}
        />
      )}
      <TextField
        label={t('session.organisation')}
        {...asTyped}
        {...form.field('organisation')}
      />
      <TextField
        label={t('session.login')}
        placeholder={t('session.loginHint')}
        autoComplete="username"
        {...asTyped}
        {...form.field('login')}
      />
    </>
  );
}

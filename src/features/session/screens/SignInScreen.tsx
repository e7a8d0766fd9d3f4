import app from '../../../../app.json';
import { useTranslation } from '../../../i18n/language';
import { Banner, Button } from '../../../shared/components';
import { useGoBack } from '../../../shared/hooks';
import { EntryFrame } from '../components/EntryFrame';
import { IdentityFields } from '../components/IdentityFields';
import { PasswordField } from '../components/PasswordField';
import { useSignIn } from '../hooks/useSignIn';

export function SignInScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { form, reason, signIn, openCodeScreen } = useSignIn();

  return (
    <EntryFrame
      title={app.displayName}
      subtitle={t('session.signIn.subtitle')}
      refusals={form.refusals}
    >
      <Banner
        tone="warning"
        message={reason && t(`session.signIn.reason.${reason}`)}
      />
      <IdentityFields form={form} onSubmit={signIn.run} />
      <PasswordField
        label={t('session.password')}
        onSubmit={signIn.run}
        {...form.field('password')}
      />
      <Banner tone="danger" message={signIn.error} />
      <Button
        isMain
        label={t('session.signIn.action')}
        isBusy={signIn.isBusy}
        onPress={signIn.run}
      />
      {reason === 'pause' && (
        <Button
          kind="outline"
          label={t('session.signIn.later')}
          onPress={goBack}
        />
      )}
      <Button
        kind="plain"
        label={t('session.signIn.useCode')}
        onPress={openCodeScreen}
      />
    </EntryFrame>
  );
}

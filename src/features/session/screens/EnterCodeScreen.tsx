import { useTranslation } from '../../../i18n/language';
import { Banner, Button, TextField } from '../../../shared/components';
import { useGoBack, useParams } from '../../../shared/hooks';
import { EntryFrame } from '../components/EntryFrame';
import { IdentityFields } from '../components/IdentityFields';
import { PasswordField } from '../components/PasswordField';
import { useEnterCode } from '../hooks/useEnterCode';

/** A link that arrives while the screen is open fills the form afresh. */
export function EnterCodeScreen() {
  return <CodeForm key={JSON.stringify(useParams<'EnterCode'>())} />;
}

function CodeForm() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { form, hasAsked, ask, redeem } = useEnterCode();

  return (
    <EntryFrame
      title={t('session.code.title')}
      subtitle={t('session.code.subtitle')}
      refusals={form.refusals}
    >
      <IdentityFields form={form} onSubmit={redeem.run} />
      <TextField
        label={t('session.code.label')}
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={redeem.run}
        {...form.field('code')}
      />
      <Button
        kind="outline"
        label={t('session.code.ask')}
        isBusy={ask.isBusy}
        onPress={ask.run}
      />
      {hasAsked && <Banner tone="info" message={t('session.code.asked')} />}
      <Banner tone="danger" message={ask.error} />
      <PasswordField
        isNew
        label={t('session.newPassword')}
        onSubmit={redeem.run}
        {...form.field('password')}
      />
      <Banner tone="danger" message={redeem.error} />
      <Button
        isMain
        label={t('session.code.action')}
        isBusy={redeem.isBusy}
        onPress={redeem.run}
      />
      <Button kind="plain" label={t('common.back')} onPress={goBack} />
    </EntryFrame>
  );
}

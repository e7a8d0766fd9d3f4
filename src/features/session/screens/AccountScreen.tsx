import { useState } from 'react';
import manifest from '../../../../package.json';
import { LANGUAGES } from '../../../i18n';
import { useTranslation } from '../../../i18n/language';
import {
  Banner,
  Button,
  Columns,
  Fact,
  RadioField,
  Row,
  ScrollScreen,
  Section,
  Text,
} from '../../../shared/components';
import { ChangePasswordDialog } from '../components/ChangePasswordDialog';
import { PrivacyPolicyButton } from '../components/PrivacyPolicyButton';
import { useAccountSettings } from '../hooks/useAccountSettings';

const LANGUAGE_OPTIONS = Object.entries(LANGUAGES).map(([value, label]) => ({
  value,
  label,
}));

export function AccountScreen() {
  const { t } = useTranslation();
  const { user, remembered, language, chooseLanguage, signOut } =
    useAccountSettings();
  const [isChangingPassword, setIsChangingPassword] = useState(false);

  return (
    <ScrollScreen title={t('session.account.title')}>
      <Section title={user.displayName}>
        <Columns>
          <Fact label={t('session.login')}>{remembered.login}</Fact>
          <Fact label={t('session.organisation')}>
            {remembered.organisation}
          </Fact>
          <Fact label={t('session.account.role')}>
            {t(`terms.role.${user.role}`)}
          </Fact>
        </Columns>
        <Row>
          <Button
            kind="outline"
            icon="key-outline"
            label={t('session.account.changePassword')}
            onPress={() => setIsChangingPassword(true)}
          />
        </Row>
      </Section>
      <Section title={t('session.account.device')}>
        <RadioField
          isInline
          label={t('session.account.language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          error={chooseLanguage.error}
          onChange={chooseLanguage.run}
        />
        <Text variant="detail" isQuiet>
          {t('session.signOut.hint')}
        </Text>
        <Banner tone="danger" message={signOut.error} />
        <Row>
          <Button
            kind="outline"
            icon="logout"
            label={t('session.signOut.action')}
            isBusy={signOut.isBusy}
            onPress={signOut.run}
          />
        </Row>
      </Section>
      <PrivacyPolicyButton />
      <Text variant="detail" isQuiet selectable>
        {t('session.account.version', { version: manifest.version })}
      </Text>
      {isChangingPassword && (
        <ChangePasswordDialog onClose={() => setIsChangingPassword(false)} />
      )}
    </ScrollScreen>
  );
}

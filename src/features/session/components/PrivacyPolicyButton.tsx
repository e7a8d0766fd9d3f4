import { Linking } from 'react-native';
import app from '../../../../app.json';
import { useTranslation } from '../../../i18n/language';
import { Banner, Button, Row } from '../../../shared/components';
import { useAction } from '../../../shared/hooks';

/** Both app stores ask for a link to the publisher's policy inside the app. */
export function PrivacyPolicyButton() {
  const { t } = useTranslation();
  const open = useAction(() => Linking.openURL(app.privacyPolicyUrl));
  if (!app.privacyPolicyUrl) {
    return null;
  }
  return (
    <>
      <Banner tone="danger" message={open.error} />
      <Row>
        <Button
          kind="plain"
          label={t('session.account.privacyPolicy')}
          onPress={open.run}
        />
      </Row>
    </>
  );
}

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ConsentText } from '../../../../../domain/campaign';
import { consentGiven } from '../../../../../domain/signature';
import { withdrawalOf } from '../../../../../domain/withdrawal';
import { useTranslation } from '../../../../i18n/language';
import { Chip, Row, Text } from '../../../../shared/components';
import { Space, Tones } from '../../../../theme';
import type { Compared } from './content.types';

interface ConsentEntryProps extends Pick<Compared, 'visit'> {
  wording: ConsentText;
  /** Follows the version. */
  aside?: ReactNode;
}

export function ConsentEntry({ visit, wording, aside }: ConsentEntryProps) {
  const { t, format } = useTranslation();
  const { id, text, version } = wording;
  const given = consentGiven(visit, id);
  const withdrawal = withdrawalOf(visit, id);

  return (
    <View style={styles.consent}>
      <Row>
        {withdrawal ? (
          <Chip
            tone="warning"
            icon="undo-variant"
            label={t('privacy.withdrawal.mark')}
          />
        ) : (
          <Chip
            tone={given ? 'success' : 'neutral'}
            icon={given ? 'check' : 'close'}
            label={t(`visits.consent.${given ? 'given' : 'notGiven'}`)}
          />
        )}
        <Text variant="detail" isQuiet>
          {t('visits.consent.version', { version })}
        </Text>
        {aside}
      </Row>
      <Text selectable>{text}</Text>
      {given && (
        <Text variant="detail" isQuiet>
          {`${given.givenBy || t('visits.consent.given')} · ${format.moment(given.at)}`}
        </Text>
      )}
      {withdrawal && (
        <Text variant="detail" colour={Tones.warning.ink}>
          {t('privacy.withdrawal.since', {
            when: format.moment(withdrawal.at),
          })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  consent: { gap: Space.xs },
});

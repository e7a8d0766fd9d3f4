import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { consentGiven } from '../../../../../domain/signature';
import { Chip, Row, Text } from '../../../../shared/components';
import { useFormat } from '../../../../shared/hooks';
import { Space } from '../../../../theme';
import { ChangeMark } from './ChangeMark';
import type { VisitContentProps } from './content.types';

export function ConsentFacts({ template, ...compared }: VisitContentProps) {
  const { t } = useTranslation();
  const format = useFormat();

  return template.consentTexts.map(({ id, text, version }) => {
    const given = consentGiven(compared.visit, id);
    return (
      <View key={id} style={styles.consent}>
        <Row>
          <Chip
            tone={given ? 'success' : 'neutral'}
            icon={given ? 'check' : 'close'}
            label={t(`visits.consent.${given ? 'given' : 'notGiven'}`)}
          />
          <Text variant="detail" isQuiet>
            {t('visits.consent.version', { version })}
          </Text>
          <ChangeMark
            {...compared}
            read={visit => consentGiven(visit, id)?.givenBy}
          />
        </Row>
        <Text selectable>{text}</Text>
        {given && (
          <Text variant="detail" isQuiet>
            {`${given.givenBy} · ${format.moment(given.at)}`}
          </Text>
        )}
      </View>
    );
  });
}

const styles = StyleSheet.create({
  consent: { gap: Space.xs },
});

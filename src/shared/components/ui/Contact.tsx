import { Linking, StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../i18n/language';
import { useToast } from '../../hooks/useToast';
import { Row } from '../layout/Row';
import { Button } from './Button';
import { Text } from './Text';

/** Only what a keypad has goes into the link. The `(0)` of `+49 (0) 30` is not dialled. */
function toDialLink(phone: string): string {
  return `tel:${phone.replace(/^(\+\d+\s*)\(0\)/, '$1').replace(/[^\d+]/g, '')}`;
}

interface ContactProps {
  name: string;
  phone: string | null | undefined;
  canCall: boolean;
}

export function Contact({ name, phone, canCall }: ContactProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const handleFailure = () => toast({ message: t('tasks.cannotCall') });
  return (
    <Row isSpread>
      <View style={styles.words}>
        <Text selectable>{name}</Text>
        {phone ? (
          <Text selectable isQuiet>
            {phone}
          </Text>
        ) : null}
      </View>
      {phone && canCall ? (
        <Button
          kind="outline"
          icon="phone-outline"
          label={t('tasks.call')}
          onPress={() =>
            Linking.openURL(toDialLink(phone)).catch(handleFailure)
          }
        />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { maxWidth: '100%' },
});

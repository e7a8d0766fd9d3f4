import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SECOND } from '../../../../../domain/time';
import { useTranslation } from '../../../../i18n/language';
import { Banner, Button, Logo, Text } from '../../../../shared/components';
import { Size, Space } from '../../../../theme';
import { systemClock } from '../../systemClock';

const PATIENCE = 5 * SECOND;

interface OtherTabScreenProps {
  state: 'taken' | 'handedOver';
  onTakeOver(): void;
}

export function OtherTabScreen({ state, onTakeOver }: OtherTabScreenProps) {
  const { t } = useTranslation();
  const [request, setRequest] = useState<'sent' | 'unanswered'>();

  useEffect(
    () =>
      request === 'sent'
        ? systemClock.after(PATIENCE, () => setRequest('unanswered'))
        : undefined,
    [request],
  );

  function handleTakeOver() {
    setRequest('sent');
    onTakeOver();
  }

  return (
    <ScrollView role="main" contentContainerStyle={styles.content}>
      <Logo size={72} />
      <Text variant="title" level={1} style={styles.words}>
        {t(`device.tab.${state}.title`)}
      </Text>
      <Text isQuiet style={styles.words}>
        {t(`device.tab.${state}.hint`)}
      </Text>
      <Button
        isMain
        label={t('device.tab.useHere')}
        isBusy={request === 'sent'}
        onPress={handleTakeOver}
      />
      {request === 'unanswered' && (
        <Banner tone="warning" message={t('device.tab.stuck')} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: Space.lg,
    maxWidth: Size.dialog,
    padding: Space.xxl,
  },
  words: { textAlign: 'center' },
});

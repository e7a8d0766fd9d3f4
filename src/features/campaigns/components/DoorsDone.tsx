import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../i18n/language';
import { ProgressBar, Text } from '../../../shared/components';
import { Space } from '../../../theme';

interface DoorsDoneProps {
  done: number;
  doors: number;
  variant?: 'detail' | 'title';
}

export function DoorsDone({ done, doors, variant = 'detail' }: DoorsDoneProps) {
  const { t } = useTranslation();
  if (doors === 0) {
    return (
      <Text variant={variant} isQuiet>
        {t('campaigns.noDoors')}
      </Text>
    );
  }
  return (
    <View style={styles.block}>
      <Text variant={variant}>
        {t('campaigns.doorsDone', {
          count: doors,
          done,
        })}
      </Text>
      <ProgressBar label={t('campaigns.progress')} fraction={done / doors} />
    </View>
  );
}

const styles = StyleSheet.create({
  block: { width: '100%', gap: Space.xs, paddingVertical: Space.xs },
});

import { StyleSheet, View } from 'react-native';
import { Space } from '../../../theme';
import { useDevice } from '../../hooks/useServices';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

interface SaveProgressProps {
  label: string;
  fraction: number;
}

/** A large change is saved whole or not at all, so meanwhile a browser asks before it leaves. */
export function SaveProgress({ label, fraction }: SaveProgressProps) {
  const { PageEvents } = useDevice().views;
  return (
    <View style={styles.progress}>
      {PageEvents && <PageEvents hasUnsavedChanges />}
      <Text variant="label">{label}</Text>
      <ProgressBar label={label} fraction={fraction} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: Space.sm },
});

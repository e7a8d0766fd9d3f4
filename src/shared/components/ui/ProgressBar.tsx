import { StyleSheet, View } from 'react-native';
import { Corner, Palette } from '../../../theme';

interface ProgressBarProps {
  label: string;
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps) {
  const percent = Math.round(Math.min(1, fraction) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    height: 8,
    overflow: 'hidden',
    borderRadius: Corner.round,
    backgroundColor: Palette.line,
  },
  fill: { height: '100%', backgroundColor: Palette.confirm },
});

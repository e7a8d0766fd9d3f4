import { StyleSheet, View } from 'react-native';
import { Corner, Grounds, Space, Tones, type Tone } from '../../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  tone?: Tone;
  /** Takes the place of the dot. */
  icon?: IconName;
}

export function Chip({ label, tone = 'neutral', icon }: ChipProps) {
  const { ink, ground } = Tones[tone];
  return (
    <View style={styles.holder}>
      <View style={[styles.chip, Grounds[ground]]}>
        {icon ? (
          <Icon name={icon} size={15} colour={ink} />
        ) : (
          <View style={[styles.dot, Grounds[ink]]} />
        )}
        <Text variant="caption" colour={ink}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the chip as wide as its words, in a row and in a column alike.
  holder: { flexDirection: 'row', maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: Space.sm,
    paddingVertical: 3,
    borderRadius: Corner.round,
  },
  dot: { width: 7, height: 7, borderRadius: Corner.round },
});

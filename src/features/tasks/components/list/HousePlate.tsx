import { StyleSheet } from 'react-native';
import { Text } from '../../../../shared/components';
import {
  Corner,
  Grounds,
  Size,
  Space,
  Tones,
  type Tone,
} from '../../../../theme';

interface HousePlateProps {
  number: string;
  tone: Tone;
}

/** The number as it hangs beside the door, to be matched at a glance. The address spells it out. */
export function HousePlate({ number, tone }: HousePlateProps) {
  const { ink, ground } = Tones[tone];
  return (
    <Text
      aria-hidden
      variant={number.length > 3 ? 'label' : 'title'}
      colour={ink}
      numberOfLines={1}
      maxFontSizeMultiplier={1.2}
      style={[styles.plate, Grounds[ground]]}
    >
      {number}
    </Text>
  );
}

const styles = StyleSheet.create({
  plate: {
    alignSelf: 'flex-start',
    flexShrink: 0,
    minWidth: Size.touch,
    maxWidth: Size.touch * 1.5,
    overflow: 'hidden',
    paddingHorizontal: Space.xs,
    borderRadius: Corner.control,
    lineHeight: Size.touch,
    textAlign: 'center',
  },
});

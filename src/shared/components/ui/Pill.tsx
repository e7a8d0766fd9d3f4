import { Pressable, StyleSheet, View } from 'react-native';
import { Corner, Palette, Size, Space, Surfaces } from '../../../theme';
import { pressOnSpace } from '../../utils/keyboard.utils';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  icon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
  isOn?: boolean;
  onPress(): void;
}

export function Pill({
  label,
  icon,
  role = 'button',
  isOn = false,
  onPress,
}: PillProps) {
  const ink = isOn ? Palette.onDark : Palette.ink;
  return (
    <Pressable
      role={role}
      {...(role !== 'button' && {
        'aria-checked': isOn,
        ...pressOnSpace(onPress),
      })}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View style={[styles.pill, isOn && styles.on]}>
        {icon && <Icon name={icon} size={18} colour={ink} />}
        <Text variant="label" colour={ink} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: Size.touch,
    maxWidth: 280,
    justifyContent: 'center',
    borderRadius: Corner.round,
  },
  pressed: { opacity: 0.6 },
  pill: {
    ...Surfaces.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: Space.lg,
    paddingVertical: Space.sm,
    borderRadius: Corner.round,
  },
  on: { backgroundColor: Palette.brand, borderColor: Palette.brand },
});

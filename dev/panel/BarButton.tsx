import { Pressable, StyleSheet } from 'react-native';
import { Icon, Text } from '../../src/shared/components';
import { Palette, Space } from '../../src/theme';

interface BarButtonProps {
  label: string;
  /** Makes it a switch. */
  isOn?: boolean;
  onPress(): void;
}

export function BarButton({ label, isOn, onPress }: BarButtonProps) {
  const isSwitch = isOn !== undefined;
  return (
    <Pressable
      role={isSwitch ? 'switch' : 'button'}
      aria-checked={isOn}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        isOn && styles.on,
        pressed && styles.pressed,
      ]}
    >
      {isSwitch && (
        <Icon
          name={isOn ? 'toggle-switch' : 'toggle-switch-off-outline'}
          colour={Palette.onDark}
        />
      )}
      <Text variant="caption" colour={Palette.onDark}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Space.xs,
    minHeight: 44,
    paddingHorizontal: Space.md,
  },
  on: { backgroundColor: Palette.caution },
  pressed: { backgroundColor: Palette.quietInk },
});

import {
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Corner, Palette, Size, Space } from '../../../theme';
import { pressOnSpace } from '../../utils/keyboard.utils';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const MARKS: Record<'checkbox' | 'radio', Record<'on' | 'off', IconName>> = {
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
};

interface ToggleProps {
  label: string;
  role?: keyof typeof MARKS;
  isChecked: boolean;
  isDisabled?: boolean;
  /** Shows the mark alone, as in a list's row. The label is still spoken. */
  isBare?: boolean;
  style?: StyleProp<ViewStyle>;
  onChange(isChecked: boolean): void;
}

/** A checkbox or a radio button, the whole of which can be tapped. */
export function Toggle({
  label,
  role = 'checkbox',
  isChecked,
  isDisabled,
  isBare,
  style,
  onChange,
}: ToggleProps) {
  const handlePress = () => onChange(!isChecked);
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={handlePress}
      {...(!isDisabled && pressOnSpace(handlePress))}
      style={({ pressed }) => [
        styles.toggle,
        !isBare && styles.framed,
        !isBare && isChecked && styles.checked,
        pressed && styles.pressed,
        style,
      ]}
    >
      <Icon
        name={MARKS[role][isChecked ? 'on' : 'off']}
        size={24}
        colour={isChecked && !isDisabled ? Palette.brand : Palette.outline}
      />
      {!isBare && <Text isQuiet={isDisabled}>{label}</Text>}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Space.sm,
    minHeight: Size.touch,
    maxWidth: '100%',
    paddingHorizontal: Space.md,
    paddingVertical: Space.sm,
    borderRadius: Corner.control,
  },
  framed: {
    borderWidth: 1,
    borderColor: Palette.outline,
    backgroundColor: Palette.card,
  },
  checked: { borderColor: Palette.brand, backgroundColor: Palette.brandTint },
  pressed: { backgroundColor: Palette.line },
});

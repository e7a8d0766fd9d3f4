import { Pressable, StyleSheet } from 'react-native';
import { Corner, Palette, Size } from '../../../theme';
import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  label: string;
  colour?: string;
  isDisabled?: boolean;
  onPress(): void;
}

export function IconButton({
  icon,
  label,
  colour = Palette.ink,
  isDisabled,
  onPress,
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        (pressed || isDisabled) && styles.faded,
      ]}
    >
      <Icon name={icon} size={24} colour={colour} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: Size.touch,
    height: Size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Corner.control,
  },
  faded: { opacity: 0.4 },
});

import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  Borders,
  Corner,
  Grounds,
  Palette,
  Size,
  Space,
  type Colour,
} from '../../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const solid = (ground: Colour, pressed: Colour) => ({
  ground,
  pressed,
  border: ground,
  ink: Palette.onDark,
});

const KINDS = {
  primary: solid(Palette.brand, Palette.brandPressed),
  confirm: solid(Palette.confirm, Palette.confirmPressed),
  caution: solid(Palette.caution, Palette.cautionPressed),
  danger: solid(Palette.danger, Palette.dangerPressed),
  outline: {
    ground: Palette.card,
    pressed: Palette.pressed,
    border: Palette.outline,
    ink: Palette.ink,
  },
  plain: {
    ground: Palette.clear,
    pressed: Palette.brandTint,
    border: Palette.clear,
    ink: Palette.brandText,
  },
};
const DISABLED = {
  ground: Palette.line,
  pressed: Palette.line,
  border: Palette.line,
  ink: Palette.quietInk,
};

export type ButtonKind = keyof typeof KINDS;

interface ButtonProps {
  label: string;
  /** A fuller name, where the label alone does not say what it acts on. */
  spokenLabel?: string;
  icon?: IconName;
  kind?: ButtonKind;
  /** The screen's main action, which is taller. */
  isMain?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function Button({
  label,
  spokenLabel,
  icon,
  kind = 'primary',
  isMain,
  isBusy,
  isDisabled,
  style,
  onPress,
}: ButtonProps) {
  const colours = isDisabled ? DISABLED : KINDS[kind];
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={() => !isBusy && onPress()}
      style={({ pressed }) => [
        styles.button,
        isMain && styles.main,
        Grounds[pressed ? colours.pressed : colours.ground],
        Borders[colours.border],
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colours.ink} />
      ) : (
        icon && <Icon name={icon} colour={colours.ink} />
      )}
      <Text
        variant={isMain ? 'strong' : 'label'}
        colour={colours.ink}
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: Space.sm,
    minHeight: Size.touch,
    maxWidth: '100%',
    paddingHorizontal: Space.lg,
    paddingVertical: Space.xs,
    borderRadius: Corner.control,
    borderWidth: 1,
  },
  main: { minHeight: Size.mainAction, paddingHorizontal: Space.xl },
  label: { textAlign: 'center' },
});

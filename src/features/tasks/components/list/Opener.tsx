import { useTransition, type ReactNode } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';

export interface OpenerProps {
  role: 'button';
  'aria-label'?: string;
  style(state: { pressed: boolean }): StyleProp<ViewStyle>;
  onPress(): void | Promise<void>;
  children: ReactNode;
}

/** A Pressable that looks pressed until what it opens is there, however brief the tap was. */
export function Opener({ style, onPress, ...rest }: OpenerProps) {
  const [isOpening, open] = useTransition();
  return (
    <Pressable
      {...rest}
      style={({ pressed }) => style({ pressed: pressed || isOpening })}
      onPress={() => open(onPress)}
    />
  );
}

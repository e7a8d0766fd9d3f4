import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Palette, Size, Space } from '../../../theme';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

export interface ScreenProps extends ScreenHeaderProps {
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of a screen on the stack. Its content does its own scrolling. */
export function Screen({ footer, children, ...header }: ScreenProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so the room kept for that can go under it.
      keyboardVerticalOffset={-bottom}
      role="main"
      style={styles.screen}
    >
      <ScreenHeader {...header} />
      <View style={styles.screen}>{children}</View>
      <View
        style={[Boolean(footer) && styles.footerBar, { paddingBottom: bottom }]}
      >
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  footerBar: {
    backgroundColor: Palette.card,
    borderTopColor: Palette.line,
    borderTopWidth: 1,
  },
  footer: {
    alignSelf: 'center',
    gap: Space.sm,
    width: '100%',
    maxWidth: Size.form,
    paddingHorizontal: Space.lg,
    paddingVertical: Space.md,
  },
});

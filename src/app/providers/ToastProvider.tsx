import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SECOND } from '../../../domain/time';
import { Button, Text } from '../../shared/components';
import { ToastContext, useDevice, type Toast } from '../../shared/hooks';
import { Corner, Palette, Size, Space } from '../../theme';

/** Clears the tab bar and a screen's pinned buttons. */
const LIFT = 92;

interface ToastProviderProps {
  children: ReactNode;
}

export function ToastProvider({ children }: ToastProviderProps) {
  const { clock } = useDevice();
  const { bottom } = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast>();

  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.message);
      return clock.after((toast.action ? 8 : 3) * SECOND, () =>
        setToast(undefined),
      );
    }
  }, [clock, toast]);

  function handleAction() {
    setToast(undefined);
    toast?.action?.onPress();
  }

  return (
    <View style={styles.screens}>
      <ToastContext value={setToast}>{children}</ToastContext>
      <View role="status" style={[styles.stage, { bottom: bottom + LIFT }]}>
        {toast && (
          <View style={styles.toast}>
            <View style={styles.words}>
              <Text variant="label" colour={Palette.onDark}>
                {toast.message}
              </Text>
            </View>
            {toast.action && (
              <Button
                kind="outline"
                label={toast.action.label}
                onPress={handleAction}
              />
            )}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
  stage: {
    position: 'absolute',
    left: Space.lg,
    right: Space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    width: '100%',
    maxWidth: Size.dialog,
    padding: Space.xs,
    borderRadius: Corner.card,
    backgroundColor: Palette.ink,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 150, padding: Space.md },
});

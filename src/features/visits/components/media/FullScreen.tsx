import type { ReactNode } from 'react';
import { Modal, StatusBar, StyleSheet, View } from 'react-native';
import { Palette } from '../../../../theme';

interface FullScreenProps {
  label: string;
  children: ReactNode;
  onClose(): void;
}

/** A dark layer over the whole app. Android's Back button and Escape close it. */
export function FullScreen({ label, children, onClose }: FullScreenProps) {
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      <View style={styles.layer}>{children}</View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, backgroundColor: Palette.viewfinder },
});

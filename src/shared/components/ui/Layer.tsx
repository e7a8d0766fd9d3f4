import type { ReactNode } from 'react';
import { Modal } from 'react-native';

export interface LayerProps {
  label: string;
  children: ReactNode;
  onClose(): void;
}

/** Lies over the whole app, holds the focus, and closes on Android's Back button and on Escape. */
export function Layer({ label, children, onClose }: LayerProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

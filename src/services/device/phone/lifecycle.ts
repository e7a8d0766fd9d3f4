import { AppState, Linking } from 'react-native';
import type { Lifecycle, Unsubscribe } from '../device.types';
import { setBackgroundSync } from './backgroundSync';

export function watchIsInFront(
  listener: (isInFront: boolean) => void,
): Unsubscribe {
  const subscription = AppState.addEventListener('change', state =>
    listener(state === 'active'),
  );
  return () => subscription.remove();
}

export const lifecycle: Lifecycle = {
  onForeground: listener =>
    watchIsInFront(isInFront => isInFront && listener()),
  setBackgroundSync,
  // The app stores replace a release while it is not running.
  onNewRelease: () => () => {},
  openSettings: () => Linking.openSettings(),
};

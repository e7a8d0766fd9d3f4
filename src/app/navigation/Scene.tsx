import { StyleSheet, View, type ViewProps } from 'react-native';
import {
  useIsFocused,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import { LateLanguage } from '../../i18n/language';
import { useDevice } from '../../shared/hooks';

/** A browser only stacks the other screens behind the open one, where the keyboard still reaches them. */
export function Scene({
  role,
  children,
}: Pick<ViewProps, 'role' | 'children'>) {
  const { coveredStyle = styles.covered } = useDevice().views;
  const { key } = useRoute();
  const isFocused = useIsFocused();
  const isOpen = useNavigationState(
    state => state.routes[state.index]?.key === key,
  );
  return (
    <View role={role} style={[styles.scene, !isOpen && coveredStyle]}>
      <LateLanguage isInView={isFocused}>{children}</LateLanguage>
    </View>
  );
}

const styles = StyleSheet.create({
  // The tabs switch `pointerEvents`, which a browser would pass down to every element.
  scene: { flex: 1, pointerEvents: 'auto' },
  covered: { display: 'none' },
});

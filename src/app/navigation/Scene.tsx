import { StyleSheet, View, type ViewProps } from 'react-native';
import { useNavigationState, useRoute } from '@react-navigation/native';
import { useDevice } from '../../shared/hooks';

/** A browser only stacks the other screens behind the open one, where the keyboard still reaches them. */
export function Scene(props: Pick<ViewProps, 'role' | 'children'>) {
  const { coveredStyle = styles.covered } = useDevice().views;
  const { key } = useRoute();
  const isOpen = useNavigationState(
    state => state.routes[state.index]?.key === key,
  );
  return <View {...props} style={[styles.scene, !isOpen && coveredStyle]} />;
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  covered: { display: 'none' },
});

import { useMemo, type ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigationState, useRoute } from '@react-navigation/native';

interface TabSceneProps {
  screen: ComponentType;
}

/** A browser only stacks the other tabs behind the open one, where the keyboard still reaches them. */
export function TabScene({ screen: Screen }: TabSceneProps) {
  const { key } = useRoute();
  const isOpen = useNavigationState(
    state => state.routes[state.index]?.key === key,
  );
  const content = useMemo(() => <Screen />, [Screen]);
  return (
    <View role="main" style={isOpen ? styles.open : styles.closed}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  open: { flex: 1 },
  closed: { display: 'none' },
});

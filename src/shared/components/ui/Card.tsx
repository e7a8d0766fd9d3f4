import { StyleSheet, View, type ViewProps } from 'react-native';
import { Space, Surfaces } from '../../../theme';

export function Card({ style, ...rest }: ViewProps) {
  return <View style={[styles.card, style]} {...rest} />;
}

const styles = StyleSheet.create({
  card: { ...Surfaces.card, padding: Space.lg, gap: Space.md },
});

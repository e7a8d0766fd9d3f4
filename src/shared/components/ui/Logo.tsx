import { StyleSheet, View } from 'react-native';
import { Palette } from '../../../theme';

interface LogoProps {
  size?: number;
}

/** A doorway: two posts under their lintel. */
export function Logo({ size = 44 }: LogoProps) {
  return (
    <View
      aria-hidden
      style={[
        styles.ground,
        { width: size, height: size, borderRadius: size * 0.22 },
      ]}
    >
      <View style={styles.beam} />
      <View style={[styles.post, styles.left]} />
      <View style={[styles.post, styles.right]} />
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { backgroundColor: Palette.brand },
  beam: {
    position: 'absolute',
    top: '22%',
    left: '18%',
    width: '64%',
    height: '14%',
    backgroundColor: Palette.onDark,
  },
  post: {
    position: 'absolute',
    top: '41%',
    width: '13%',
    height: '37%',
    backgroundColor: Palette.onDark,
  },
  left: { left: '26%' },
  right: { right: '26%' },
});

import { StatusBar, StyleSheet, View } from 'react-native';
import { Layer, type LayerProps } from '../../../../shared/components';
import { Palette } from '../../../../theme';

/** The dark ground of the camera and of a photo at full size. */
export function FullScreen({ children, ...layer }: LayerProps) {
  return (
    <Layer {...layer}>
      <StatusBar barStyle="light-content" />
      <View style={styles.layer}>{children}</View>
    </Layer>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, backgroundColor: Palette.viewfinder },
});

import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../i18n/language';
import { Corner, Palette, Space, Surfaces } from '../../../theme';

const FADES = [1, 0.8, 0.6, 0.4];

export function SkeletonRows() {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.list}
    >
      {FADES.map(opacity => (
        <View key={opacity} style={[styles.row, { opacity }]}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={styles.line} />
            <View style={[styles.line, styles.short]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: Space.sm },
  row: {
    ...Surfaces.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Space.md,
    padding: Space.md,
  },
  tile: {
    width: 44,
    height: 44,
    borderRadius: Corner.card,
    backgroundColor: Palette.line,
  },
  lines: { flex: 1, gap: Space.sm },
  line: {
    width: '70%',
    height: 12,
    borderRadius: Corner.round,
    backgroundColor: Palette.line,
  },
  short: { width: '40%' },
});

import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../../i18n/language';
import { Text } from '../../../../shared/components';
import { Space } from '../../../../theme';
import { useMediaName } from '../../hooks/useMediaName';
import type { ShownMedia } from '../../hooks/useMediaUri';
import { MediaThumbnail } from './MediaThumbnail';

interface MediaGridProps {
  items: ShownMedia[];
}

export function MediaGrid({ items }: MediaGridProps) {
  const { t } = useTranslation();
  const nameOf = useMediaName();
  if (items.length === 0) {
    return <Text isQuiet>{t('visits.content.empty')}</Text>;
  }
  return (
    <View style={styles.grid}>
      {items.map((item, index) => (
        <View key={item.id} style={styles.cell}>
          <MediaThumbnail
            item={item}
            name={nameOf(item, index + 1)}
            style={styles.thumbnail}
          />
          {item.name ? (
            <Text variant="label" numberOfLines={2}>
              {item.name}
            </Text>
          ) : null}
          {item.caption ? <Text variant="detail">{item.caption}</Text> : null}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -Space.xs },
  cell: { width: '50%', maxWidth: 200, gap: 2, padding: Space.xs },
  thumbnail: { aspectRatio: 1 },
});

import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Image } from 'expo-image';
import { useTranslation } from '../../../../i18n/language';
import { IconButton, Text } from '../../../../shared/components';
import { Palette, Space } from '../../../../theme';
import { FullScreen } from './FullScreen';

interface PhotoViewerProps {
  uri: string;
  title: string;
  onClose(): void;
}

export function PhotoViewer({ uri, title, onClose }: PhotoViewerProps) {
  const { t } = useTranslation();
  const { top, left, bottom } = useSafeAreaInsets();
  return (
    <FullScreen label={title} onClose={onClose}>
      <View style={[styles.bar, { marginTop: top, marginLeft: left }]}>
        <IconButton
          icon="close"
          label={t('common.close')}
          colour={Palette.onDark}
          onPress={onClose}
        />
        <Text variant="strong" colour={Palette.onDark} numberOfLines={2}>
          {title}
        </Text>
      </View>
      <Image
        source={uri}
        accessibilityLabel={title}
        cachePolicy="memory"
        contentFit="contain"
        style={[styles.photo, { marginBottom: bottom }]}
      />
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Space.xs,
    padding: Space.xs,
  },
  photo: { flex: 1 },
});

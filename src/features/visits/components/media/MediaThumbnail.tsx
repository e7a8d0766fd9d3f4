import { useState } from 'react';
import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Image } from 'expo-image';
import { isImage } from '../../../../../domain/media';
import { useTranslation } from '../../../../i18n/language';
import { Icon, Text, type IconName } from '../../../../shared/components';
import { useAccount, useAction, useErrorToast } from '../../../../shared/hooks';
import { Corner, Palette, Space, Surfaces } from '../../../../theme';
import { useMediaUri, type ShownMedia } from '../../hooks/useMediaUri';
import { PhotoViewer } from './PhotoViewer';

const ICONS = {
  ready: 'file-document-outline',
  awaited: 'cloud-clock-outline',
  failed: 'reload-alert',
} as const satisfies Record<string, IconName>;

interface MediaThumbnailProps {
  item: ShownMedia;
  name: string;
  style: StyleProp<ViewStyle>;
}

/** An image opens full size. A PDF, or an image that cannot be drawn here, goes to the system. */
export function MediaThumbnail({ item, name, style }: MediaThumbnailProps) {
  const { t, format } = useTranslation();
  const { media } = useAccount();
  const [isDrawable, setIsDrawable] = useState(isImage(item));
  const [isViewing, setIsViewing] = useState(false);
  const { state, uri, retry } = useMediaUri(item);
  const picture = isDrawable ? uri : undefined;
  const open = useAction(() => media.open(item));
  useErrorToast(open.error);
  const trouble =
    (state === 'awaited' || state === 'failed') && t(`visits.media.${state}`);
  const show = picture ? () => setIsViewing(true) : open.run;

  let face = <ActivityIndicator aria-hidden color={Palette.quietInk} />;
  if (picture) {
    face = (
      <Image
        source={picture}
        accessibilityLabel={name}
        cachePolicy="memory"
        contentFit={item.kind === 'signature' ? 'contain' : 'cover'}
        style={StyleSheet.absoluteFill}
        onError={() => setIsDrawable(false)}
      />
    );
  } else if (state !== 'loading' && !open.isBusy) {
    face = (
      <>
        <Icon name={ICONS[state]} size={28} />
        <Text variant="caption" isQuiet style={styles.words}>
          {trouble || format.fileSize(item.bytes)}
        </Text>
      </>
    );
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={
          trouble ? `${name}: ${trouble}` : t('visits.media.open', { name })
        }
        disabled={state === 'awaited' || state === 'loading'}
        onPress={() => (state === 'failed' ? retry() : show())}
        style={({ pressed }) => [styles.tile, pressed && styles.pressed, style]}
      >
        {face}
      </Pressable>
      {isViewing && picture ? (
        <PhotoViewer
          uri={picture}
          title={item.caption || name}
          onClose={() => setIsViewing(false)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...Surfaces.card,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    padding: Space.xs,
    backgroundColor: Palette.pressed,
    borderRadius: Corner.control,
  },
  pressed: { opacity: 0.6 },
  words: { textAlign: 'center' },
});

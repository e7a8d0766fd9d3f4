import { StyleSheet } from 'react-native';
import { useTranslation } from '../../../../i18n/language';
import { Palette, Size } from '../../../../theme';
import type { ShownMedia } from '../../hooks/useMediaUri';
import { MediaThumbnail } from './MediaThumbnail';

interface SignaturePictureProps {
  drawing: ShownMedia;
}

export function SignaturePicture({ drawing }: SignaturePictureProps) {
  const { t } = useTranslation();
  return (
    <MediaThumbnail
      key={drawing.id}
      item={drawing}
      name={t('terms.mediaKind.signature')}
      style={styles.picture}
    />
  );
}

const styles = StyleSheet.create({
  picture: {
    height: Size.signaturePad,
    maxWidth: Size.dialog,
    backgroundColor: Palette.card,
  },
});

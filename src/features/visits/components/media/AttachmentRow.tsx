import { StyleSheet, View } from 'react-native';
import type { Attachment } from '../../../../../domain/draft';
import { LIMITS } from '../../../../../domain/limits';
import { useTranslation } from '../../../../i18n/language';
import { IconButton, TextField } from '../../../../shared/components';
import { useConfirm } from '../../../../shared/hooks';
import { Palette, Space } from '../../../../theme';
import { useEditDraft } from '../../hooks/useDraft';
import { useMediaName } from '../../hooks/useMediaName';
import { MediaThumbnail } from './MediaThumbnail';

/** Keeps both ends of a long file name, since the end often tells files apart. */
function abridged(name: string): string {
  return name.length > 28 ? `${name.slice(0, 16)}…${name.slice(-10)}` : name;
}

interface AttachmentRowProps {
  item: Attachment;
  number: number;
}

export function AttachmentRow({ item, number }: AttachmentRowProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const edit = useEditDraft();
  const name = useMediaName()(item, number);

  function handleCaptionChange(caption: string) {
    edit(({ attachments }) => ({
      attachments: attachments.map(other =>
        other.id === item.id ? { ...other, caption } : other,
      ),
    }));
  }

  async function handleRemove() {
    const isConfirmed = await confirm({
      title: t('visits.media.removal.title', { name }),
      message: t('visits.media.removal.message'),
      confirmLabel: t('common.remove'),
      kind: 'danger',
    });
    if (isConfirmed) {
      edit(({ attachments }) => ({
        attachments: attachments.filter(({ id }) => id !== item.id),
      }));
    }
  }

  return (
    <View style={styles.row}>
      <MediaThumbnail item={item} name={name} style={styles.thumbnail} />
      <View style={styles.caption}>
        <TextField
          label={abridged(name)}
          aria-label={t('visits.media.captionOf', { name })}
          placeholder={t('visits.media.caption')}
          value={item.caption ?? ''}
          autoComplete="off"
          maxLength={LIMITS.nameLength}
          onChangeText={handleCaptionChange}
        />
      </View>
      <IconButton
        icon="close"
        label={t('visits.media.remove', { name })}
        colour={Palette.quietInk}
        onPress={handleRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', marginRight: -Space.md },
  thumbnail: { width: 74, height: 74, marginRight: Space.md },
  caption: { flex: 1 },
});

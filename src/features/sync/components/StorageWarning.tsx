import { View, type ViewProps } from 'react-native';
import { LOW_STORAGE_BYTES } from '../../../../domain/limits';
import { useTranslation } from '../../../i18n/language';
import { Banner } from '../../../shared/components';
import { useFreeStorage } from '../hooks/useFreeStorage';

export function StorageWarning({ style }: Pick<ViewProps, 'style'>) {
  const { t, format } = useTranslation();
  const freeBytes = useFreeStorage();
  if (freeBytes === undefined || freeBytes >= LOW_STORAGE_BYTES) {
    return null;
  }
  return (
    <View style={style}>
      <Banner
        tone="warning"
        title={t('sync.storage.title')}
        message={t('sync.storage.message', {
          size: format.fileSize(freeBytes),
        })}
      />
    </View>
  );
}

import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import { LOW_STORAGE_BYTES } from '../../../../domain/limits';
import { Banner } from '../../../shared/components';
import { useFormat } from '../../../shared/hooks';
import { useFreeStorage } from '../hooks/useFreeStorage';

export function StorageWarning({ style }: Pick<ViewProps, 'style'>) {
  const { t } = useTranslation();
  const format = useFormat();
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

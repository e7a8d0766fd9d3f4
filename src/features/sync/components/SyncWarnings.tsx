import { View, type ViewProps } from 'react-native';
import { useSelector } from 'react-redux';
import { useNavigation } from '@react-navigation/native';
import { isClockWrong } from '../../../../domain/time';
import { useTranslation } from '../../../i18n/language';
import { Banner, Button } from '../../../shared/components';
import { useAccount, useAction } from '../../../shared/hooks';
import { selectSyncStatus } from '../sync.slice';
import { StorageWarning } from './StorageWarning';

/** What keeps work from reaching the office, each with the step that mends it. */
export function SyncWarnings({ style }: Pick<ViewProps, 'style'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { uploads } = useAccount();
  const { phase, failedFiles, clockOffsetMs, error } =
    useSelector(selectSyncStatus);
  const retryAll = useAction(() => uploads.retry());

  return (
    <>
      {phase === 'paused' && (
        <View style={style}>
          <Banner
            tone="warning"
            title={t('sync.paused.title')}
            message={t('sync.paused.message')}
          >
            <Button
              kind="outline"
              label={t('sync.paused.action')}
              onPress={() => navigation.navigate('SignInAgain')}
            />
          </Banner>
        </View>
      )}
      {failedFiles > 0 && (
        <View style={style}>
          <Banner
            tone="danger"
            message={
              retryAll.error ?? t('sync.failedFiles', { count: failedFiles })
            }
          >
            <Button
              kind="outline"
              label={t('sync.retryAll')}
              isBusy={retryAll.isBusy}
              onPress={retryAll.run}
            />
          </Banner>
        </View>
      )}
      {error === 'disk_full' && (
        <View style={style}>
          <Banner tone="danger" message={t('errors.disk_full')} />
        </View>
      )}
      {isClockWrong(clockOffsetMs) && (
        <View style={style}>
          <Banner
            tone="warning"
            title={t('sync.clock.title')}
            message={t('sync.clock.message')}
          />
        </View>
      )}
      <StorageWarning style={style} />
    </>
  );
}

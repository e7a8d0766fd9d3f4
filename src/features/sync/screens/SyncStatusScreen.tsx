import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useTranslation } from '../../../i18n/language';
import {
  BACKLOG_PAGE,
  listBacklog,
} from '../../../services/database/queries/backlog.queries';
import {
  ActionBar,
  Banner,
  Button,
  Card,
  EmptyState,
  Fact,
  Loaded,
  ScrollScreen,
  Section,
} from '../../../shared/components';
import { useAccount, useAction, useLiveQuery } from '../../../shared/hooks';
import { FileItem } from '../components/FileItem';
import { OperationItem } from '../components/OperationItem';
import { SyncWarnings } from '../components/SyncWarnings';
import { useSyncSummary } from '../hooks/useSyncSummary';
import { selectSyncStatus } from '../sync.slice';

export function SyncStatusScreen() {
  const { t, format } = useTranslation();
  const { sync, outbox } = useAccount();
  const status = useSelector(selectSyncStatus);
  const { phase, lastSyncAt, error, upload } = status;
  const summary = useSyncSummary(status);
  const [limit, setLimit] = useState(BACKLOG_PAGE);
  const backlog = useLiveQuery(listBacklog, limit);
  const retryAll = useAction(() => outbox.retry());
  const hasOwnWarning = phase === 'paused' || error === 'disk_full';

  return (
    <ScrollScreen
      title={t('sync.title')}
      subtitle={[summary.pending, summary.failed].filter(Boolean).join(' · ')}
      footer={
        <ActionBar>
          <Button
            isMain
            icon="sync"
            label={t('sync.syncNow')}
            isBusy={phase === 'syncing'}
            onPress={() => sync.run()}
          />
        </ActionBar>
      }
    >
      <SyncWarnings />
      <Card>
        <Fact label={t('sync.lastSync')}>
          {lastSyncAt === undefined
            ? t('sync.never.idle')
            : format.moment(lastSyncAt)}
        </Fact>
        {phase === 'offline' ? (
          <Banner tone="info" message={t('sync.announce.offline')} />
        ) : (
          error &&
          !hasOwnWarning && (
            <Banner tone="warning" message={t(`errors.${error}`)} />
          )
        )}
      </Card>
      <Loaded query={backlog}>
        {({ failed, pending, files }) => {
          const longest = Math.max(failed.length, pending.length, files.length);
          return (
            <>
              {longest === 0 && (
                <EmptyState
                  icon="cloud-check-outline"
                  title={t('sync.allSent.title')}
                  hint={t('sync.allSent.hint')}
                />
              )}
              {failed.length > 0 && (
                <Section
                  title={t('sync.failedSection')}
                  aside={
                    failed.length > 1 && (
                      <Button
                        kind="plain"
                        label={t('sync.retryAll')}
                        onPress={retryAll.run}
                      />
                    )
                  }
                >
                  <Banner tone="danger" message={retryAll.error} />
                  {failed.map(operation => (
                    <OperationItem
                      key={operation.id}
                      operation={operation}
                      isFailed
                    />
                  ))}
                </Section>
              )}
              {pending.length > 0 && (
                <Section title={t('sync.pendingSection')}>
                  {pending.map(operation => (
                    <OperationItem key={operation.id} operation={operation} />
                  ))}
                </Section>
              )}
              {files.length > 0 && (
                <Section title={t('sync.uploadsSection')}>
                  {files.map(file => (
                    <FileItem
                      key={file.mediaId}
                      file={file}
                      progress={
                        upload?.mediaId === file.mediaId
                          ? upload.fraction
                          : undefined
                      }
                    />
                  ))}
                </Section>
              )}
              {longest === limit && (
                <Button
                  kind="plain"
                  label={t('common.showMore')}
                  onPress={() => setLimit(limit * 2)}
                />
              )}
            </>
          );
        }}
      </Loaded>
    </ScrollScreen>
  );
}

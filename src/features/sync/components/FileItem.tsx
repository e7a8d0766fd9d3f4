import { useTranslation } from '../../../i18n/language';
import type { WaitingFile } from '../../../services/database/queries/backlog.queries';
import {
  Button,
  Chip,
  ProgressBar,
  Row,
  Text,
} from '../../../shared/components';
import { useAccount, useAction } from '../../../shared/hooks';
import { BacklogItem } from './BacklogItem';

const ICONS = {
  photo: 'camera-outline',
  file: 'file-outline',
  signature: 'draw',
} as const;
const TONES = {
  Pending: 'neutral',
  Uploading: 'info',
  Failed: 'danger',
} as const;

interface FileItemProps {
  file: WaitingFile;
  /** Set while this is the file on its way up. */
  progress: number | undefined;
}

export function FileItem({ file, progress }: FileItemProps) {
  const { t, format } = useTranslation();
  const { uploads } = useAccount();
  const retry = useAction(() => uploads.retry(file.mediaId));
  const state = progress === undefined ? file.state : 'Uploading';
  const isWaiting = state !== 'Uploading';
  const lastError =
    isWaiting && file.errorCode ? t(`errors.${file.errorCode}`) : undefined;
  const item = t('sync.file', {
    kind: t(`terms.mediaKind.${file.kind}`),
    subject: file.subject ?? t('sync.unknownSubject'),
  });

  return (
    <BacklogItem
      icon={ICONS[file.kind]}
      title={item}
      error={retry.error ?? lastError}
    >
      <Row>
        <Chip label={t(`sync.uploadState.${state}`)} tone={TONES[state]} />
        <Text variant="detail" isQuiet>
          {format.fileSize(file.bytes)}
        </Text>
        {isWaiting && file.nextTryAt ? (
          <Text variant="detail" isQuiet>
            {t('sync.nextTry', { time: format.time(file.nextTryAt) })}
          </Text>
        ) : null}
      </Row>
      {progress !== undefined && (
        <ProgressBar label={item} fraction={progress} />
      )}
      {state === 'Failed' && (
        <Row>
          <Button
            label={t('common.retry')}
            spokenLabel={t('sync.retryItem', { item })}
            onPress={retry.run}
          />
        </Row>
      )}
    </BacklogItem>
  );
}

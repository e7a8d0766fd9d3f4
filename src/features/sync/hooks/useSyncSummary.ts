import { useTranslation } from '../../../i18n/language';
import type { SyncStatus } from '../../../services/services.types';
import type { IconName } from '../../../shared/components';
import { useToday } from '../../../shared/hooks';
import { toCalendarDate } from '../../../shared/utils/date.utils';

const ICONS: Record<Exclude<SyncStatus['phase'], 'idle'>, IconName> = {
  syncing: 'cloud-sync-outline',
  offline: 'cloud-off-outline',
  paused: 'pause-circle-outline',
};

/** The tick is only for when the office has everything. */
function idleIcon(pending: number, hasTrouble: boolean): IconName {
  if (hasTrouble) {
    return 'cloud-alert-outline';
  }
  return pending > 0 ? 'cloud-upload-outline' : 'cloud-check-outline';
}

/** The state of sync in the few words that the badge shows. */
export function useSyncSummary(status: SyncStatus) {
  const { t, format } = useTranslation();
  const today = useToday();
  const { phase, lastSyncAt } = status;
  const pending = status.pendingOperations + status.pendingFiles;
  const failed = status.failedOperations + status.failedFiles;

  const describeMoment = (moment: number) =>
    toCalendarDate(moment) === today
      ? format.time(moment)
      : format.day(toCalendarDate(moment));
  const hasTrouble = failed > 0 || status.error !== undefined;

  return {
    icon: phase === 'idle' ? idleIcon(pending, hasTrouble) : ICONS[phase],
    pending: t('sync.pending', { count: pending }),
    failed: failed > 0 ? t('sync.failed', { count: failed }) : undefined,
    state:
      lastSyncAt === undefined
        ? t(`sync.never.${phase}`)
        : t(`sync.since.${phase}`, { when: describeMoment(lastSyncAt) }),
  };
}

import type { TFunction } from 'i18next';
import { doorLine } from '../../../domain/address';
import type { TaskNews } from '../../../domain/protocol';
import type { Reader } from '../../services/database/database.service';
import { findRecord } from '../../services/database/queries/record.queries';
import type { Notice } from '../../services/device/device.types';

const KINDS = {
  'task.assigned': 'assigned',
  'task.updated': 'updated',
  'task.cancelled': 'cancelled',
} as const;

/** One notice for a burst of news. It names no customer, since a locked screen shows it. */
export async function noticeFor(
  news: TaskNews[],
  reader: Reader,
  t: TFunction,
): Promise<Notice> {
  const latest = new Map(news.map(({ taskId, type }) => [taskId, KINDS[type]]));
  const [kind = 'updated', otherKind] = new Set(latest.values());
  const [taskId] = latest.keys();
  const task =
    latest.size === 1 ? await findRecord(reader, 'tasks', taskId) : undefined;
  const address = await findRecord(reader, 'addresses', task?.addressId);
  return {
    title: t(`sync.notice.${otherKind ? 'updated' : kind}`, {
      count: latest.size,
    }),
    body: address ? doorLine(address) : t('sync.notice.open'),
    taskId: task?.id,
  };
}

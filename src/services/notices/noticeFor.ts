import { doorLine } from '../../../domain/address';
import type { TaskNews } from '../../../domain/protocol';
import { chooseLocale, createI18n, LANGUAGE_SETTING } from '../../i18n';
import type { Reader } from '../database/database.service';
import { findRecord } from '../database/queries/record.queries';
import type { Device, Notice } from '../device/device.types';

const KINDS = {
  'task.assigned': 'assigned',
  'task.updated': 'updated',
  'task.cancelled': 'cancelled',
} as const;

/** One notice for a burst of news. It names no customer, since a locked screen shows it. */
export async function noticeFor(
  news: TaskNews[],
  reader: Reader,
  { languages, settings }: Device,
): Promise<Notice> {
  const { t } = createI18n(
    chooseLocale(languages, await settings.getItem(LANGUAGE_SETTING)),
  );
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

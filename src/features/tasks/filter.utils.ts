import * as z from 'zod';
import { doorSearchText, searchWords } from '../../../domain/search';
import { TASK_STATUSES } from '../../../domain/task';
import type { CalendarDate } from '../../../domain/time';
import type { OwnTask } from '../../services/database/queries/ownTask.queries';
import { groupOf } from './walk.utils';

export const listViewSchema = z.object({
  status: z.enum(TASK_STATUSES).optional(),
  campaignId: z.string().optional(),
  isBySide: z.boolean().optional(),
});

/** How an agent likes their list: its filters and its order. */
export type ListView = z.output<typeof listViewSchema>;

const searchTexts = new WeakMap<OwnTask, string>();

function searchTextOf(task: OwnTask): string {
  const text = searchTexts.get(task) ?? doorSearchText(task);
  searchTexts.set(task, text);
  return text;
}

/** Tasks that are over and done with show only to someone who asks for them. */
export function filterTasks(
  tasks: readonly OwnTask[],
  { status, campaignId, search }: ListView & { search: string },
  today: CalendarDate,
): OwnTask[] {
  const words = searchWords(search);
  const showsEarlier = status !== undefined || words.length > 0;
  return tasks.filter(
    task =>
      (!status || task.status === status) &&
      (!campaignId || task.campaignId === campaignId) &&
      (showsEarlier || groupOf(task, today) !== 'Earlier') &&
      words.every(word => searchTextOf(task).includes(word)),
  );
}

import type { Intent } from '../../../../domain/operations';
import type { Task } from '../../../../domain/task';
import type { Reader } from '../database.service';
import { allOf, countOf, forIds, type Clause, type Picked } from '../sql.utils';
import {
  HAS_NOT_ENDED,
  IS_AT_BARRED_DOOR,
  listAllWork,
  TASK_STATE_SQL,
  workMatching,
  type WorkFilter,
} from './workList.queries';

export type BulkChange =
  | 'cancel'
  | 'sendAgain'
  | Partial<Pick<Task, 'assigneeId' | 'dueDate' | 'priority'>>;

export interface WorkSelection {
  filter: WorkFilter;
  picked: Picked;
}

const { Open } = TASK_STATE_SQL;

/** Leaves out a task that would refuse the change or already has it, so that the rest go through. */
function takes(change: BulkChange): Clause {
  if (change === 'cancel') {
    return [HAS_NOT_ENDED];
  }
  if (change === 'sendAgain') {
    return [`${Open} AND attemptCount > 0 AND NOT ${IS_AT_BARRED_DOOR}`];
  }
  return allOf(
    ['assigneeId' in change ? Open : HAS_NOT_ENDED],
    ...Object.entries(change).map(([field, value]): Clause => [
      `${field} IS NOT ?`,
      [value ?? null],
    ]),
  );
}

/** The ticked or unticked tasks that still match. The search has found them already. */
async function findExceptions(
  reader: Reader,
  { filter, picked }: WorkSelection,
  condition?: Clause,
) {
  const { from, values } = workMatching({ ...filter, search: '' }, condition);
  const parts = await Promise.all(
    forIds(
      `SELECT tasks.id FROM ${from} AND tasks.id`,
      picked.exceptions,
      values,
    ).map(statement => reader.all<Pick<Task, 'id'>>(...statement)),
  );
  return parts.flat();
}

/** How many tasks are selected or, given a change, how many of them would take it. */
export async function countSelected(
  reader: Reader,
  selection: WorkSelection,
  change?: BulkChange,
): Promise<number> {
  const condition = change && takes(change);
  const { length } = await findExceptions(reader, selection, condition);
  const { from, values } = workMatching(selection.filter, condition);
  return selection.picked.isAll
    ? (await countOf(reader, from, values)) - length
    : length;
}

export async function planBulkChange(
  reader: Reader,
  selection: WorkSelection,
  change: BulkChange,
): Promise<Intent[]> {
  const { filter, picked } = selection;
  const tasks = picked.isAll
    ? (await listAllWork(reader, filter, takes(change))).filter(
        ({ id }) => !picked.exceptions.includes(id),
      )
    : await findExceptions(reader, selection, takes(change));
  return tasks.map(({ id }) =>
    typeof change === 'string'
      ? { entity: 'task', action: change, payload: { id } }
      : { entity: 'task', action: 'save', payload: { id, ...change } },
  );
}

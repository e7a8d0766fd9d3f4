import type { CalendarDate } from '../../../../domain/time';
import type { User } from '../../../../domain/user';
import type { Reader } from '../database.service';
import { findByField, findRecords } from './record.queries';
import { TASK_STATE_SQL } from './workList.queries';

interface Workload {
  open: number;
  overdue: number;
}

export interface Colleague extends User, Workload {}

export async function listColleagues(
  reader: Reader,
  today: CalendarDate,
): Promise<Colleague[]> {
  const [users, workloads] = await Promise.all([
    findRecords(reader, 'users', ['1 ORDER BY displayName COLLATE NOCASE']),
    reader.all<Workload & { id: string }>(
      `SELECT assigneeId AS id, count(*) AS open, sum(dueDate < ?) AS overdue
      FROM tasks WHERE ${TASK_STATE_SQL.Open} GROUP BY assigneeId`,
      [today],
    ),
  ]);
  const workloadOf = new Map(workloads.map(row => [row.id, row]));
  return users.map(user => ({
    ...user,
    open: 0,
    overdue: 0,
    ...workloadOf.get(user.id),
  }));
}

/** The names behind the audit trail's ids. */
export async function findNames(
  reader: Reader,
  ids: string[],
): Promise<Map<string, string>> {
  const users = await findByField(reader, 'users', 'id', ids);
  return new Map(users.map(({ id, displayName }) => [id, displayName]));
}

import type { CalendarDate } from '../../../../domain/time';
import type { User } from '../../../../domain/user';
import type { Reader } from '../database.service';
import { findRecords } from './record.queries';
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

import type { Instant } from '../../../../domain/time';
import type { LateReason } from '../../../../domain/visit';
import type { Statement } from '../../device/sql.types';
import type { Reader } from '../database.service';
import { insertRows } from '../sql.utils';

const AT_A_TIME = 3;

/** The address is null once it has left the device with its task. */
export interface LateVisit {
  id: string;
  late: LateReason;
  submittedAt: Instant;
  street: string | null;
  number: string | null;
  unit: string | null;
}

export function listUntoldLateVisits(
  reader: Reader,
  agentId: string,
): Promise<LateVisit[]> {
  return reader.all(
    `SELECT v.id, v.late, v.submittedAt, a.street, a.number, a.unit
     FROM visits v
     LEFT JOIN addresses a ON a.id = v.addressId
     LEFT JOIN toldLate told ON told.visitId = v.id
     WHERE v.agentId = ? AND v.late IS NOT NULL AND told.visitId IS NULL
     ORDER BY v.submittedAt LIMIT ${AT_A_TIME}`,
    [agentId],
  );
}

export function markLateVisitsTold(visits: readonly LateVisit[]): Statement[] {
  return insertRows(
    'INSERT OR IGNORE INTO toldLate',
    ['visitId'],
    visits.map(({ id }) => [id]),
  );
}

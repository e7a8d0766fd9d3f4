import type { Statement } from '../../device/sql.types';
import type { Reader } from '../database.service';

type Flag = 0 | 1;

/** The one row that says where this database stands with the server. */
export interface SyncState {
  /** Names the cursor, which is kept outside the database. Without one, a pull starts afresh. */
  databaseId: string | null;
  mark: string | null;
  /** When the server last accepted the session, by the device's clock. */
  acceptedAt: number | null;
  lastSyncAt: number | null;
  /** When a recent restore was noticed, by the server's clock. 0 until a pull has told the time. */
  restoredAt: number | null;
  clockOffsetMs: number;
  isMidPull: Flag;
  /** The record tables still show an operation that was refused, or lack one that was requeued. */
  isViewStale: Flag;
}

export async function readSyncState(reader: Reader) {
  const [state] = await reader.all<SyncState & { hasPending: Flag }>(
    `SELECT *, EXISTS (SELECT 1 FROM outbox WHERE state = 'pending') AS hasPending FROM syncState`,
  );
  if (!state) {
    throw new Error('The database has no sync state.');
  }
  return state;
}

export function updateSyncState(fields: Partial<SyncState>): Statement {
  const columns = Object.keys(fields).map(column => `${column} = ?`);
  return [`UPDATE syncState SET ${columns.join()}`, Object.values(fields)];
}

/** Names one run of the server. Only the marks of one epoch are sure to share their history. */
function epochOf(mark: string | null): string {
  return mark?.split('.')[0] ?? '';
}

/**
 * The server vouches only for the mark that it was sent. An answer is in doubt if another has
 * meanwhile brought a mark of a different epoch, since a restore may lie between the two.
 */
export async function isInDoubt(
  reader: Reader,
  sentMark: string | null,
  answeredMark: string,
): Promise<boolean> {
  const [state] = await reader.all<Pick<SyncState, 'mark'>>(
    'SELECT mark FROM syncState',
  );
  const mark = state?.mark ?? null;
  return mark !== sentMark && epochOf(mark) !== epochOf(answeredMark);
}

/** Answers can overtake one another, so within an epoch the mark with the highest number stays. */
export function noteMark(mark: string): Statement {
  const number = Number(mark.split('.').at(-1));
  return [
    'UPDATE syncState SET mark = ?, markNumber = ? WHERE markNumber <= ? OR instr(mark, ?) <> 1',
    [mark, number, number, epochOf(mark)],
  ];
}

/** Dates a restore that has just been noticed, and forgets one from before `cutOff`. */
export function ageRestore(serverTime: number, cutOff: number): Statement {
  return [
    'UPDATE syncState SET restoredAt = CASE restoredAt WHEN 0 THEN ? END WHERE restoredAt < ?',
    [serverTime, cutOff],
  ];
}

export const FORGET_SERVER: Statement = [
  'UPDATE syncState SET databaseId = NULL, mark = NULL, markNumber = 0',
];

/** Deleted rows stay readable in the journal until it is emptied. */
export async function emptyJournal(reader: Reader): Promise<void> {
  await reader.all('PRAGMA wal_checkpoint(TRUNCATE)');
}

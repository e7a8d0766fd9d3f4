import type { Collection } from '../../../../domain/records';
import type { Statement } from '../../device/sql.types';
import type { Reader } from '../database.service';
import { COLLECTIONS } from '../recordTables';
import { insertRows } from '../sql.utils';

const DRAFTED = 'SELECT taskId FROM drafts';
const IN_HAND = `${DRAFTED} UNION ALL
  SELECT targetId FROM outbox WHERE state IN ('pending', 'failed', 'sent')`;

/** By collection, a query for the ids that work on these tasks and follow-ups cannot do without. */
function needsOf(targets: string): Partial<Record<Collection, string>> {
  const named = (field: string) =>
    ['tasks', 'followUps']
      .map(
        table =>
          `SELECT ${field} FROM ${table} WHERE id IN (${targets}) AND ${field} IS NOT NULL`,
      )
      .join(' UNION ALL ');
  return {
    tasks: targets,
    followUps: targets,
    // Where a restored server has the task but not its visit, the unsent submit makes that anew.
    visits: `SELECT id FROM visits
      WHERE addressId IN (${named('addressId')}) AND taskId IN (${targets})
        AND (review = 'Returned' OR taskId IN (SELECT id FROM removals WHERE collection = 'tasks'))`,
    addresses: named('addressId'),
    customers: named('customerId'),
    campaigns: named('campaignId'),
    templates: `SELECT id FROM templates WHERE campaignId IN (${named('campaignId')})`,
  };
}

function unless(needed: string | undefined): string {
  return needed ? `id NOT IN (${needed})` : '1';
}

const NEEDED = needsOf(IN_HAND);

function sweepable(collection: Collection): string {
  return `removals WHERE collection = '${collection}' AND ${unless(NEEDED[collection])}`;
}

export function noteRemovals(
  collection: Collection,
  ids: readonly string[],
): Statement[] {
  return insertRows(
    'INSERT OR IGNORE INTO removals',
    ['collection', 'id'],
    ids.map(id => [collection, id]),
  );
}

/**
 * Carries out the removals that nothing holds up. SQL decides which, inside the transaction, so a
 * draft saved a moment before keeps its task.
 */
export const SWEEP_REMOVALS = COLLECTIONS.flatMap((collection): Statement[] => {
  const isSwept = `id IN (SELECT id FROM ${sweepable(collection)})`;
  return [
    [`DELETE FROM shadows WHERE collection = '${collection}' AND ${isSwept}`],
    [`DELETE FROM ${collection} WHERE ${isSwept}`],
    [`DELETE FROM ${sweepable(collection)}`],
  ];
});

const SWEEPABLE = COLLECTIONS.map(
  collection => `SELECT 1 FROM ${sweepable(collection)}`,
).join(' UNION ALL ');

/** Nearly every write asks this, and mostly nothing waits, so the cheap question comes first. */
export async function canSweep(reader: Reader): Promise<boolean> {
  const finds = async (sql: string) =>
    (await reader.all(`${sql} LIMIT 1`)).length > 0;
  return (await finds('SELECT 1 FROM removals')) && finds(SWEEPABLE);
}

/** Lists every row that came from the server, for a pull from the start to confirm. */
export const DOUBT_ALL_RECORDS: Statement[] = [
  ...COLLECTIONS.map((collection): Statement => [
    `INSERT OR IGNORE INTO unconfirmed SELECT '${collection}', id FROM ${collection}
     WHERE id NOT IN (SELECT id FROM shadows WHERE collection = '${collection}')`,
  ]),
  [
    `INSERT OR IGNORE INTO unconfirmed
     SELECT collection, id FROM shadows WHERE record IS NOT NULL`,
  ],
];

export const REMOVE_UNCONFIRMED: Statement[] = [
  ['INSERT OR IGNORE INTO removals SELECT collection, id FROM unconfirmed'],
  ['DELETE FROM unconfirmed'],
];

/** Leaves only what a draft cannot be opened without, should its task not come back. */
export function deleteOfficeData(): Statement[] {
  const { tasks, addresses, campaigns, templates } = needsOf(DRAFTED);
  const kept: typeof NEEDED = { tasks, addresses, campaigns, templates };
  return COLLECTIONS.map(collection => [
    `DELETE FROM ${collection} WHERE ${unless(kept[collection])}`,
  ]);
}

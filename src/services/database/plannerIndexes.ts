import { OPEN_STATUSES } from '../../../domain/task';
import type { AccountParts } from '../accountParts';

/** A query uses these indexes only if it repeats their conditions, as they are spelt here. */
export const IS_LIVE = `status <> 'Cancelled'`;
export const IS_TIMELY_OR_ACCEPTED = `(late IS NULL OR review = 'Accepted')`;
export const IS_BARRED = 'doNotContact = 1';
export const OPEN_FIRST = `tasks.status NOT IN ('${OPEN_STATUSES.join("','")}'), dueDate, tasks.addressId`;
export const BY_STREET =
  'street COLLATE NOCASE, city, CAST(number AS INTEGER), number, unit';

const INDEXES = [
  `tasksInOrder ON tasks (${OPEN_FIRST.replaceAll('tasks.', '')},
    status, campaignId, assigneeId, attemptCount, declined)`,
  `liveTasks ON tasks (campaignId, status, assigneeId, dueDate, attemptCount, declined)
    WHERE ${IS_LIVE}`,
  `tasksByCampaign ON tasks (campaignId, addressId, status)`,
  `countedVisits ON visits (campaignId, agentId, outcomeCode, outcomeKind, serviceTier, review, late)
    WHERE ${IS_TIMELY_OR_ACCEPTED}`,
  `attemptsByCampaign ON attempts (campaignId, result, taskId)`,
  `addressesByStreet ON addresses (street, city, postcode, number, doNotContact, search, id)`,
  `barredAddresses ON addresses (id) WHERE ${IS_BARRED}`,
  `addressesInOrder ON addresses (${BY_STREET}, search, id)`,
  `customersByName ON customers (search, addressId)`,
];

/**
 * Only a planner's lists and counts need these. They are built once the first sync has ended,
 * so that it does not have to keep them up row by row.
 */
export function indexAfterFirstSync({
  database,
  lifetime,
  status,
}: AccountParts) {
  const build = lifetime.job(() =>
    database.write(
      INDEXES.map(index => [`CREATE INDEX IF NOT EXISTS ${index}`]),
    ),
  );
  const stopWaiting = status.subscribe(({ lastSyncAt }) => {
    if (lastSyncAt !== undefined) {
      stopWaiting();
      void build();
    }
  });
}

import type { AccountParts } from '../accountParts';

/** A query uses a partial index only if it repeats that index's condition, as it is spelt here. */
export const IS_LIVE = `status <> 'Cancelled'`;
export const IS_TIMELY_OR_ACCEPTED = `(late IS NULL OR review = 'Accepted')`;

const INDEXES = [
  `liveTasks ON tasks (campaignId, status, assigneeId, dueDate, attemptCount, declined)
    WHERE ${IS_LIVE}`,
  `countedVisits ON visits (campaignId, agentId, outcomeCode, outcomeKind, serviceTier, review, late)
    WHERE ${IS_TIMELY_OR_ACCEPTED}`,
  `attemptsByCampaign ON attempts (campaignId, result, taskId)`,
  `addressesByStreet ON addresses (street)`,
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

import type { Mirror } from './mirror';
import { demand } from './verdict';

const THIRTY_DAYS = 30 * 24 * 3600 * 1000;

// prettier-ignore
export const COLLECTIONS = [
  'users', 'campaigns', 'templates', 'addresses', 'customers', 'tasks', 'visits', 'visitSummaries',
  'followUps', 'attempts', 'erasures',
];

const SUMMARY_FIELD = /^(id|addressId|agentId|submittedAt|outcome\w+)$/;

const valuesOf = (records, field = 'id') =>
  new Set<string>(records.map(record => record[field]).filter(Boolean));

/** The ids that a user may have, by collection. An agent needs only some `users` and `erasures`. */
export function sightOf(mirror: Mirror, user, now: number) {
  const all = (collection: string) => mirror.all(collection, user.orgId);
  if (user.role === 'planner') {
    return Object.fromEntries(
      COLLECTIONS.map(name => [name, valuesOf(all(name))]),
    );
  }
  const isRecent = (instant: string) => now - Date.parse(instant) < THIRTY_DAYS;
  const tasks = all('tasks').filter(
    ({ assigneeId, status, updatedAt }) =>
      assigneeId === user.id &&
      (!['Accepted', 'Cancelled'].includes(status) || isRecent(updatedAt)),
  );
  const followUps = all('followUps').filter(
    ({ assigneeId, status }) => assigneeId === user.id && status === 'Open',
  );
  const work = [...tasks, ...followUps];
  const taskIds = valuesOf(tasks);
  const addresses = valuesOf(work, 'addressId');
  const campaigns = valuesOf(work, 'campaignId');
  const isAtOwnDoor = ({ addressId }) => addresses.has(addressId);
  const isReadable = ({ agentId, taskId, receivedAt }) =>
    agentId === user.id && (taskIds.has(taskId) || isRecent(receivedAt));
  return {
    users: valuesOf(all('users')),
    erasures: valuesOf(all('erasures')),
    campaigns,
    templates: valuesOf(
      all('templates').filter(({ campaignId }) => campaigns.has(campaignId)),
    ),
    addresses,
    customers: valuesOf(
      work.filter(({ erasedAt }) => !erasedAt),
      'customerId',
    ),
    tasks: taskIds,
    visits: valuesOf(all('visits').filter(isReadable)),
    visitSummaries: valuesOf(
      all('visits').filter(visit => isAtOwnDoor(visit) && !isReadable(visit)),
    ),
    followUps: valuesOf(followUps),
    attempts: valuesOf(all('attempts').filter(isAtOwnDoor)),
  };
}

/** Checks one page of a pull, at the moment that the server made it. */
export function checkPage(
  mirror: Mirror,
  user,
  now: number,
  { changes, removed },
) {
  const refuse = (isLeak: unknown, record: unknown) =>
    demand(!isLeak, 'A device received what its user may not see.', {
      user: user.displayName,
      record,
    });
  for (const id of Object.values<string[]>(removed).flat()) {
    refuse(mirror.ownerOf(id) !== user.orgId, id);
  }
  const lists = Object.entries<any[]>(changes);
  const sight = lists.length > 0 ? sightOf(mirror, user, now) : {};
  for (const [collection, records] of lists) {
    records.forEach(record =>
      refuse(!sight[collection]?.has(record.id), record),
    );
  }
  if (user.role === 'planner') {
    return;
  }
  for (const summary of changes.visitSummaries ?? []) {
    refuse(
      Object.keys(summary).some(key => !SUMMARY_FIELD.test(key)),
      summary,
    );
  }
  for (const attempt of changes.attempts ?? []) {
    const isOwn =
      attempt.agentId === user.id || sight.tasks.has(attempt.taskId);
    refuse(attempt.note && !isOwn, attempt);
  }
  for (const event of (changes.tasks ?? []).flatMap(
    task => task.history ?? [],
  )) {
    refuse(
      event.comment && mirror.get('visits', event.visitId).agentId !== user.id,
      event,
    );
  }
}

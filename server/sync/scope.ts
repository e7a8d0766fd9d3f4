import type { Attempt } from '../../domain/attempt';
import type { Erasure } from '../../domain/erasure';
import type { FollowUp } from '../../domain/followUp';
import type { Collection, RecordSource, Records } from '../../domain/records';
import {
  holdersOf,
  isEnded,
  type Task,
  type TaskEvent,
} from '../../domain/task';
import { DAY } from '../../domain/time';
import type { Visit, VisitSummary } from '../../domain/visit';
import type { DoorView, Sight } from '../queries/doorView.queries';

const KEPT_IN_VIEW_MS = 30 * DAY;

/** All the work at one address. */
interface Door {
  tasks: Task[];
  visits: Visit[];
  followUps: FollowUp[];
  attempts: Attempt[];
  erasures: Erasure[];
}

function taskExpiry({ status, updatedAt }: Task): number {
  return isEnded(status) ? Date.parse(updatedAt) + KEPT_IN_VIEW_MS : Infinity;
}

function visitExpiry({ receivedAt }: Visit): number {
  return Date.parse(receivedAt) + KEPT_IN_VIEW_MS;
}

function whole(
  collection: Collection,
  ...ids: (string | undefined)[]
): Sight[] {
  return ids.flatMap(id => (id ? [`${collection}/${id}` as const] : []));
}

function abridged(collection: keyof typeof ABRIDGEMENTS, id: string): Sight[] {
  return [`${collection}/${id}/abridged`];
}

/** The office's comment on a visit can quote it, so it is for that visit's agent alone. */
function isOthersReturn(
  event: TaskEvent,
  history: TaskEvent[],
  agentId: string,
): boolean {
  return (
    event.kind === 'Returned' &&
    !history.some(
      other =>
        other.kind === 'Submitted' &&
        other.visitId === event.visitId &&
        other.by === agentId,
    )
  );
}

function sightsOfTask(
  { id, createdBy, history = [] }: Task,
  agentId: string,
): Sight[] {
  const people = history.flatMap(event =>
    event.kind === 'Reassigned' ? [event.by, event.from] : [event.by],
  );
  const form = history.some(event => isOthersReturn(event, history, agentId))
    ? abridged
    : whole;
  return [...whole('users', createdBy, ...people), ...form('tasks', id)];
}

/** Lists each record after those that it needs, since a pull can be cut off anywhere. */
function viewOf(door: Door, agentId: string, now: number): DoorView {
  const tasks = door.tasks.filter(
    task => task.assigneeId === agentId && taskExpiry(task) > now,
  );
  const followUps = door.followUps.filter(
    ({ assigneeId, status }) => assigneeId === agentId && status === 'Open',
  );
  const work = [...tasks, ...followUps];
  const taskIds = new Set(tasks.map(({ id }) => id));
  const isReadable = (visit: Visit) =>
    visit.agentId === agentId &&
    (taskIds.has(visit.taskId) || visitExpiry(visit) > now);
  const visits = door.visits.filter(isReadable);

  const history = [
    ...door.visits
      .filter(visit => !isReadable(visit))
      .flatMap(visit => [
        ...whole('users', visit.agentId),
        ...abridged('visitSummaries', visit.id),
      ]),
    ...door.attempts.flatMap(attempt => {
      const isOwn = attempt.agentId === agentId || taskIds.has(attempt.taskId);
      return [
        ...whole('users', attempt.agentId),
        ...(isOwn ? whole : abridged)('attempts', attempt.id),
      ];
    }),
  ];
  const sights = new Set([
    ...work.flatMap(({ campaignId, addressId, customerId, erasedAt }) => [
      ...whole('campaigns', campaignId),
      ...whole('addresses', addressId),
      ...(erasedAt ? [] : whole('customers', customerId)),
    ]),
    ...(work.length > 0 ? history : []),
    ...visits.flatMap(({ id }) => whole('visits', id)),
    ...followUps.flatMap(({ id }) => whole('followUps', id)),
    ...tasks.flatMap(task => sightsOfTask(task, agentId)),
    ...door.erasures.flatMap(({ id }) => whole('erasures', id)),
  ]);
  const expiresAt = [...tasks.map(taskExpiry), ...visits.map(visitExpiry)]
    .filter(expiry => expiry > now)
    .reduce((first, expiry) => Math.min(first, expiry), Infinity);
  return { sights, expiresAt: expiresAt < Infinity ? expiresAt : null };
}

/**
 * What each agent may see because of one address. Beyond that they see only themselves, and
 * the templates of the campaigns that they see. Pull, files and the socket all follow from this.
 */
export function viewsOfDoor(
  records: RecordSource,
  addressId: string,
  now: number,
): Map<string, DoorView> {
  const door = {
    tasks: records.children('tasks', addressId),
    visits: records.children('visits', addressId),
    followUps: records.children('followUps', addressId),
    attempts: records.children('attempts', addressId),
    erasures: records.children('erasures', addressId),
  };
  const agentIds = new Set([
    ...[...door.tasks, ...door.followUps].map(({ assigneeId }) => assigneeId),
    ...door.visits.map(({ agentId }) => agentId),
    // Whoever once had the door may still have a draft or sent work of it.
    ...(door.erasures.length > 0 ? door.tasks.flatMap(holdersOf) : []),
  ]);
  return new Map(
    [...agentIds]
      .map(agentId => [agentId, viewOf(door, agentId, now)] as const)
      .filter(([, { sights }]) => sights.size > 0),
  );
}

const ABRIDGEMENTS = {
  visitSummaries: (visit: Visit): VisitSummary => ({
    id: visit.id,
    addressId: visit.addressId,
    agentId: visit.agentId,
    submittedAt: visit.submittedAt,
    outcomeCode: visit.outcomeCode,
    outcomeLabel: visit.outcomeLabel,
  }),
  attempts: (attempt: Attempt): Attempt => ({ ...attempt, note: undefined }),
  tasks: (task: Task, agentId: string): Task => ({
    ...task,
    history: task.history?.map((event, _index, history) =>
      isOthersReturn(event, history, agentId)
        ? { ...event, comment: '' }
        : event,
    ),
  }),
};

/** Cuts a stored record down to what an agent may know of a colleague's work. */
export function abridge(
  collection: Collection,
  record: Records[Collection],
  agentId: string,
): Records[Collection] {
  const cut = ABRIDGEMENTS[collection as keyof typeof ABRIDGEMENTS];
  return cut(record as never, agentId);
}

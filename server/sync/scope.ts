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

/** The address at which a piece of work lies. Other records have none. */
export function doorOf({
  collection,
  record,
}: {
  collection: Collection;
  record?: Records[Collection];
}): string | undefined {
  return collection !== 'customers' && record && 'addressId' in record
    ? record.addressId
    : undefined;
}

function taskExpiry({ status, updatedAt }: Task): number {
  return isEnded(status) ? Date.parse(updatedAt) + KEPT_IN_VIEW_MS : Infinity;
}

function visitExpiry({ receivedAt }: Visit): number {
  return Date.parse(receivedAt) + KEPT_IN_VIEW_MS;
}

function whole(collection: Collection, id: string): Sight {
  return `${collection}/${id}`;
}

function abridged(collection: keyof typeof ABRIDGEMENTS, id: string): Sight {
  return `${collection}/${id}/abridged`;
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

function seeTask(
  sights: Set<Sight>,
  { id, createdBy, history = [] }: Task,
  agentId: string,
): void {
  sights.add(whole('users', createdBy));
  for (const event of history) {
    sights.add(whole('users', event.by));
    if (event.kind === 'Reassigned') {
      sights.add(whole('users', event.from));
    }
  }
  const isCut = history.some(event => isOthersReturn(event, history, agentId));
  sights.add((isCut ? abridged : whole)('tasks', id));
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
  const holds = (taskId: string) => tasks.some(({ id }) => id === taskId);
  const isReadable = (visit: Visit) =>
    visit.agentId === agentId &&
    (holds(visit.taskId) || visitExpiry(visit) > now);
  const visits = door.visits.filter(isReadable);

  const sights = new Set<Sight>();
  for (const { campaignId, addressId, customerId, erasedAt } of work) {
    sights.add(whole('campaigns', campaignId));
    sights.add(whole('addresses', addressId));
    if (customerId && !erasedAt) {
      sights.add(whole('customers', customerId));
    }
  }
  if (work.length > 0) {
    for (const visit of door.visits.filter(each => !isReadable(each))) {
      sights.add(whole('users', visit.agentId));
      sights.add(abridged('visitSummaries', visit.id));
    }
    for (const attempt of door.attempts) {
      const isOwn = attempt.agentId === agentId || holds(attempt.taskId);
      sights.add(whole('users', attempt.agentId));
      sights.add((isOwn ? whole : abridged)('attempts', attempt.id));
    }
  }
  visits.forEach(({ id }) => sights.add(whole('visits', id)));
  followUps.forEach(({ id }) => sights.add(whole('followUps', id)));
  tasks.forEach(task => seeTask(sights, task, agentId));
  door.erasures.forEach(({ id }) => sights.add(whole('erasures', id)));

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

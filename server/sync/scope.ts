import type { Attempt } from '../../domain/attempt';
import type { Erasure } from '../../domain/erasure';
import type { FollowUp } from '../../domain/followUp';
import type { Collection, Records } from '../../domain/records';
import {
  holdersOf,
  isEnded,
  type Task,
  type TaskEvent,
} from '../../domain/task';
import { DAY } from '../../domain/time';
import type { Visit, VisitSummary } from '../../domain/visit';
import { shortId } from '../database/shortId';
import type { DoorView } from '../queries/doorView.queries';
import type { Ledger } from './ledger';
import { FORMS, toSight, type Form, type Sight } from './sight';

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

function usersNamedBy({ createdBy, history = [] }: Task): string[] {
  const ids = [createdBy];
  for (const event of history) {
    ids.push(event.by);
    if (event.kind === 'Reassigned') {
      ids.push(event.from);
    }
  }
  return ids;
}

function formOfTask({ history = [] }: Task, agentId: string): Form {
  return history.some(event => isOthersReturn(event, history, agentId))
    ? FORMS.abridged
    : FORMS.whole;
}

/** Lists each record after those that it needs, since a pull can be cut off anywhere. */
function viewOf(ledger: Ledger, door: Door, agentId: string): DoorView {
  const { now } = ledger;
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
  const see = (collection: Collection, id: string, form: Form = FORMS.whole) =>
    sights.add(toSight(ledger.positionOf(collection, id), form));
  for (const { campaignId, addressId, customerId, erasedAt } of work) {
    see('campaigns', campaignId, FORMS.withTemplates);
    see('addresses', addressId);
    if (customerId && !erasedAt) {
      see('customers', customerId);
    }
  }
  if (work.length > 0) {
    for (const visit of door.visits.filter(each => !isReadable(each))) {
      see('users', visit.agentId);
      see('visits', visit.id, FORMS.summary);
    }
    for (const attempt of door.attempts) {
      const isOwn = attempt.agentId === agentId || holds(attempt.taskId);
      see('users', attempt.agentId);
      see('attempts', attempt.id, isOwn ? FORMS.whole : FORMS.abridged);
    }
  }
  visits.forEach(({ id }) => see('visits', id));
  followUps.forEach(({ id }) => see('followUps', id));
  for (const task of tasks) {
    usersNamedBy(task).forEach(id => see('users', id));
    see('tasks', task.id, formOfTask(task, agentId));
  }
  door.erasures.forEach(({ id }) => see('erasures', id));

  const expiresAt = Math.min(
    ...tasks.map(taskExpiry),
    ...visits.filter(({ taskId }) => !holds(taskId)).map(visitExpiry),
  );
  return {
    agent: shortId(agentId),
    sights: [...sights],
    expiresAt: expiresAt < Infinity ? expiresAt : null,
  };
}

/**
 * What each agent may see because of one address. Beyond that they see only themselves, and
 * the templates of the campaigns that they see. Pull, files and the socket all follow from this.
 */
export function viewsOfDoor(ledger: Ledger, addressId: string): DoorView[] {
  const door = {
    tasks: ledger.children('tasks', addressId),
    visits: ledger.children('visits', addressId),
    followUps: ledger.children('followUps', addressId),
    attempts: ledger.children('attempts', addressId),
    erasures: ledger.children('erasures', addressId),
  };
  const agentIds = new Set([
    ...[...door.tasks, ...door.followUps].map(({ assigneeId }) => assigneeId),
    ...door.visits.map(({ agentId }) => agentId),
    // Whoever once had the door may still have a draft or sent work of it.
    ...(door.erasures.length > 0 ? door.tasks.flatMap(holdersOf) : []),
  ]);
  return [...agentIds]
    .map(agentId => viewOf(ledger, door, agentId))
    .filter(({ sights }) => sights.length > 0);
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

import type { Address } from './address';
import type { Attempt } from './attempt';
import type { Customer } from './customer';
import type { FollowUp } from './followUp';
import { put, remove, type Change, type RecordSource } from './records';
import { redactVisit } from './redaction';
import { isOpen, type Task } from './task';
import type { Instant } from './time';
import type { Visit } from './visit';

/** All that is left of an erased customer: ids, by which work that arrives later is known. */
export interface Erasure {
  /** The customer's id. */
  id: string;
  addressId: string;
  at: Instant;
  taskIds: string[];
  visitIds: string[];
  /** By task, the visit on which it stood, if it was awaiting review or had ended. */
  lastVisitIds: Record<string, string | undefined>;
  /** The tasks at the address that were for other customers. */
  otherTaskIds: string[];
}

/** Of the work at a customer's address, what concerns them: a task that names nobody does. */
export function workConcerning(
  customerId: string,
  door: { tasks: Task[]; visits: Visit[] },
): typeof door {
  const tasks = door.tasks.filter(
    task => (task.customerId ?? customerId) === customerId,
  );
  const visits = door.visits.filter(
    visit =>
      visit.customerId === customerId ||
      tasks.some(({ id }) => id === visit.taskId),
  );
  return { tasks, visits };
}

const idsOf = (records: { id: string }[]) => records.map(({ id }) => id);

export function newErasure(
  { id, addressId }: Customer,
  records: RecordSource,
  at: Instant,
): Erasure {
  const door = {
    tasks: records.children('tasks', addressId),
    visits: records.children('visits', addressId),
  };
  const { tasks, visits } = workConcerning(id, door);
  return {
    id,
    addressId,
    at,
    taskIds: idsOf(tasks),
    visitIds: idsOf(visits),
    lastVisitIds: Object.fromEntries(
      tasks
        .filter(task => !isOpen(task.status))
        .map(task => [task.id, task.visitId]),
    ),
    otherTaskIds: idsOf(door.tasks.filter(task => !tasks.includes(task))),
  };
}

/** A task that the server had yet to hear of is judged as it would have been. */
export function coversTask(erasure: Erasure, task: Task): boolean {
  if (erasure.otherTaskIds.includes(task.id)) {
    return false;
  }
  return (
    erasure.taskIds.includes(task.id) ||
    task.erasedAt === erasure.at ||
    (task.customerId
      ? task.customerId === erasure.id
      : task.createdAt < erasure.at)
  );
}

/** Nobody is sent to the door again. After a restore, a task first gets back to where it stood. */
function erasedTask(task: Task, { at, lastVisitIds }: Erasure): Task {
  const isCatchingUp = (lastVisitIds[task.id] ?? task.visitId) !== task.visitId;
  return {
    ...task,
    ...(isOpen(task.status) &&
      !isCatchingUp && { status: 'Cancelled', updatedAt: at }),
    erasedAt: task.erasedAt ?? at,
    returnComment: undefined,
    history: task.history?.map(event =>
      event.kind === 'Returned' ? { ...event, comment: '' } : event,
    ),
  };
}

function erasedVisit(visit: Visit, at: Instant, records: RecordSource): Visit {
  return {
    ...redactVisit(visit, records),
    erasedAt: visit.erasedAt ?? at,
    returnComment: undefined,
  };
}

function erasedFollowUp(followUp: FollowUp, at: Instant): FollowUp {
  return {
    ...followUp,
    erasedAt: followUp.erasedAt ?? at,
    note: '',
    status: followUp.status === 'Open' ? 'Done' : followUp.status,
  };
}

function erasedAttempt(attempt: Attempt): Attempt {
  return { ...attempt, note: undefined };
}

/** The door itself stays, and so does its "Do not contact". */
export function erasedAddress(address: Address): Address {
  const { contactAllowed } = address;
  return {
    ...address,
    accessNotes: undefined,
    contactAllowed: contactAllowed && { ...contactAllowed, reason: '' },
  };
}

/** Takes the household out of these changes. Those that it does not concern come back as they are. */
export function applyErasure(
  erasure: Erasure,
  changes: Change[],
  records: RecordSource,
): Change[] {
  const { at, addressId, taskIds, visitIds } = erasure;
  const changedTasks = new Map(
    changes.flatMap(({ collection, id, record }) =>
      collection === 'tasks' ? [[id, record] as const] : [],
    ),
  );
  function covers({ taskId }: { taskId: string }, visitId = '') {
    const task = changedTasks.get(taskId) ?? records.get('tasks', taskId);
    return (
      visitIds.includes(visitId) ||
      (task ? coversTask(erasure, task) : taskIds.includes(taskId))
    );
  }

  function erased({ collection, id, record }: Change): Change | false {
    if (!record || !('addressId' in record) || record.addressId !== addressId) {
      return false;
    }
    switch (collection) {
      case 'customers':
        return id === erasure.id && remove(collection, id);
      case 'tasks':
        return coversTask(erasure, record)
          ? put(collection, erasedTask(record, erasure))
          : record.customerId === erasure.id &&
              put(collection, { ...record, customerId: undefined });
      case 'visits':
        return (
          covers(record, id) &&
          put(collection, erasedVisit(record, at, records))
        );
      case 'followUps':
        return (
          covers(record, record.visitId) &&
          put(collection, erasedFollowUp(record, at))
        );
      case 'attempts':
        return covers(record) && put(collection, erasedAttempt(record));
      default:
        return false;
    }
  }
  return changes.map(change => erased(change) || change);
}

const AT_THE_DOOR = [
  'tasks',
  'visits',
  'followUps',
  'attempts',
  'customers',
] as const;

/** The changes that take the household out of the stored work at its address. */
export function eraseStoredWork(
  erasure: Erasure,
  records: RecordSource,
): Change[] {
  const stored = AT_THE_DOOR.flatMap(collection =>
    records
      .children(collection, erasure.addressId)
      .map(record => put(collection, record)),
  );
  return applyErasure(erasure, stored, records).filter(
    (change, index) => change !== stored[index],
  );
}

import { need, put, type Change } from '../records';
import { isEnded, type Task } from '../task';
import type { ReviewState, Visit } from '../visit';
import type { Context, Precedent } from './rule';
import { advance, onceHeldBy, overtakeVisit } from './taskSteps';

interface Standing {
  visit: Visit;
  /** The task that awaits the verdict on this visit, if it does. */
  task?: Task;
  changes?: Change[];
}

function hasMovedPast(
  task: Task,
  { agentId }: Visit,
  { visitIds = [] }: Precedent,
): boolean {
  return (
    isEnded(task.status) ||
    task.assigneeId !== agentId ||
    (task.visitId !== undefined && !visitIds.includes(task.visitId))
  );
}

function reinstate(
  visit: Visit,
  task: Task,
  context: Context,
): Required<Standing> {
  const { id: visitId, agentId, submittedAt } = visit;
  const submitted = advance(
    task,
    {
      status: 'Submitted',
      assigneeId: agentId,
      visitId,
      returnComment: undefined,
    },
    [{ kind: 'Submitted', visitId }],
    {
      ...context,
      actor: need(context.records, 'users', agentId),
      at: submittedAt,
    },
  );
  return {
    visit: { ...visit, late: undefined },
    task: onceHeldBy(submitted, task.assigneeId),
    changes: overtakeVisit(task, 'Superseded', context),
  };
}

/**
 * How a visit stands with its task at its verdict. After a restore, work is resent in any order,
 * which can make the wrong visit late. A resent verdict puts its visit back where it stood.
 */
export function standingOf(
  visit: Visit,
  verdict: ReviewState,
  context: Context,
): Standing {
  const { records, precedent } = context;
  const task = need(records, 'tasks', visit.taskId);
  const isAwaited = task.status === 'Submitted' && task.visitId === visit.id;
  if (!precedent || isAwaited === !precedent.late) {
    return isAwaited ? { visit, task } : { visit };
  }
  if (precedent.late) {
    return {
      visit: { ...visit, late: precedent.late },
      changes: [
        put('tasks', { ...task, status: 'Assigned', visitId: undefined }),
      ],
    };
  }
  if (verdict === 'Returned' && hasMovedPast(task, visit, precedent)) {
    return { visit: { ...visit, late: undefined } };
  }
  return isEnded(task.status) ? { visit } : reinstate(visit, task, context);
}

/** After a restore, the visit that answers a return can arrive before the return itself. */
export function catchUp(returned: Task, context: Context): Change[] {
  const answer = context.records
    .children('visits', returned.addressId)
    .find(
      ({ taskId, agentId, afterReturnOf, review }) =>
        taskId === returned.id &&
        agentId === returned.assigneeId &&
        afterReturnOf === returned.visitId &&
        review === 'Pending',
    );
  if (!answer || !context.precedent) {
    return [];
  }
  const { visit, task } = reinstate(answer, returned, context);
  return [put('visits', visit), put('tasks', task)];
}

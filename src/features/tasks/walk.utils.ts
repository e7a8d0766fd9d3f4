import { canKnock, foldOf, FOLDS, type Fold } from '../../../domain/doorState';
import { isOverdue } from '../../../domain/task';
import type { CalendarDate, Instant } from '../../../domain/time';
import { isSameBuilding } from '../../../domain/walkOrder';
import type { OwnTask } from '../../services/database/queries/ownTask.queries';

const GROUPS = ['Today', 'Overdue', 'Upcoming', 'Earlier'] as const;
export type Group = (typeof GROUPS)[number];

export interface Present {
  today: CalendarDate;
  dayStart: Instant;
  now: Instant;
}

type Place =
  | { key: string; kind: 'group'; group: Group }
  | { key: string; kind: 'fold'; fold: Fold };

export type WalkLine =
  | (Place & { count: number; isOpen: boolean })
  | { key: string; kind: 'building'; name: string; taskIds: string[] }
  | { key: string; kind: 'door'; task: OwnTask; isUnit: boolean };

export function groupOf(task: OwnTask, today: CalendarDate): Group {
  if (task.dueDate >= today) {
    return task.dueDate === today ? 'Today' : 'Upcoming';
  }
  if (isOverdue(task, today)) {
    return 'Overdue';
  }
  // A draft stays in view until it is deleted, whatever became of its task.
  return task.hasDraft ? 'Today' : 'Earlier';
}

export function countDay(tasks: readonly OwnTask[], present: Present) {
  const counts = { toDo: 0, tried: 0, overdue: 0 };
  for (const task of tasks) {
    const group = groupOf(task, present.today);
    counts.toDo += Number(
      group === 'Today' && canKnock(task) && !foldOf(task, present),
    );
    counts.tried += Number((task.lastAttemptAt ?? '') >= present.dayStart);
    counts.overdue += Number(group === 'Overdue');
  }
  return counts;
}

/** Cuts a walk into the runs of units that share a front door. Any other door is a run of one. */
function byBuilding(tasks: readonly OwnTask[]): OwnTask[][] {
  const runs: OwnTask[][] = [];
  for (const task of tasks) {
    const run = runs.at(-1);
    if (task.unit && run?.[0]?.unit && isSameBuilding(run[0], task)) {
      run.push(task);
    } else {
      runs.push([task]);
    }
  }
  return runs;
}

const isUrgent = (task: OwnTask) => task.priority === 'High';
const canWait = (task: OwnTask) => !isUrgent(task);

function pileUp<Pile extends string>(
  tasks: readonly OwnTask[],
  pileOf: (task: OwnTask) => Pile,
) {
  const piles: Partial<Record<Pile, OwnTask[]>> = {};
  for (const task of tasks) {
    (piles[pileOf(task)] ??= []).push(task);
  }
  return piles;
}

/**
 * Lays out tasks that are already in walking order: each group with its urgent doors first, and
 * under them its folds. `isOpen` says which headings show what is under them.
 */
export function layOutWalk(
  tasks: readonly OwnTask[],
  present: Present,
  isOpen: (key: string, byDefault: boolean) => boolean,
): WalkLine[] {
  const lines: WalkLine[] = [];
  const groups = pileUp(tasks, task => groupOf(task, present.today));

  function addHeading(place: Place, count: number): boolean {
    const isShown = isOpen(place.key, place.kind === 'group');
    lines.push({ ...place, count, isOpen: isShown });
    return isShown;
  }

  function addDoors(doors: OwnTask[], isUnit = false) {
    for (const task of doors) {
      lines.push({ key: task.id, kind: 'door', task, isUnit });
    }
  }

  /** The heading covers all the units, also where urgent ones are shown apart from the rest. */
  function addBuilding(units: OwnTask[], shown: OwnTask[]) {
    const last = shown.at(-1);
    if (!last) {
      return;
    }
    const taskIds = units.filter(canKnock).map(({ id }) => id);
    const hasHeading = taskIds.length > 1;
    if (hasHeading) {
      const name = `${last.street} ${last.number}`;
      lines.push({
        key: `building/${last.id}`,
        kind: 'building',
        name,
        taskIds,
      });
    }
    addDoors(shown, hasHeading);
  }

  for (const group of GROUPS) {
    const members = groups[group];
    if (
      !members ||
      !addHeading({ key: group, kind: 'group', group }, members.length)
    ) {
      continue;
    }
    const { ahead = [], ...folds } = pileUp(
      members,
      task => foldOf(task, present) ?? 'ahead',
    );
    const buildings = byBuilding(ahead);
    for (const isShown of [isUrgent, canWait]) {
      buildings.forEach(units => addBuilding(units, units.filter(isShown)));
    }
    for (const fold of FOLDS) {
      const folded = folds[fold];
      const key = `${group}/${fold}`;
      if (folded && addHeading({ key, kind: 'fold', fold }, folded.length)) {
        addDoors(folded);
      }
    }
  }
  return lines;
}

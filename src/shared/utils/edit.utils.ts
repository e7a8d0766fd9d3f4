import { dequal } from 'dequal/lite';

/** A save carries only what was changed, so that it cannot undo a colleague's edit of another field. */
export function changedFields<Fields extends object>(
  before: Fields | undefined,
  after: Fields,
): Partial<Fields> {
  const changes: Partial<Fields> = {};
  for (const field in after) {
    if (!before || !dequal(before[field], after[field])) {
      changes[field] = after[field];
    }
  }
  return changes;
}

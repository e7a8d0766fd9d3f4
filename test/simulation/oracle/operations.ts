import { unsettledOn } from './devices';
import type { Mirror, Revision } from './mirror';
import { isFinal } from './statuses';
import { demand, isSame } from './verdict';

/** Follows each accepted operation through backups and restores. */
export function createOperationLog(mirror: Mirror) {
  const everAccepted = new Map<string, any>();
  const everTasks = new Map<string, any>();
  /** Records that hang on an operation whose answer was still lost when a restore wiped it. */
  const unvouched = new Set<string>();
  let applied = new Map<string, any>();
  let backedUp = applied;

  function isUnvouched({ id, campaignId, convertedFrom }): boolean {
    const origin = [...everAccepted.values()].find(
      ({ payload }) => convertedFrom && payload.followUp?.id === convertedFrom,
    );
    return (
      [id, campaignId, convertedFrom].some(each => unvouched.has(each)) ||
      Boolean(origin && isUnvouched(everTasks.get(origin.payload.taskId)))
    );
  }

  return {
    isUnvouched,
    acceptedNames: () => [...everAccepted.values()].map(({ name }) => name),

    /** Gives the operations of a push that the server had not taken before. */
    notePush(phone, operations, results) {
      return operations.flatMap((sent, place) => {
        const operation = { ...sent, name: `${sent.entity}/${sent.action}` };
        const { id, status } = results[place];
        demand(
          id === sent.id &&
            (!applied.has(id) ||
              status ===
                (isSame(applied.get(id).payload, sent.payload) ? 200 : 409)),
          'An operation that was sent again got another answer.',
          { operation, result: results[place] },
        );
        if (status !== 200 || applied.has(id)) {
          return [];
        }
        applied.set(id, operation);
        everAccepted.set(id, { ...operation, phone });
        return [operation];
      });
    },

    noteTask({ id, after }: Revision) {
      if (!isFinal(everTasks.get(id))) {
        everTasks.set(id, after);
      }
    },

    noteBackup() {
      backedUp = new Map(applied);
    },

    noteRestore() {
      applied = new Map(backedUp);
      for (const { id, phone, name, payload } of everAccepted.values()) {
        const isUnanswered =
          !applied.has(id) &&
          (phone.user.role === 'planner' || name === 'followUp/convert') &&
          unsettledOn(phone).some(row => row.id === id && !row.proof);
        if (isUnanswered) {
          unvouched.add(mirror.get('visits', payload.id)?.taskId ?? payload.id);
        }
      }
    },

    checkRecovered() {
      for (const { phone, ...operation } of everAccepted.values()) {
        demand(
          applied.has(operation.id) ||
            operation.name === 'task/start' ||
            mirror.get('erasures', operation.payload.id) ||
            unsettledOn(phone).some(({ id }) => id === operation.id),
          'An accepted operation is neither on the server nor shown as unsent.',
          operation,
        );
      }
      for (const { name, payload } of applied.values()) {
        demand(
          name !== 'visit/withdrawConsent' ||
            mirror
              .get('visits', payload.id)
              .withdrawals?.some(
                ({ consentTextId }) => consentTextId === payload.consentTextId,
              ),
          'A withdrawn consent stands.',
          payload,
        );
      }
      for (const once of everTasks.values()) {
        const now = mirror.get('tasks', once.id);
        demand(
          (now && (isFinal(now) || !isFinal(once))) || isUnvouched(once),
          'A task, or its end, did not come back after a restore.',
          { once, now },
        );
      }
    },
  };
}

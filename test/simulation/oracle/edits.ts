import type { Erasures } from './erasures';
import type { Mirror, Revision } from './mirror';
import { demand } from './verdict';

const FIELDS = ['unit', 'accessNotes'];

/** Which of two edits of a field may stand. `latest` is how late the server may date one. */
function survivors(standing, arriving) {
  if (arriving.seen === standing.value) {
    return [arriving];
  }
  const isLater = arriving.earliest > standing.latest;
  const isEarlier = arriving.latest < standing.earliest;
  if (arriving.phone === standing.phone) {
    return arriving.era === standing.era &&
      arriving.isSteady &&
      standing.isSteady
      ? [arriving.at >= standing.at ? arriving : standing]
      : [arriving, standing];
  }
  return [...(isEarlier ? [] : [arriving]), ...(isLater ? [] : [standing])];
}

/** Judges "the last write wins, field by field" by the true time, on the fields of addresses. */
export function createEditJudge(
  mirror: Mirror,
  erasures: Erasures,
  now: () => number,
) {
  const edits = new Map<string, any>();
  const latestByField = new Map<string, number>();

  /** A clock that jumped before the push leaves the edit's time open. Delay can make it look later. */
  function noteArrival(edit, key: string, sentAt: string) {
    edit.isSteady = edit.era === edit.phone.era;
    const delay = now() - (Date.parse(sentAt) - edit.clockError);
    edit.earliest = edit.isSteady ? edit.at : -Infinity;
    edit.latest = edit.isSteady ? edit.at + delay : now();
    latestByField.set(key, Math.max(latestByField.get(key) ?? 0, edit.latest));
  }

  function checkField(before, after, field: string, payloads, sentAt: string) {
    const key = after.id + field;
    let candidates = [edits.get(before?.[field])];
    for (const edit of payloads
      .map(payload => edits.get(payload[field]))
      .filter(Boolean)) {
      const latest = latestByField.get(key);
      noteArrival(edit, key, sentAt);
      candidates = candidates.flatMap(standing =>
        standing ? survivors({ ...standing, latest }, edit) : [edit],
      );
    }
    demand(
      candidates.some(edit => edit?.value === after[field]),
      'The wrong edit of a field won.',
      { field, before, after, payloads },
    );
  }

  return {
    noteEdit(phone, value: string, seen?: string) {
      const { era, clockError } = phone;
      edits.set(value, { phone, value, seen, era, clockError, at: now() });
    },
    check(revisions: Revision[], operations, sentAt: string) {
      const saves = operations
        .filter(({ name }) => name === 'address/save')
        .map(({ payload }) => payload);
      for (const id of new Set<string>(saves.map(save => save.id))) {
        const after = mirror.get('addresses', id);
        const { before } = revisions.find(each => each.id === id) ?? {
          before: after,
        };
        const own = saves.filter(save => save.id === id);
        for (const field of after && !erasures.hasTouched(id) ? FIELDS : []) {
          checkField(before, after, field, own, sentAt);
        }
      }
    },
  };
}

import { randomUUID } from 'node:crypto';
import { appendFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Parts } from '../parts';
import { markRevocationApplied } from '../queries/revocation.queries';

export const REVOCATION_LOG_FILE = 'revocations.jsonl';

/** What each kind of revocation does to the database, given its ids. */
export type Effects<Ids> = { [Kind in keyof Ids]: (ids: Ids[Kind]) => void };

export interface RevocationLog<Ids> {
  /** Applies a revocation and logs it. Call it after every check that could refuse. */
  record<Kind extends keyof Ids>(kind: Kind, ids: Ids[Kind]): void;
  /** Applies, in order, what the log has and the database lacks. */
  replay(): void;
}

/** Keeps what a restore must not undo in a file beside the database, by id only. */
export function createRevocationLog<Ids>(
  { store, dataDir, log }: Parts,
  effects: Effects<Ids>,
): RevocationLog<Ids> {
  interface Entry<Kind extends keyof Ids> {
    id: string;
    kind: Kind;
    ids: Ids[Kind];
  }
  const file = join(dataDir, REVOCATION_LOG_FILE);

  function apply<Kind extends keyof Ids>({ id, kind, ids }: Entry<Kind>) {
    if (markRevocationApplied(store, id)) {
      effects[kind](ids);
    }
  }

  function append(text: string) {
    appendFileSync(file, text, { mode: 0o600, flush: true });
  }

  function parse(line: string, index: number): Entry<keyof Ids>[] {
    try {
      return line ? [JSON.parse(line)] : [];
    } catch {
      // A crash cut this line short, before its transaction could commit.
      log.warn({ line: index + 1 }, `Skipped a broken line of ${file}`);
      return [];
    }
  }

  append('');
  return {
    record: (kind, ids) =>
      store.transaction(() => {
        const entry = { id: randomUUID(), kind, ids };
        apply(entry);
        // The break comes first, so that a line cut short never runs into the next.
        append(`\n${JSON.stringify(entry)}`);
      }),
    replay: () =>
      store.transaction(() =>
        readFileSync(file, 'utf8').split('\n').flatMap(parse).forEach(apply),
      ),
  };
}

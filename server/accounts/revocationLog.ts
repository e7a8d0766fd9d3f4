import { randomUUID } from 'node:crypto';
import { appendFileSync, existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { compact } from '../database/compact';
import type { Parts } from '../parts';
import { markRevocationApplied } from '../queries/revocation.queries';

const REVOCATION_LOG_FILE = 'revocations.jsonl';

/** What each kind of revocation does to the database, given its ids. */
export type Effects<Ids> = { [Kind in keyof Ids]: (ids: Ids[Kind]) => void };

export interface RevocationLog<Ids> {
  /** Applies a revocation and logs it. Call it after every check that could refuse. */
  record<Kind extends keyof Ids>(kind: Kind, ids: Ids[Kind]): void;
  /** Applies, in order, what the log has and the database lacks. */
  replay(): void;
}

function readLines(folder: string): string[] {
  const file = join(folder, REVOCATION_LOG_FILE);
  return existsSync(file)
    ? readFileSync(file, 'utf8').split('\n').filter(Boolean)
    : [];
}

function appendLines(folder: string, lines: string[]): void {
  // The break comes first, so that a line cut short never runs into the next.
  const text = lines.map(line => `\n${line}`).join('');
  appendFileSync(join(folder, REVOCATION_LOG_FILE), text, {
    mode: 0o600,
    flush: true,
  });
}

/** Adds to one folder's log the entries that only the other's has. */
export function copyRevocations(from: string, to: string): void {
  const known = new Set(readLines(to));
  appendLines(
    to,
    readLines(from).filter(line => !known.has(line)),
  );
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

  function apply<Kind extends keyof Ids>({ id, kind, ids }: Entry<Kind>) {
    const isNew = markRevocationApplied(store, id);
    if (isNew) {
      effects[kind](ids);
    }
    return isNew;
  }

  function parse(line: string): Entry<keyof Ids>[] {
    try {
      return [JSON.parse(line)];
    } catch {
      // A crash cut this line short, before its transaction could commit.
      log.warn(`Skipped a broken line of ${REVOCATION_LOG_FILE}`);
      return [];
    }
  }

  return {
    record: (kind, ids) =>
      store.transaction(() => {
        const entry = { id: randomUUID(), kind, ids };
        apply(entry);
        appendLines(dataDir, [JSON.stringify(entry)]);
      }),
    replay() {
      const applied = store.transaction(() =>
        readLines(dataDir).flatMap(parse).filter(apply),
      );
      // An erasure may be among them.
      if (applied.length > 0) {
        compact(store);
      }
    },
  };
}

import type { OperationResult } from './protocol';

const isPlainSuccess = ({ status, proof }: OperationResult) =>
  status === 200 && !proof;

/** Lets one result stand for each run of operations that were simply accepted. */
export function toRuns(results: OperationResult[]): OperationResult[] {
  const runs: OperationResult[] = [];
  for (const result of results) {
    const last = runs.at(-1);
    if (last && isPlainSuccess(last) && isPlainSuccess(result)) {
      last.through = result.id;
    } else {
      runs.push({ ...result });
    }
  }
  return runs;
}

/** Each operation's result, by its id. A run counts only if both of its ends were sent. */
export function fromRuns(
  runs: OperationResult[],
  sentIds: string[],
): Map<string, OperationResult> {
  const places = new Map(sentIds.map((id, place) => [id, place]));
  const results = new Map<string, OperationResult>();
  for (const run of runs) {
    const first = places.get(run.id) ?? Infinity;
    const last = places.get(run.through ?? run.id) ?? -1;
    sentIds.slice(first, last + 1).forEach(id => results.set(id, run));
  }
  return results;
}

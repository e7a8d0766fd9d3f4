import { gunzipSync } from 'node:zlib';

export const readPush = ({ headers, body }) =>
  JSON.parse(String(headers['Content-Encoding'] ? gunzipSync(body) : body));

/** A result for each operation, out of the runs that docs/api.md describes. */
export function readResults(text: string, operations: { id: string }[]) {
  const placeOf = id => operations.findIndex(each => each.id === id);
  return JSON.parse(text).results.flatMap(({ through, ...result }) =>
    operations
      .slice(placeOf(result.id), placeOf(through ?? result.id) + 1)
      .map(({ id }) => ({ ...result, id })),
  );
}

/** A page, plain or packed as docs/api.md describes it. */
export function readPage(text: string) {
  const { changes: packed, removed } = JSON.parse(text);
  if (!packed.lists) {
    return { changes: packed, removed };
  }
  const changes = {};
  for (const [collection, columns] of Object.entries<object>(packed.lists)) {
    const places = Object.keys(columns).map(() => 0);
    changes[collection] = columns.id.map((_id, row: number) =>
      Object.fromEntries(
        Object.entries(columns).flatMap(([field, steps], column) => {
          const place = (places[column] += steps[row]);
          return place === 0 ? [] : [[field, packed.values[place]]];
        }),
      ),
    );
  }
  return { changes, removed };
}

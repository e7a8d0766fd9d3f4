import { gunzipSync } from 'node:zlib';

export const readPush = ({ headers, body }) =>
  JSON.parse(String(headers['Content-Encoding'] ? gunzipSync(body) : body));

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

export type Mirror = ReturnType<typeof createMirror>;

export interface Revision {
  collection: string;
  id: string;
  before?: any;
  after?: any;
}

/** A copy of the server's records, read straight from its database. */
export function createMirror(query: (sql: string, ...values) => any[]) {
  const collections = new Map<string, Map<string, any>>();
  const owners = new Map<string, string>();
  let lastSeq = 0;

  function recordsOf(collection: string) {
    if (!collections.has(collection)) {
      collections.set(collection, new Map());
    }
    return collections.get(collection)!;
  }

  /** Gives what has changed since the last call. */
  function refresh(): Revision[] {
    return query(
      `SELECT organisations.id AS orgId, collection, records.id, seq, body FROM records
       LEFT JOIN organisations ON substr(organisations.id, -12) = printf('%012x', org)
       WHERE seq > ? ORDER BY seq`,
      lastSeq,
    ).map(({ orgId, collection, id, seq, body }) => {
      const records = recordsOf(collection);
      const before = records.get(id);
      const after = body ? JSON.parse(body) : undefined;
      lastSeq = seq;
      owners.set(id, orgId);
      records.set(id, after);
      return { collection, id, before, after };
    });
  }

  return {
    refresh,
    reload() {
      collections.clear();
      lastSeq = 0;
      refresh();
    },
    ownerOf: (id: string) => owners.get(id),
    get: (collection: string, id: string) => recordsOf(collection).get(id),
    all: (collection: string, orgId: string) =>
      [...recordsOf(collection).values()].filter(
        record => record && owners.get(record.id) === orgId,
      ),
  };
}

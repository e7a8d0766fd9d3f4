/** Each `org` and `agent` is a `ShortId`. */
export const records = `
  -- One row for each time the database was opened. The newest counts the changes.
  CREATE TABLE epochs (
    position INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    last_seq INTEGER NOT NULL
  ) STRICT;

  -- Every synced record, as the JSON that a pull sends. A deleted one has no body.
  -- Other tables name a record by its position: unlike ids, those of one job lie together on disk.
  CREATE TABLE records (
    position INTEGER PRIMARY KEY,
    org INTEGER NOT NULL,
    collection TEXT NOT NULL,
    id TEXT NOT NULL,
    parent_id TEXT,
    seq INTEGER NOT NULL,
    body TEXT,
    stamps TEXT
  ) STRICT;
  CREATE UNIQUE INDEX records_by_id ON records (id, collection, org);
  CREATE INDEX records_by_seq ON records (org, seq);
  CREATE INDEX records_by_parent ON records (parent_id) WHERE parent_id IS NOT NULL;

  CREATE TABLE receipts (
    id TEXT NOT NULL,
    org INTEGER NOT NULL,
    digest TEXT NOT NULL,
    PRIMARY KEY (id, org)
  ) STRICT, WITHOUT ROWID;

  -- A deleted address or campaign, for work that turns out to need it after a restore.
  CREATE TABLE remains (
    id TEXT NOT NULL,
    org_id TEXT NOT NULL,
    changes TEXT NOT NULL,
    PRIMARY KEY (id, org_id)
  ) STRICT;

  -- What an agent may see because of one address, as a JSON list, and when time alone changes that.
  CREATE TABLE door_views (
    address INTEGER NOT NULL,
    agent INTEGER NOT NULL,
    sights TEXT NOT NULL,
    expires_at INTEGER,
    PRIMARY KEY (address, agent)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX door_views_by_expiry ON door_views (agent, expires_at)
    WHERE expires_at IS NOT NULL;

  -- What an agent pulls. A row that no door view holds any longer is a removal.
  CREATE TABLE feed (
    record INTEGER NOT NULL CHECK (record > 0),
    is_summary INTEGER NOT NULL,
    agent INTEGER NOT NULL,
    holds INTEGER NOT NULL,
    abridged INTEGER NOT NULL,
    seq INTEGER NOT NULL,
    PRIMARY KEY (record, is_summary, agent)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX feed_by_seq ON feed (agent, seq, holds, abridged);

  -- Every declared file, once for each visit. It has a remote key once it has arrived.
  CREATE TABLE media (
    id TEXT NOT NULL,
    org INTEGER NOT NULL,
    visit_id TEXT NOT NULL,
    remote_key TEXT,
    PRIMARY KEY (id, org, visit_id)
  ) STRICT, WITHOUT ROWID;
`;

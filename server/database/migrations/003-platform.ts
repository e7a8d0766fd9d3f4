export const platform = `
  CREATE TABLE api_keys (
    id TEXT PRIMARY KEY,
    org_id TEXT NOT NULL REFERENCES organisations,
    name TEXT NOT NULL,
    secret_hash TEXT NOT NULL UNIQUE,
    created_at TEXT NOT NULL,
    revoked INTEGER NOT NULL DEFAULT 0
  ) STRICT;

  -- The platform's feed: each accepted visit, at the point where there was last news of it.
  CREATE TABLE results (
    org_id TEXT NOT NULL,
    seq INTEGER NOT NULL,
    visit_id TEXT NOT NULL,
    PRIMARY KEY (org_id, seq),
    UNIQUE (visit_id, org_id)
  ) STRICT, WITHOUT ROWID;
`;

export const accounts = `
  CREATE TABLE organisations (
    id TEXT PRIMARY KEY,
    short_name TEXT NOT NULL UNIQUE,
    -- Users' ids derive from their logins and this secret, so an id gives no login away.
    id_seed TEXT NOT NULL
  ) STRICT;
  CREATE UNIQUE INDEX organisations_by_short_id ON organisations (substr(id, -12));

  CREATE TABLE members (
    id TEXT PRIMARY KEY,
    org_id TEXT NOT NULL REFERENCES organisations,
    login TEXT NOT NULL,
    role TEXT NOT NULL,
    display_name TEXT NOT NULL,
    active INTEGER NOT NULL DEFAULT 1,
    password_hash TEXT,
    last_sync_at INTEGER,
    UNIQUE (org_id, login)
  ) STRICT;
  CREATE UNIQUE INDEX members_by_short_id ON members (substr(id, -12));

  -- A session's row outlives its tokens, so that its device can still be reported lost.
  -- After a restore it can name a user whom the backup lacks.
  CREATE TABLE sessions (
    id TEXT PRIMARY KEY,
    user_id TEXT NOT NULL,
    lost INTEGER NOT NULL DEFAULT 0
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX sessions_by_user ON sessions (user_id);

  CREATE TABLE token_pairs (
    id INTEGER PRIMARY KEY,
    session_id TEXT NOT NULL REFERENCES sessions,
    access_hash TEXT NOT NULL UNIQUE,
    refresh_hash TEXT NOT NULL UNIQUE,
    issued_at INTEGER NOT NULL,
    -- 0 from a refresh until the device shows, by using the pair, that it arrived.
    confirmed INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX token_pairs_by_session ON token_pairs (session_id);

  CREATE TABLE sign_in_codes (
    user_id TEXT PRIMARY KEY REFERENCES members,
    code_hash TEXT NOT NULL,
    expires_at INTEGER NOT NULL,
    tries_left INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE applied_revocations (id TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;

  CREATE TABLE audit_entries (
    org_id TEXT NOT NULL REFERENCES organisations,
    id INTEGER NOT NULL,
    at TEXT NOT NULL,
    action TEXT NOT NULL,
    actor_id TEXT,
    subject_id TEXT NOT NULL,
    PRIMARY KEY (org_id, id)
  ) STRICT, WITHOUT ROWID;
`;

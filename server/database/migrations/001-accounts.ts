export const accounts = `
  CREATE TABLE organisations (
    id TEXT PRIMARY KEY,
    short_name TEXT NOT NULL UNIQUE
  ) STRICT;
`;

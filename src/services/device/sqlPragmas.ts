/** Every driver sets these each time it opens a database. */
export const DEVICE_PRAGMAS = [
  'journal_mode = WAL',
  'synchronous = FULL',
  'secure_delete = ON',
  'temp_store = MEMORY',
  // Random ids scatter a pull over the indexes: 32 MB of cache and 64 MB of log spare most rewrites.
  'cache_size = -32768',
  'wal_autocheckpoint = 16000',
];

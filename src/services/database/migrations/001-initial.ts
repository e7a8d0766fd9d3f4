/** Tables are named as the collections on the wire, and columns as the records' fields. */
export const initial = [
  `CREATE TABLE syncState (
    databaseId TEXT, mark TEXT, markNumber INTEGER NOT NULL DEFAULT 0, acceptedAt INTEGER,
    lastSyncAt INTEGER, restoredAt INTEGER, clockOffsetMs INTEGER NOT NULL DEFAULT 0,
    isMidPull INTEGER NOT NULL DEFAULT 0, isViewStale INTEGER NOT NULL DEFAULT 0)`,
  `INSERT INTO syncState DEFAULT VALUES`,

  `CREATE TABLE users (
    id TEXT PRIMARY KEY, role TEXT, displayName TEXT, active INTEGER, rest TEXT)`,

  `CREATE TABLE campaigns (
    id TEXT PRIMARY KEY, name TEXT, type TEXT, status TEXT, startDate TEXT, endDate TEXT,
    templateId TEXT, maxAttempts INTEGER, rest TEXT, search TEXT)`,

  `CREATE TABLE templates (id TEXT PRIMARY KEY, campaignId TEXT, version INTEGER, rest TEXT)`,
  `CREATE INDEX templatesByCampaign ON templates (campaignId)`,

  `CREATE TABLE addresses (
    id TEXT PRIMARY KEY, orgId TEXT, street TEXT, number TEXT, unit TEXT, postcode TEXT,
    city TEXT, lat REAL, lng REAL, accessNotes TEXT, doNotContact INTEGER, rest TEXT,
    search TEXT)`,

  `CREATE TABLE customers (
    id TEXT PRIMARY KEY, addressId TEXT, name TEXT, phone TEXT, connectionStatus TEXT,
    rest TEXT, search TEXT)`,
  `CREATE INDEX customersByAddress ON customers (addressId)`,

  `CREATE TABLE tasks (
    id TEXT PRIMARY KEY, orgId TEXT, campaignId TEXT, addressId TEXT, customerId TEXT,
    assigneeId TEXT, dueDate TEXT, priority TEXT, status TEXT, visitId TEXT, createdAt TEXT,
    createdBy TEXT, updatedAt TEXT, updatedBy TEXT, attemptCount INTEGER, lastAttemptAt TEXT,
    comeBackAt TEXT, declined INTEGER, rest TEXT)`,
  `CREATE INDEX tasksByAddress ON tasks (addressId)`,

  `CREATE TABLE visits (
    id TEXT PRIMARY KEY, taskId TEXT, agentId TEXT, campaignId TEXT, addressId TEXT,
    customerId TEXT, templateId TEXT, submittedAt TEXT, outcomeCode TEXT, outcomeKind TEXT,
    outcomeLabel TEXT, serviceTier TEXT, review TEXT, late TEXT, rest TEXT)`,
  `CREATE INDEX visitsByAddress ON visits (addressId)`,
  `CREATE INDEX visitsByReview ON visits (
    review, submittedAt, campaignId, agentId, addressId, late, outcomeKind, outcomeCode,
    serviceTier)`,

  `CREATE TABLE visitSummaries (
    id TEXT PRIMARY KEY, addressId TEXT, agentId TEXT, submittedAt TEXT, outcomeCode TEXT,
    outcomeLabel TEXT, rest TEXT)`,
  `CREATE INDEX visitSummariesByAddress ON visitSummaries (addressId)`,

  `CREATE TABLE followUps (
    id TEXT PRIMARY KEY, visitId TEXT, taskId TEXT, campaignId TEXT, addressId TEXT,
    customerId TEXT, assigneeId TEXT, type TEXT, dueDate TEXT, note TEXT, status TEXT,
    rest TEXT)`,
  `CREATE INDEX followUpsByAddress ON followUps (addressId)`,
  `CREATE INDEX followUpsByStatus ON followUps (status, dueDate)`,

  `CREATE TABLE attempts (
    id TEXT PRIMARY KEY, taskId TEXT, campaignId TEXT, addressId TEXT, agentId TEXT,
    result TEXT, at TEXT, rest TEXT)`,
  `CREATE INDEX attemptsByAddress ON attempts (addressId)`,

  // `isDone` is the device's own: set once no byte of the household is left on it.
  `CREATE TABLE erasures (id TEXT PRIMARY KEY, addressId TEXT, at TEXT, rest TEXT, isDone INTEGER)`,

  // The server's version of each row that an unsettled operation touched. NULL: it has none.
  `CREATE TABLE shadows (
    collection TEXT, id TEXT, record TEXT, PRIMARY KEY (collection, id)) WITHOUT ROWID`,

  // Rows that the server has taken away, but that a draft or unsent work still needs.
  `CREATE TABLE removals (collection TEXT, id TEXT, PRIMARY KEY (collection, id)) WITHOUT ROWID`,

  // During a pull from the start: the rows that it has not brought again yet.
  `CREATE TABLE unconfirmed (collection TEXT, id TEXT, PRIMARY KEY (collection, id)) WITHOUT ROWID`,

  `CREATE TABLE drafts (
    taskId TEXT PRIMARY KEY, templateId TEXT NOT NULL, mediaIds TEXT NOT NULL,
    content TEXT NOT NULL)`,

  `CREATE TABLE outbox (
    position INTEGER PRIMARY KEY AUTOINCREMENT, id TEXT NOT NULL, entity TEXT NOT NULL,
    action TEXT NOT NULL, updatedAt TEXT NOT NULL, state TEXT NOT NULL DEFAULT 'pending',
    subject TEXT, targetId TEXT, errorCode TEXT, isRetried INTEGER, settledAt INTEGER,
    proof TEXT, isRedacted INTEGER)`,
  `CREATE INDEX outboxByState ON outbox (state, position)`,
  `CREATE INDEX outboxByAge ON outbox (settledAt) WHERE settledAt IS NOT NULL`,
  // Apart from their operations, so that a change of state does not write them again.
  `CREATE TABLE payloads (id TEXT PRIMARY KEY, payload TEXT NOT NULL, replaces TEXT)`,

  `CREATE TABLE uploads (
    mediaId TEXT PRIMARY KEY, visitId TEXT NOT NULL, operationId TEXT NOT NULL,
    kind TEXT NOT NULL, mime TEXT NOT NULL, bytes INTEGER NOT NULL,
    state TEXT NOT NULL DEFAULT 'Pending', subject TEXT, errorCode TEXT,
    failures INTEGER NOT NULL DEFAULT 0, nextTryAt INTEGER, settledAt INTEGER)`,
  `CREATE INDEX uploadsByState ON uploads (state, settledAt)`,

  // The visit for whose sake each file is on the device.
  `CREATE TABLE visitFiles (mediaId TEXT PRIMARY KEY, visitId TEXT NOT NULL)`,

  `CREATE TABLE lastImport (addressId TEXT PRIMARY KEY) WITHOUT ROWID`,
  // The late visits that their agent has been told of.
  `CREATE TABLE toldLate (visitId TEXT PRIMARY KEY) WITHOUT ROWID`,
];

export const sync = {
  title: 'Sync status',
  account: 'Account',
  pending: '{{count, number}} pending',
  failed: '{{count, number}} failed',
  never: {
    idle: 'Not synced yet',
    syncing: 'Syncing…',
    offline: 'Offline',
    paused: 'Paused',
  },
  since: {
    idle: 'Synced {{when}}',
    syncing: 'Syncing…',
    offline: 'Offline · {{when}}',
    paused: 'Paused · {{when}}',
  },
  announce: {
    idle: 'Everything is synced.',
    offline: 'Offline. Your work is saved on this device.',
    paused: 'Sync is paused.',
    failed: 'Some work could not be sent.',
  },
  paused: {
    title: 'Sync is paused',
    message:
      'You can keep working. Sign in again to send your work to the office.',
    action: 'Sign in again',
  },
  failedFiles_one: '{{count}} file could not be uploaded.',
  failedFiles_other: '{{count}} files could not be uploaded.',
  retryAll: 'Retry all',
  clock: {
    title: 'This device’s clock is wrong',
    message:
      'Your work still counts. Set the date and time to automatic, so that Today shows the right tasks.',
  },
  storage: {
    title: 'Storage is almost full',
    message:
      'Only {{size}} is free. Make room so that photos and visits can be saved.',
  },
  sending: {
    now: 'Sending to the server. You can leave this page.',
    later:
      'It is saved on this device, and goes to the server with the next sync.',
    arrived: 'The server has it all.',
    refused: 'The server refused some changes. Sync status says which.',
  },
  lastSync: 'Last sync',
  syncNow: 'Sync now',
  allSent: {
    title: 'Nothing waiting',
    hint: 'The office has all the work that you have submitted.',
  },
  failedSection: 'Refused by the server',
  pendingSection: 'Waiting to be sent',
  uploadsSection: 'Uploads',
  uploadState: { Pending: 'Pending', Uploading: 'Uploading', Failed: 'Failed' },
  nextTry: 'Next try at {{time}}',
  file: '{{kind}} from {{subject}}',
  retryItem: 'Retry: {{item}}',
  discard: 'Discard',
  discardConfirm: 'Discard change',
  discardItem: 'Discard: {{item}}',
  discardQuestion: {
    title: 'Discard this change?',
    message: '“{{item}}” will not reach the office.',
  },
  reopen: 'Reopen as draft',
  reopenItem: 'Reopen as draft: {{item}}',
  notice: {
    assigned_one: 'New task',
    assigned_other: '{{count, number}} new tasks',
    updated_one: 'Task updated',
    updated_other: '{{count, number}} tasks updated',
    cancelled_one: 'Task cancelled',
    cancelled_other: '{{count, number}} tasks cancelled',
    open: 'Open My Tasks to see what changed.',
  },
  unknownSubject: 'a removed record',
  operations: {
    campaign: {
      save: 'Campaign {{subject}} saved',
      delete: 'Campaign {{subject}} deleted',
    },
    address: {
      save: 'Address {{subject}} saved',
      delete: 'Address {{subject}} deleted',
      allowContact: 'Contact allowed at {{subject}}',
    },
    customer: {
      save: 'Customer {{subject}} saved',
      delete: 'Customer {{subject}} deleted',
    },
    task: {
      save: 'Task at {{subject}} saved',
      cancel: 'Task at {{subject}} cancelled',
      start: 'Task at {{subject}} started',
      sendAgain: 'Task at {{subject}} sent out again',
    },
    visit: {
      submit: 'Visit at {{subject}}',
      accept: 'Visit at {{subject}} accepted',
      return: 'Visit at {{subject}} returned',
      dismiss: 'Visit at {{subject}} dismissed',
      withdrawConsent: 'Consent at {{subject}} withdrawn',
    },
    export: { record: 'Export noted for the audit trail' },
    followUp: {
      done: 'Follow-up at {{subject}} done',
      convert: 'Follow-up at {{subject}} made a task',
    },
    attempt: {
      record: 'Door attempt at {{subject}}',
      undo: 'Door attempt at {{subject}} undone',
    },
  },
};

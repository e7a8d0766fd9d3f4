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
  lastSync: 'Last sync',
  syncNow: 'Sync now',
  allSent: {
    title: 'Nothing waiting',
    hint: 'The office has all the work that you have submitted.',
  },
  failedSection: 'Failed',
  pendingSection: 'Waiting to be sent',
  uploadsSection: 'Uploads',
  andMore: '…and {{count, number}} more',
  uploadState: { Pending: 'Pending', Uploading: 'Uploading', Failed: 'Failed' },
  nextTry: 'Next try at {{time}}',
  file: '{{kind}} from {{subject}}',
  retryItem: 'Retry: {{item}}',
  discard: 'Discard',
  discardItem: 'Discard: {{item}}',
  discardQuestion: {
    title: 'Discard this change?',
    message: '“{{item}}” will not reach the office.',
  },
  reopen: 'Reopen as draft',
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
    },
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

export const privacy = {
  customer: 'Customer',
  edit: 'Edit',
  address: 'Address',
  accessNotes: 'Access notes',
  consents: { title: 'Consents', none: 'No consent has been given.' },
  work: {
    title: 'Tasks and visits',
    none: 'Nobody has been sent to this customer yet.',
    task: 'Task, due {{date}}',
    visit: 'Visit, {{when}}',
    files_one: '{{count, number}} file',
    files_other: '{{count, number}} files',
    followUps_one: '{{count, number}} follow-up',
    followUps_other: '{{count, number}} follow-ups',
    attempts_one: '{{count, number}} door attempt',
    attempts_other: '{{count, number}} door attempts',
  },
  export: {
    action: 'Export all data',
    progress: 'Gathering the files',
    done: 'Exported, and noted in the audit trail.',
  },
  withdrawal: {
    record: 'Record withdrawal',
    question: 'Has the household withdrawn this consent?',
    effect:
      'It will show as withdrawn everywhere, beside the original. This cannot be undone.',
    done: 'The withdrawal is recorded.',
    mark: 'Withdrawn',
    since: 'Withdrawn on {{when}}',
    flag: 'Consent withdrawn',
    flagMessage:
      'The household has since withdrawn a consent that it gave at this visit.',
  },
  erasure: {
    title: 'Erasure',
    how: 'If the household asks to be erased, send this command to whoever runs your Lintel server.',
    effect:
      'It removes names, phone, notes, location, photos, files and signatures for good, and cancels open tasks. Outcomes and counts stay.',
  },
  erased: {
    title: 'Personal data erased',
    message:
      'This household’s data was erased on {{when}}. Outcomes and counts remain.',
    answer: 'Not answered, or erased',
    customerAt: 'a customer at {{door}}',
  },
};

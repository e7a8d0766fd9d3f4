export const attempts = {
  open: 'No visit…',
  meaning: {
    NoAnswer: 'Nobody came to the door',
    NoAccess: 'The door cannot be reached',
    Declined: 'No visit for this campaign',
    DoNotContact: 'No visits for any campaign',
  },
  addDetails: 'Add a note or a time',
  note: 'Note',
  comeBack: 'Come back',
  anyTime: 'No set time',
  thenChoose: 'Choose a result below to save.',
  comeBackAt: 'Come back: {{when}}',
  resultAt: '{{result}} at {{place}}',
  undone: 'Taken back',
  tries_one: '{{made}} of {{count}} try',
  tries_other: '{{made}} of {{count}} tries',
  noContact: {
    agent:
      'This household wants no visits or calls. Only the office can lift this.',
    planner:
      'This household wants no visits or calls. Its tasks cannot be started, and it takes no new ones.',
  },
  allow: {
    action: 'Allow contact',
    title: 'Allow contact again?',
    hint: 'Agents will be able to visit this address. Your name and reason are kept with it.',
    reason: 'Reason',
    done: 'Contact is allowed again',
  },
};

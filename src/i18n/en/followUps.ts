export const followUps = {
  count_one: '{{count, number}} open follow-up',
  count_other: '{{count, number}} open follow-ups',
  sort: 'Sort by due date',
  order: { earliest: 'Earliest first', latest: 'Latest first' },
  type: 'Type',
  note: 'Note',
  dueDate: 'Due date',
  empty: {
    title: 'No open follow-ups',
    agent: 'Add one during a visit, and it waits for you here.',
    planner: 'Follow-ups that agents add during their visits appear here.',
  },
  done: {
    action: 'Mark done',
    question: 'Mark this follow-up done?',
    effect: 'The follow-up at {{place}} leaves the list for good.',
    result: 'Follow-up done',
  },
  convert: {
    action: 'Convert to task',
    question: 'Convert this follow-up?',
    effect: 'It becomes a new task at {{place}}, due on the same day.',
    result: 'Task created',
  },
  openTask: 'Open task',
  openOrigin: 'Open the task it came from',
};

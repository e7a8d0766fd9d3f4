import { terms } from './terms';

export const workList = {
  newTask: 'New task',
  handOut: 'Hand out',
  handOverToday: 'Hand over today’s tasks',
  search: 'Street or name',
  filters: 'Filters',
  address: 'Address',
  customer: 'Customer',
  campaign: 'Campaign',
  agent: 'Agent',
  dueDate: 'Due date',
  priority: 'Priority',
  status: 'Status',
  noAgents: 'Invite an agent first, on the Agents tab.',
  count_one: '{{count}} task',
  count_other: '{{count, number}} tasks',
  empty: {
    title: 'No tasks yet',
    hint: 'Make one with New task, or import a district’s addresses and hand them out.',
  },
  states: {
    ...terms.taskStatus,
    Today: 'Due today',
    Overdue: 'Overdue',
    Open: 'Open',
    Waiting: 'Waiting for the office',
    Done: 'Done',
    Live: 'Not cancelled',
  },
  editor: {
    edit: 'Edit task',
    save: 'Save task',
    saved: 'Task saved',
    where: 'What and where',
    who: 'Who and when',
    fixed:
      'Campaign and address are fixed, since the agent may be at this door without a connection.',
    noCampaigns: 'Create a campaign first, on the Campaigns tab.',
    noCustomer: 'No particular customer',
  },
  bulk: {
    reassign: 'Reassign',
    reschedule: 'Reschedule',
    prioritise: 'Set priority',
    sendAgain: 'Send out again',
    cancel: 'Cancel tasks',
    sendAgainHint:
      'Each door goes back on its agent’s list, with all its tries, unless it is marked “Do not contact”.',
    newAgent: 'New agent',
    cancelWarning:
      'Cancelling is final. A visit that an agent has already submitted still comes to Review.',
    saving: 'Saving the changes',
    leftOut_one:
      '{{count}} task stays as it is: it is past this change, or already has it.',
    leftOut_other:
      '{{count, number}} tasks stay as they are: they are past this change, or already have it.',
    changed_one: '{{count}} task changed',
    changed_other: '{{count, number}} tasks changed',
    confirm: {
      reassign_one: 'Reassign {{count}} task',
      reassign_other: 'Reassign {{count, number}} tasks',
      reschedule_one: 'Reschedule {{count}} task',
      reschedule_other: 'Reschedule {{count, number}} tasks',
      prioritise_one: 'Change {{count}} task',
      prioritise_other: 'Change {{count, number}} tasks',
      sendAgain_one: 'Send out {{count}} task',
      sendAgain_other: 'Send out {{count, number}} tasks',
      cancel_one: 'Cancel {{count}} task',
      cancel_other: 'Cancel {{count, number}} tasks',
    },
  },
};

export const review = {
  counts: {
    waiting: 'To review',
    followUps: 'Follow-ups',
  },
  list: 'List',
  lists: {
    Pending: 'To review',
    FollowUps: 'Open follow-ups',
    Accepted: 'Accepted',
    Returned: 'Returned',
    Dismissed: 'Dismissed',
    All: 'All visits',
    Counted: 'Campaign results',
  },
  search: 'Search addresses',
  filters: 'Filters',
  liftFilter: 'Remove a filter',
  count_one: '{{count}} visit',
  count_other: '{{count, number}} visits',
  emptyQueue: {
    title: 'Nothing to review',
    hint: 'Visits appear here as soon as agents submit them.',
  },
  emptyList: {
    title: 'No visits in this list',
    hint: 'It fills as visits are submitted and reviewed.',
  },

  visit: 'Visit',
  position: '{{position, number}} of {{total, number}}',
  previous: 'Previous',
  previousVisit: 'Previous visit',
  nextVisit: 'Next visit',
  openTask: 'Open task',
  agent: 'Agent',
  submitted: 'Submitted',
  campaign: 'Campaign',
  customer: 'Customer',
  reviewed: 'Reviewed',
  byAt: '{{name}}, {{moment}}',
  resubmitted: 'Resubmitted',
  returnedWith: 'Returned with this comment',
  answerTo: 'Resubmitted after this comment',
  files_one: '{{received}} of {{count}} file received',
  files_other: '{{received}} of {{count}} files received',
  flags: {
    late: 'Arrived late',
    lateBecause: {
      Cancelled:
        'The office cancelled the task. It stays cancelled, whether the visit is accepted or dismissed.',
      Reassigned:
        'The office gave the task to another agent. It stays with them, whether the visit is accepted or dismissed.',
      Superseded:
        'Another visit for this task arrived first. Accepting or dismissing this one does not change the task.',
    },
    noSignature: 'Signature not received',
    filesFollow: 'What is missing follows when the agent’s phone is online.',
    farAway: 'Far from the address',
    distance: 'The visit was recorded {{metres, number}} m away.',
    wrongClock: 'Phone clock was wrong',
    slow: 'It ran about {{time}} slow, so the times below are too early.',
    fast: 'It ran about {{time}} fast, so the times below are too late.',
    minutes: '{{amount}} minutes',
    hours: '{{amount}} hours',
    days: '{{amount, number}} days',
  },

  accept: 'Accept',
  return: 'Return',
  dismiss: 'Dismiss',
  decided: {
    accept: 'Accepted: {{door}}',
    return: 'Returned: {{door}}',
    dismiss: 'Dismissed: {{door}}',
  },
  acceptEarly: {
    title: 'Accept with files missing?',
    message:
      '{{files}}. What is missing can still arrive, but an accepted visit cannot be returned.',
    confirm: 'Accept anyway',
  },
  returning: {
    title: 'Return to the agent',
    comment: 'Comment',
    hint: 'Say what to correct. The agent sees this on the task.',
    confirm: 'Return visit',
  },
  dismissal: {
    title: 'Dismiss this visit?',
    message:
      'It is kept, but does not count in the campaign’s results. This cannot be undone.',
  },
  bulk: {
    accept: 'Accept selected',
    checking: 'Checking the visits…',
    accepting: 'Accepting the visits…',
    title_one: 'Accept {{count}} visit?',
    title_other: 'Accept {{count, number}} visits?',
    final: 'This cannot be undone.',
    leftOut_one:
      'This cannot be undone. {{count}} marked visit is left out for you to look at.',
    leftOut_other:
      'This cannot be undone. {{count, number}} marked visits are left out for you to look at.',
    confirm_one: 'Accept {{count}} visit',
    confirm_other: 'Accept {{count, number}} visits',
    done_one: '{{count}} visit accepted',
    done_other: '{{count, number}} visits accepted',
    allMarked: 'Marked visits need a look. Open each one to accept it.',
  },
};

export const handOut = {
  title: 'Hand out work',
  doors: 'Which doors',
  lastImport: 'Only the last import ({{count, number}})',
  withoutTask: 'No task in this campaign yet',
  places: { postcode: 'Postcodes', street: 'Streets' },
  typeForMore: 'Type to find others.',
  doorCount_one: '{{count}} door',
  doorCount_other: '{{count, number}} doors',
  taken_one:
    '{{count}} address is skipped: it already has a task in this campaign.',
  taken_other:
    '{{count, number}} addresses are skipped: they already have a task in this campaign.',
  banned_one: '{{count}} address is skipped: it is marked “Do not contact”.',
  banned_other:
    '{{count, number}} addresses are skipped: they are marked “Do not contact”.',
  allAgents: 'All agents',
  chooseOne: 'Choose at least one.',
  firstDay: 'First day',
  doorsPerDay: 'Doors per day',
  workingDays: 'Working days',
  plan: 'Plan',
  noPlan:
    'Choose doors, a campaign and agents to see who goes where, and when.',
  outsideCampaign:
    'This plan has days outside the campaign, which runs from {{start}} to {{end}}.',
  moreAgents: 'Show more agents',
  nothing: 'No doors to hand out',
  save_one: 'Create {{count}} task',
  save_other: 'Create {{count, number}} tasks',
  saving: 'Creating the tasks',
  saved_one: '{{count}} task created',
  saved_other: '{{count, number}} tasks created',
};

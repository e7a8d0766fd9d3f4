import { canKnock, foldOf, officeDecisionOn } from '../../domain/doorState';

const at = (day, hour) => `2027-03-${day}T${hour}:00:00.000Z`;
const NOON = { dayStart: at(10, '00'), now: at(10, 12) };
const TRIED = {
  status: 'Assigned',
  maxAttempts: 3,
  attemptCount: 1,
  lastAttemptAt: at(10, '09'),
  updatedAt: at('01', '09'),
};

test.each([
  [
    'an untried door stays in the walk',
    { attemptCount: undefined, lastAttemptAt: undefined },
    undefined,
  ],
  ['a door tried today folds away', {}, 'TriedToday'],
  ['it comes back the next day', { lastAttemptAt: at('09', 23) }, undefined],
  ['it stays folded before its time', { comeBackAt: at(10, 13) }, 'TriedToday'],
  ['it comes back at its time', { comeBackAt: at(10, 12) }, undefined],
  [
    'a door that declined waits for the office, on later days too',
    { declined: true, lastAttemptAt: at('02', 10) },
    'WaitingForOffice',
  ],
  [
    'so does one that has had its tries',
    { attemptCount: 3 },
    'WaitingForOffice',
  ],
  [
    'a campaign can allow more tries',
    { attemptCount: 3, maxAttempts: 4 },
    'TriedToday',
  ],
  [
    'a visited door is not folded',
    { status: 'Submitted', attemptCount: 3 },
    undefined,
  ],
  [
    'a return does not hide behind earlier tries',
    { status: 'Returned', updatedAt: at(10, 11) },
    undefined,
  ],
  [
    'a try after the return folds the door again',
    { status: 'Returned' },
    'TriedToday',
  ],
])('%s', (_name, fields, fold) => {
  expect(foldOf({ ...TRIED, ...fields }, NOON)).toBe(fold);
});

test.each([
  ['InProgress', 'me', false, undefined],
  ['Cancelled', 'other', true, 'Cancelled'],
  ['Assigned', 'other', false, 'Reassigned'],
  ['InProgress', 'me', true, 'Reassigned'],
  ['Accepted', 'me', true, undefined],
])(
  'a task that is %s, held by %s, removed: %s, reads as %s by the office',
  (status, assigneeId, isRemoved, decision) => {
    expect(officeDecisionOn({ status, assigneeId, isRemoved }, 'me')).toBe(
      decision,
    );
  },
);

test('an agent knocks only for their own open task, where contact is allowed', () => {
  expect(canKnock({ status: 'Returned' })).toBe(true);
  expect(canKnock({ status: 'Submitted' })).toBe(false);
  expect(canKnock({ status: 'Assigned', decision: 'Reassigned' })).toBe(false);
  expect(canKnock({ status: 'Assigned', doNotContact: true })).toBe(false);
});

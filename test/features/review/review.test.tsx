import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { declareMedia, intent, newVisit } from '../../support/samples';
import { confirm, press, setUpScreens, type } from '../../support/screens';
import { submitVisit } from '../../support/submitted';
import { signIn } from '../../support/wire';

const stage = setUpScreens();
let agent;
let app;

beforeEach(async () => {
  agent = await signIn(stage.server.url, stage.agents[0]);
});

const submit = options => submitVisit(stage.office, agent, options);
const cancel = ({ taskId }) => [intent('task/cancel', { id: taskId })];
const photos = count =>
  Array.from({ length: count }, () => declareMedia('photo'));

async function openReview() {
  app = await stage.open(stage.planners[0]);
  await press('Review', 'tab');
}

async function openVisit() {
  await openReview();
  await press(/^Eschenstraße 4/);
}

async function onServer({ visitId, taskId }) {
  await app.sync();
  await stage.office.pull();
  const { visits, tasks } = stage.office.view;
  return { review: visits.get(visitId).review, task: tasks.get(taskId).status };
}

test('accepting a visit ends its task and moves it to the accepted ones', async () => {
  const door = await submit();
  await openVisit();
  await press('Accept');
  await screen.findByText('Nothing to review');
  expect(await onServer(door)).toEqual({
    review: 'Accepted',
    task: 'Accepted',
  });

  await press('Accepted', 'radio');
  await press(/^Eschenstraße 4/);
  expect(await screen.findByText(/^Petra Planner, /)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Return' })).toBeNull();
});

test('accepting with files missing takes a confirmation', async () => {
  const door = await submit({ visit: { attachments: photos(3) }, unsent: 1 });
  await openVisit();
  await press('Accept');
  await screen.findByText(/^2 of 3 files received\. /);
  await press('Cancel');
  expect((await onServer(door)).review).toBe('Pending');

  await press('Accept');
  await press('Accept anyway');
  await screen.findByText('Nothing to review');
  expect((await onServer(door)).review).toBe('Accepted');
});

test('a return needs a comment, and the resubmitted visit shows it with what changed', async () => {
  const door = await submit();
  await openVisit();
  await press('Return');
  await type('Comment', '  ');
  await press('Return visit');
  await screen.findByText('Fill this in.');
  await type('Comment', 'Measure again');
  await press('Return visit');
  await screen.findByText('Nothing to review');
  expect(await onServer(door)).toEqual({
    review: 'Returned',
    task: 'Returned',
  });

  const answers = { owner: true, distance: 21 };
  await agent.must([newVisit(door, { answers, afterReturnOf: door.visitId })]);
  await app.sync();
  await press(/^Eschenstraße 4/);
  expect(await screen.findByText('Measure again')).toBeOnTheScreen();
  expect(screen.getByText('21')).toBeOnTheScreen();
  expect(screen.getByText(/12\.5/)).toBeOnTheScreen();
});

test('a late visit says why, and is dismissed in place of returned', async () => {
  const door = await submit({ meanwhile: cancel });
  await openVisit();
  await screen.findByText(/^The office cancelled the task/);
  expect(screen.queryByRole('button', { name: 'Return' })).toBeNull();
  await press('Dismiss');
  await confirm('Dismiss this visit?', 'Dismiss');
  await screen.findByText('Nothing to review');
  expect(await onServer(door)).toEqual({
    review: 'Dismissed',
    task: 'Cancelled',
  });
});

test('a visit begun before the form changed is shown with its old questions', async () => {
  const questions = [
    { id: 'floor', label: 'Which floor?', type: 'text', required: true },
  ];
  await submit({
    meanwhile: ({ campaignId }) => [
      intent('campaign/save', {
        id: campaignId,
        template: { id: randomUUID(), questions },
      }),
    ],
  });
  await openVisit();
  expect(await screen.findByText('Metres to the street')).toBeOnTheScreen();
  expect(screen.getByText('12.5')).toBeOnTheScreen();
  expect(screen.queryByText('Which floor?')).toBeNull();
});

test('a bulk accept leaves out what is unticked, and every visit that deserves a look', async () => {
  const yesterday = new Date(Date.now() - 86_400_000).toISOString();
  const cases = [
    {},
    {},
    {},
    { meanwhile: cancel },
    { unsent: 1 },
    { visit: { geo: { lat: 52.51, lng: 13.4, accuracyM: 8 } } },
    { sentAt: yesterday },
  ];
  const doors = [];
  for (const [index, options] of cases.entries()) {
    const address = { number: `${index + 1}`, lat: 52.5, lng: 13.4 };
    doors.push(await submit({ address, ...options }));
  }
  await openReview();
  await press('Select all 7');
  for (const mark of [
    'Arrived late',
    'Signature not received',
    'Far from the address',
    'Phone clock was wrong',
  ]) {
    expect(screen.getByText(mark)).toBeOnTheScreen();
  }
  await press('Select Eschenstraße 3', 'checkbox');
  await press('Accept selected');
  await screen.findByText(/4 marked visits are left out/);
  await press('Accept 2 visits');
  await screen.findByText('5 visits');

  await onServer(doors[0]);
  expect(
    doors.map(({ visitId }) => stage.office.view.visits.get(visitId).review),
  ).toEqual([...Array(2).fill('Accepted'), ...Array(5).fill('Pending')]);
});

test('search finds a visit by its street in plain letters', async () => {
  await submit();
  await submit({ address: { street: 'Müllerstraße' } });
  await openReview();
  await screen.findByText('2 visits');
  await type('Search addresses', 'mullerstrasse');
  await screen.findByText('1 visit');
  expect(screen.getByText('Müllerstraße 4')).toBeOnTheScreen();
  await type('Search addresses', '%');
  await press('Clear filters');
  expect(await screen.findByText('2 visits')).toBeOnTheScreen();
});

import { fireEventAsync, screen } from '@testing-library/react-native';
import { intent, newCampaign, QUESTIONS } from '../../support/samples';
import {
  choose,
  confirm,
  press,
  setUpScreens,
  type,
} from '../../support/screens';

const stage = setUpScreens();
let app;

async function openNew() {
  app = await stage.open(stage.planners[0]);
  await screen.findByText('No campaigns yet');
  await press('New campaign');
}

async function openStored(fields?) {
  const campaign = newCampaign(fields);
  await stage.office.must([campaign]);
  app = await stage.open(stage.planners[0]);
  await press(/^Spring fibre/);
  await screen.findByText('Form version 1');
  return campaign.payload;
}

async function onServer() {
  await app.sync();
  await stage.office.pull();
  const { campaigns, templates } = stage.office.view;
  return [...campaigns.values()].map(campaign => ({
    ...campaign,
    questions: templates.get(campaign.templateId).questions,
  }));
}

async function save() {
  await press('Save');
  await screen.findByText('Campaign saved');
  return onServer();
}

test('a new campaign says what is wrong beside each field, and saves once it is mended', async () => {
  await openNew();
  await press('Survey', 'radio');
  await type('Tries per door', '0');
  await press('Add question');
  await type('Question', 'Depth');
  await choose('Answer type', 'Number');
  await type('Minimum', '0,5');
  await type('Maximum', '-1');
  await press('Save');
  expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
  expect(screen.getByText('Enter 1 or more.')).toBeOnTheScreen();
  expect(
    screen.getByText('The maximum is below the minimum.'),
  ).toBeOnTheScreen();

  await type('Name', 'Ducts');
  await type('Tries per door', '5');
  await type('Maximum', '2');
  const [saved] = await save();
  expect(saved).toMatchObject({
    name: 'Ducts',
    type: 'Survey',
    status: 'Draft',
    maxAttempts: 5,
    outcomeCodes: [{ kind: 'Ready' }, { kind: 'NotReady' }, { kind: 'Other' }],
    questions: [{ label: 'Depth', type: 'number', min: 0.5, max: 2 }],
  });
});

test('the ready survey has all six types, and its preview asks a conditional question only when due', async () => {
  await openNew();
  await press(/^Fibre site survey/);
  await press('Preview');
  await screen.findByText('Is there a usable duct?');
  expect(screen.queryByText('Which surfaces must be opened?')).toBeNull();
  await fireEventAsync.press(screen.getAllByRole('radio', { name: 'No' })[0]);
  expect(screen.getByText('Which surfaces must be opened?')).toBeOnTheScreen();
  await press('Close');

  await type('Name', 'Ducts');
  const [saved] = await save();
  expect(saved.type).toBe('Survey');
  expect(new Set(saved.questions.map(question => question.type)).size).toBe(6);
});

test('saving makes the next version, and keeps what a colleague changed meanwhile', async () => {
  const { id } = await openStored();
  await press('Move question 3 up');
  await press('Delete question 1');
  await confirm('Delete this from the form?', 'Delete');
  await press('Add outcome');
  await type('Label', 'Moving out');
  await stage.office.must([
    intent('campaign/save', { id, offer: 'A free router' }),
  ]);
  await app.sync();

  expect(await save()).toMatchObject([
    {
      templateVersion: 2,
      offer: 'A free router',
      questions: [{ id: 'provider' }, { id: 'distance' }],
      outcomeCodes: [{ code: 'yes' }, { code: 'no' }, { code: 'MOVING_OUT' }],
      consentTexts: [{ version: 1 }],
    },
  ]);
});

test('a move or a deletion that would break a condition is refused, with the reason', async () => {
  await openStored();
  await press(/^2\. Metres to the street/);
  await choose('When to ask', 'Depending on 1. Do you own the home?');
  await choose('Only if the answer is', 'No');
  for (const action of [
    'Move question 2 up',
    'Move question 1 down',
    'Delete question 1',
  ]) {
    await press(action);
    expect(
      screen.getByText(/^Question 2 depends on question 1,/),
    ).toBeOnTheScreen();
  }

  const [{ questions }] = await save();
  expect(questions).toMatchObject([
    { id: 'owner' },
    { id: 'distance', showIf: { questionId: 'owner', equals: false } },
    { id: 'provider' },
  ]);
});

test('a duplicate is a new draft with the same form, conditions and tiny numbers included', async () => {
  const showIf = { questionId: 'distance', equals: 0 };
  await openStored({
    questions: [
      ...QUESTIONS,
      { id: 'loss', label: 'Loss', type: 'number', min: 1e-7, showIf },
    ],
  });
  await press('Activate');
  await screen.findByText('Campaign activated');
  await press('Duplicate');
  await screen.findByDisplayValue('Spring fibre (copy)');

  const campaigns = await save();
  const [original, copy] = campaigns.sort(
    (a, b) => a.name.length - b.name.length,
  );
  expect([original.status, copy.status]).toEqual(['Active', 'Draft']);
  expect(copy.questions).toEqual(original.questions);
  expect(copy.consentTexts).toEqual(original.consentTexts);
});

test('a draft can be deleted', async () => {
  await openStored();
  await press('Delete');
  await confirm('Delete “Spring fibre”?', 'Delete');
  await screen.findByText('No campaigns yet');
  expect(await onServer()).toEqual([]);
});

test('an active campaign can be closed, but not deleted', async () => {
  await openStored();
  await press('Activate');
  await press('Close campaign');
  await confirm('Close “Spring fibre”?', 'Close campaign');
  await screen.findByRole('button', { name: 'Reopen' });
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  expect(await onServer()).toMatchObject([
    { status: 'Closed', templateVersion: 1 },
  ]);
});

test('leaving with unsaved changes asks first', async () => {
  await openNew();
  await type('Name', 'Half typed');
  await press('Back');
  await press('Keep editing');
  expect(screen.getByDisplayValue('Half typed')).toBeOnTheScreen();
  await press('Back');
  await press('Discard changes');
  expect(await screen.findByText('No campaigns yet')).toBeOnTheScreen();
});

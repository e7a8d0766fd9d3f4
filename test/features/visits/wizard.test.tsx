import { fireEventAsync, screen } from '@testing-library/react-native';
import { LIMITS } from '../../../domain/limits';
import { intent, newCampaign, PDF, QUESTIONS } from '../../support/samples';
import {
  choose,
  confirm,
  press,
  setUpScreens,
  type,
} from '../../support/screens';
import {
  answerAndConsent,
  chooseOutcome,
  consent,
  dayFromNow,
  nextTo,
  openWithDoors,
  sign,
  startVisit,
  submit,
  untilStep,
} from '../../support/screens/doors';

const stage = setUpScreens();

const EVERY_TYPE = [
  ...QUESTIONS,
  { id: 'entry', label: 'Entry', type: 'single', options: ['Cellar', 'Roof'] },
  {
    id: 'blocks',
    label: 'In the way',
    type: 'multi',
    options: ['Wall', 'Tree'],
  },
  { id: 'socket', label: 'The socket', type: 'photo' },
].map(question => ({ ...question, required: true }));

test('all eight steps reach the office, for a household that it did not know', async () => {
  const { device, onServer } = await openWithDoors(
    stage,
    [{ task: { customerId: undefined } }],
    { campaign: newCampaign({ questions: EVERY_TYPE }) },
  );
  await press('Eschenstraße 4');
  await press('Start visit');
  await press('Record location');
  await screen.findByText('Accurate to 8 m');
  await press('Confirm address');

  await press('No', 'radio');
  await type('Metres to the street', '0');
  await type('Current provider', '   ');
  await press('Next');
  await screen.findByText('Enter an answer.');
  expect(screen.getAllByRole('alert')).toHaveLength(4);
  await type('Current provider', ' Kabel Nord ');
  await choose('Entry', 'Roof');
  await press('Tree', 'checkbox');
  await press('Photo');
  await press('Take photo');
  await type('Caption for Photo 1', 'Behind the boiler');

  await nextTo('Consent');
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  await press('My details may be stored.', 'checkbox');
  await type('Consent given by', 'Ida Roth');
  await nextTo('Attachments');
  device.controls.pickNext(PDF, 'plan.pdf');
  await press('File');
  await screen.findByText('2 of 20');
  await chooseOutcome();
  await type('Phone', '030 23125001');
  await nextTo('Follow-up');
  await press('Call', 'radio');
  await press('Next week', 'radio');
  await sign();
  await submit();

  const [visit] = await onServer('visits');
  expect(visit).toMatchObject({
    geo: { accuracyM: 8 },
    answers: {
      owner: false,
      distance: 0,
      provider: 'Kabel Nord',
      entry: 'Roof',
      blocks: ['Tree'],
      socket: [visit.media[0].id],
    },
    consents: [{ accepted: true, givenBy: 'Ida Roth', textVersion: 1 }],
    media: [
      { caption: 'Behind the boiler' },
      { name: 'plan.pdf' },
      { kind: 'signature' },
    ],
    serviceTier: 'Fibre 300',
    household: { name: 'Ida Roth', phone: '030 23125001' },
    followUp: { type: 'Call', dueDate: dayFromNow(7) },
    signature: { signerName: 'Ida Roth' },
  });

  await stage.office.must([intent('visit/accept', { id: visit.id })]);
  expect(await onServer('customers')).toContainEqual(
    expect.objectContaining(visit.household),
  );
});

test('a hidden question is not required, and its answer is not sent', async () => {
  const landlord = {
    id: 'landlord',
    label: 'Landlord',
    type: 'text',
    required: true,
    showIf: { questionId: 'owner', equals: false },
  };
  const campaign = newCampaign({
    questions: [QUESTIONS[0], landlord],
    consentTexts: [],
  });
  const { onServer } = await openWithDoors(stage, [{}], { campaign });
  await startVisit();

  await press('No', 'radio');
  await type('Landlord', 'Wohnbau Ost');
  await press('Yes', 'radio');
  expect(screen.queryByLabelText('Landlord')).toBeNull();
  await press('Step 5: Outcome');
  await press('Not interested', 'radio');
  // Without a consent there is nothing to sign.
  await press('Step 8: Review');
  await submit();

  expect((await onServer('visits'))[0].answers).toEqual({ owner: true });
});

test('a file that is too large, of another type or the twenty-first is turned away', async () => {
  const { controls } = (await openWithDoors(stage)).device;
  await answerAndConsent();
  async function attach(content, answer, name = 'plan.pdf') {
    controls.pickNext(content, name);
    await fireEventAsync.press(screen.getByText('File'));
    await screen.findByText(answer);
  }

  await attach(
    Buffer.alloc(LIMITS.fileBytes + 1, PDF),
    'This file is larger than 15 MB.',
  );
  await attach(
    'Not a PDF at all',
    'Only PDF files and images can be attached.',
  );
  for (let count = 1; count <= 20; count++) {
    await attach(PDF, `${count} of 20`, `${count}.pdf`);
  }
  await attach(PDF, 'A visit holds at most 20 photos and files.');

  await press('Remove 20.pdf');
  await confirm('Remove 20.pdf?', 'Remove');
  expect(await screen.findByText('19 of 20')).toBeOnTheScreen();
});

test('neither a slow location nor a refused camera holds the visit up', async () => {
  const locate = () => new Promise(() => {});
  const { controls } = (await openWithDoors(stage, [{}], { locate })).device;
  controls.cameraAccess = 'refused';
  await press(/^Start visit at/);
  await press('Record location');
  await press('Confirm address');
  await press('Yes', 'radio');
  await consent();

  await press('Photo');
  await press('Open settings');

  expect(controls.settingsOpened).toBe(1);
  await nextTo('Outcome');
});

test('a dot is no signature, and changing what was signed clears it after a warning', async () => {
  await openWithDoors(stage);
  await answerAndConsent();
  await chooseOutcome();
  await press('Step 7: Signature');
  expect(screen.getByLabelText('Signer’s name')).toHaveDisplayValue(
    'Household Müller',
  );
  await fireEventAsync.press(screen.getByLabelText('Signature pad'), {
    strokes: [[{ x: 5, y: 5 }]],
  });
  await press('Next');
  await screen.findByText(/A dot is not enough/);
  await sign();

  await press('Step 5: Outcome');
  await type('Notes', 'Notes are not signed');
  await press('Fibre 1000', 'radio');
  await confirm('Change what was signed?', 'Keep');
  expect(screen.getByRole('radio', { name: 'Fibre 300' })).toBeChecked();
  await press('Fibre 1000', 'radio');
  await confirm('Change what was signed?', 'Change');

  await press('Step 8: Review');
  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  await press(/^A signature is needed/);
  await untilStep('Signature');
});

test('a long consent can be read in full, and agreed to there', async () => {
  const text = `${'My details may be stored. '.repeat(20)}The end.`;
  const campaign = newCampaign({
    questions: [],
    consentTexts: [{ id: 'data', text, mandatory: true }],
  });
  await openWithDoors(stage, [{}], { campaign });
  await startVisit();
  await nextTo('Consent');

  await press('Read in full');
  await confirm(text, 'I agree');

  expect(screen.getByRole('checkbox')).toBeChecked();
});

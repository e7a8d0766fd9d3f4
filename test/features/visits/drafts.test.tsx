import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DAY } from '../../../domain/time';
import { intent, QUESTIONS } from '../../support/samples';
import { confirm, press, setUpScreens, type } from '../../support/screens';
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

async function restartAndContinue({ controls }) {
  await stage.open(undefined, { directory: controls.directory });
  await press('Continue visit at Eschenstraße 4');
}

async function fillInAndSign() {
  await answerAndConsent();
  await chooseOutcome();
  await sign();
}

test('a draft outlasts the app being killed in the middle of a word, or with the camera open', async () => {
  const { device } = await openWithDoors(stage);
  await startVisit();
  await press('Yes', 'radio');
  await type('Current provider', 'Kabel N');

  await restartAndContinue(device);
  expect(await screen.findByLabelText('Current provider')).toHaveDisplayValue(
    'Kabel N',
  );
  await consent();
  await press('Photo');
  await press('Take photo');
  await screen.findByText('1 of 20');
  await press('Photo');
  await screen.findByLabelText('Take photo');

  await restartAndContinue(device);
  await untilStep('Attachments');
  await screen.findByLabelText('Photo 1');
});

test('a full disk is reported, and what was typed is saved once there is room', async () => {
  const { device } = await openWithDoors(stage);
  await startVisit();

  device.controls.disk.isFull = true;
  await type('Current provider', 'Kabel Nord');
  await screen.findByText(/^This device is out of storage/);
  device.controls.disk.isFull = false;
  await press('Retry');

  await restartAndContinue(device);
  expect(await screen.findByLabelText('Current provider')).toHaveDisplayValue(
    'Kabel Nord',
  );
});

test('a draft keeps its own form when the planner changes it, and a double tap submits it once', async () => {
  const { campaignId, officeDoes, onServer } = await openWithDoors(stage);
  await answerAndConsent();
  const questions = [{ ...QUESTIONS[2], id: 'new', required: true }];
  await officeDoes(
    intent('campaign/save', {
      id: campaignId,
      template: { id: randomUUID(), questions },
    }),
  );

  await chooseOutcome();
  await sign();
  await screen.findByText('Do you own the home?');
  const submitButton = screen.getByText('Submit');
  await act(async () => {
    fireEvent.press(submitButton);
    fireEvent.press(submitButton);
  });
  await screen.findByText('Submitted');

  expect(await onServer('visits')).toMatchObject([
    { templateVersion: 1, answers: { owner: true } },
  ]);
});

test('a returned visit reopens filled in and signed, and leaves the first as it was', async () => {
  const { officeDoes, onServer } = await openWithDoors(stage);
  await fillInAndSign();
  await submit();
  const [{ id, signature }] = await onServer('visits');
  await officeDoes(intent('visit/return', { id, comment: 'Which floor?' }));

  await press('Returned');
  await screen.findByText('Returned by office');
  await press('Start visit');
  await untilStep('Arrival');
  await screen.findByText('Which floor?');
  await press('Step 5: Outcome');
  await type('Notes', 'Second floor');
  await press('Step 8: Review');
  await press('Submit');
  await screen.findByText('Submitted');

  expect(await onServer('visits')).toMatchObject([
    { id, review: 'Returned' },
    { notes: 'Second floor', signature: { mediaId: signature.mediaId } },
  ]);
});

test('a new plan in a returned visit is kept, although its first follow-up became a task', async () => {
  const { officeDoes, onServer } = await openWithDoors(stage);
  async function planAndSubmit(deed) {
    await press('Step 6: Follow-up');
    await press(deed, 'radio');
    await press('Tomorrow', 'radio');
    await press('Step 8: Review');
    await submit();
  }
  await fillInAndSign();
  await planAndSubmit('Revisit');
  const [{ id, followUp }] = await onServer('visits');
  await officeDoes(intent('visit/return', { id, comment: 'Which floor?' }));
  await press(/^Start visit at/);
  await officeDoes(intent('followUp/convert', followUp));

  await planAndSubmit('Install');
  await screen.findByText('Submitted');

  expect(await onServer('followUps')).toMatchObject([
    { type: 'Revisit', status: 'Converted' },
    { type: 'Install', status: 'Open' },
  ]);
});

test('a task given to a colleague leaves a read-only draft, in view until it is deleted', async () => {
  const { taskId, officeDoes } = await openWithDoors(stage, [
    { task: { dueDate: dayFromNow(-1) } },
  ]);
  await startVisit();
  await type('Current provider', 'Kabel Nord');

  await officeDoes(
    intent('task/save', { id: taskId, assigneeId: stage.agents[1].user.id }),
  );
  await screen.findByText('Reassigned by office');
  await screen.findByText('Kabel Nord');
  expect(screen.queryByLabelText('Current provider')).toBeNull();

  await press('Close visit');
  await press('Reassigned by office');
  await press('Delete draft');
  await confirm('Delete this draft?', 'Delete draft');
  await screen.findByText('No tasks assigned');
});

test('a visit that a cancel overtook is kept, even from a phone whose clock is a day slow', async () => {
  const { device, taskId, onServer } = await openWithDoors(stage);
  device.clock.jump(-DAY);
  device.controls.setOnline(false);
  await stage.office.must([intent('task/cancel', { id: taskId })]);
  await fillInAndSign();
  await submit();

  device.controls.setOnline(true);
  expect(await onServer('visits')).toMatchObject([{ late: 'Cancelled' }]);
  await screen.findByText('This device’s clock is wrong');
  await screen.findByText(/Eschenstraße 4: The office cancelled the task/);
  await press('Got it');
  await waitFor(() => expect(screen.queryByText('Got it')).toBeNull());
});

test('a door attempt from the wizard keeps a draft only if something is in it', async () => {
  const { onServer } = await openWithDoors(stage);
  await press(/^Start visit at/);
  await press('No visit…');
  await press('No answer');
  await press('Tried today');

  await startVisit();
  await press('Yes', 'radio');
  await nextTo('Consent');
  await press('No visit…');
  await press('Declined');
  await press('Waiting for the office');

  await screen.findByLabelText('Continue visit at Eschenstraße 4');
  expect(await onServer('attempts')).toHaveLength(2);
  expect(await onServer('visits')).toEqual([]);
});

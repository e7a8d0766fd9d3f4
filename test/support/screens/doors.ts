import { fireEventAsync, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns';
import { newCampaign, newDoor } from '../samples';
import { press } from '.';

/** An agent's steps under the screen tests, on the form of `newCampaign` unless another is given. */

export const dayFromNow = days =>
  addDays(new Date(), days).toLocaleDateString('sv');

/** Gives the first agent these doors, each as `newDoor` takes it, and opens their app. */
export async function openWithDoors(
  stage,
  wanted = [{}],
  { campaign = newCampaign(), ...device } = {},
) {
  const [agent] = stage.agents;
  const doors = wanted.map(door =>
    newDoor(agent.user.id, { campaign, ...door }),
  );
  await stage.office.must([campaign, ...doors.flatMap(door => door.intents)]);
  const app = await stage.open(agent, device);

  async function onServer(collection) {
    await app.sync();
    await stage.office.pull();
    return [...stage.office.view[collection].values()];
  }

  async function officeDoes(...intents) {
    await stage.office.must(intents);
    await app.sync();
  }

  return { ...app, ...doors[0], doors, onServer, officeDoes };
}

export const untilStep = name =>
  screen.findByText(new RegExp(`^Step \\d of 8 · ${name}$`));

export async function nextTo(...steps) {
  for (const step of steps) {
    await press('Next');
    await untilStep(step);
  }
}

/** From My Tasks to the Questions step. */
export async function startVisit() {
  await press(/^Start visit at/);
  await press('Confirm address');
  await untilStep('Questions');
}

/** From My Tasks to the Attachments step. */
export async function answerAndConsent() {
  await startVisit();
  await press('Yes', 'radio');
  await consent();
}

/** From the Questions step to Attachments. */
export async function consent() {
  await nextTo('Consent');
  await press('My details may be stored.', 'checkbox');
  await nextTo('Attachments');
}

/** From the Attachments step to Outcome, for an interested household. */
export async function chooseOutcome() {
  await nextTo('Outcome');
  await press('Interested', 'radio');
  await press('Fibre 300', 'radio');
}

/** From any step after the outcome to Review. */
export async function sign() {
  await press('Step 7: Signature');
  await fireEventAsync.press(await screen.findByLabelText('Signature pad'));
  await nextTo('Review');
}

export async function submit() {
  await press('Submit');
  await screen.findByText('Visit submitted');
}

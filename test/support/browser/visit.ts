import { newDoor } from '../samples';
import { signIn } from '../wire';
import { drawSignature } from './helpers';

/** An agent's steps in the Visit Wizard, by roles and labels, on the form of `newCampaign`. */

export const DOOR = 'Eschenstraße 4';

export const button = (scope, name) =>
  scope.getByRole('button', { name, exact: true });
export const press = (scope, name) => button(scope, name).click();
export const choose = (scope, name) =>
  scope.getByRole('radio', { name, exact: true }).click();
export const field = (scope, name) =>
  scope.getByRole('textbox', { name, exact: true });

/** A door for the agent, made over the API. `office` is the planner's client. */
export async function assignDoor(stage, agent, options = {}) {
  const office = await signIn(stage.server.url, stage.organisation.planners[0]);
  const door = newDoor(agent.user.id, options);
  await office.must([options.campaign ?? [], door.intents].flat());
  return { ...door, office };
}

export const untilStep = (page, name) =>
  page.getByText(new RegExp(`^Step \\d of 8 · ${name}$`)).waitFor();

export async function nextTo(page, ...steps) {
  for (const step of steps) {
    await press(page, 'Next');
    await untilStep(page, step);
  }
}

/** From My Tasks to the Questions step. */
export async function startVisit(page, door = DOOR) {
  await press(page, `Start visit at ${door}`);
  await press(page, 'Confirm address');
  await untilStep(page, 'Questions');
}

/** From the Questions step to Attachments. */
export async function answerAndConsent(page) {
  await choose(page, 'Yes');
  await nextTo(page, 'Consent');
  await page.getByRole('checkbox').check();
  await nextTo(page, 'Attachments');
}

export async function takePhotos(page, count) {
  for (let number = 1; number <= count; number++) {
    await press(page, 'Photo');
    await press(page, 'Take photo');
    await press(page, 'Use photo');
    await button(page, `Open Photo ${number}`).waitFor();
  }
}

/** From the Attachments step back to My Tasks, for an interested household. */
export async function signAndSubmit(page, followUp = []) {
  await nextTo(page, 'Outcome');
  await choose(page, 'Interested');
  await choose(page, 'Fibre 300');
  await nextTo(page, 'Follow-up');
  for (const option of followUp) {
    await choose(page, option);
  }
  await nextTo(page, 'Signature');
  await drawSignature(page);
  await nextTo(page, 'Review');
  await press(page, 'Submit');
  await page.getByText('Visit submitted').waitFor();
}

/** From My Tasks and back. */
export async function completeVisit(
  page,
  { door = DOOR, photos = 0, followUp = [] } = {},
) {
  await startVisit(page, door);
  await answerAndConsent(page);
  await takePhotos(page, photos);
  await signAndSubmit(page, followUp);
}

/** Waits until the named picture is drawn, and gives its own width and height. */
export function pictureSize(scope, name) {
  return scope
    .getByRole('img', { name, exact: true })
    .evaluate(async picture => {
      await picture.decode();
      return [picture.naturalWidth, picture.naturalHeight];
    });
}

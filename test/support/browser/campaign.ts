/** A planner's steps in the Campaign Editor, by roles and labels. */

const CANVASS = {
  name: 'Spring fibre',
  offer: 'Free installation',
  tiers: ['Fibre 300', 'Fibre 1000'],
  questions: [
    { label: 'Do you own the home?', type: 'Yes or no', isRequired: true },
    { label: 'Metres to the street', type: 'Number' },
    { label: 'Current provider', type: 'Text' },
  ],
  consent: 'My details may be stored.',
};

const press = (scope, name) =>
  scope.getByRole('button', { name, exact: true }).click();
const fill = (scope, name, text) =>
  scope.getByRole('textbox', { name, exact: true }).fill(text);

async function addQuestion(page, { label, type, isRequired = false }) {
  await press(page, 'Add question');
  await fill(page, 'Question', label);
  await page.getByLabel('Answer type').selectOption({ label: type });
  if (isRequired) {
    await page.getByRole('checkbox', { name: 'Answer required' }).check();
  }
}

/** From Planner Home and back: three questions and one mandatory consent, as in `newCampaign`. */
export async function createCanvassCampaign(page, name = CANVASS.name) {
  await page.getByRole('tab', { name: 'Campaigns' }).click();
  await press(page, 'New campaign');
  await fill(page, 'Name', name);
  await page.getByRole('radio', { name: 'Canvass' }).check();
  await fill(page, 'Offer', CANVASS.offer);
  await fill(page, 'Service tiers', CANVASS.tiers.join('\n'));
  for (const question of CANVASS.questions) {
    await addQuestion(page, question);
  }
  await press(page, 'Add consent text');
  await fill(page, 'Wording', CANVASS.consent);
  await page.getByRole('checkbox', { name: 'Mandatory' }).check();
  await press(page, 'Save');
  await page.getByRole('button', { name }).waitFor();
}

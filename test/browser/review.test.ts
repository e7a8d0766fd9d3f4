import { expectAccessible, SIZES, startStage } from '../support/browser';
import {
  button,
  choose,
  field,
  pictureSize,
  press,
} from '../support/browser/visit';
import { declareMedia, intent, PDF } from '../support/samples';
import { submitVisit } from '../support/submitted';
import { signIn } from '../support/wire';

let stage;
let office;
let agent;
let page;

beforeAll(async () => {
  stage = await startStage();
  const { planners, agents } = stage.organisation;
  office = await signIn(stage.server.url, planners[1]);
  agent = await signIn(stage.server.url, agents[0]);
  page = await stage.open(planners[0]);
  await page.getByRole('tab', { name: 'Review' }).click();
  await page.getByText('Nothing to review').waitFor();
});
afterAll(() => stage.stop());

test('a planner works through the queue by keyboard, and never accepts a visit unseen', async () => {
  const submit = (number, visit?) =>
    submitVisit(office, agent, { address: { number }, visit });
  for (const number of ['1', '2', '3', '4']) {
    await submit(number);
  }
  const fifth = await submit('5');
  const untilOpen = number =>
    page.getByRole('heading', { name: `Eschenstraße ${number}` }).waitFor();
  async function keyTo(key, number) {
    await page.keyboard.press(key);
    await untilOpen(number);
  }

  await untilOpen(1);
  await expectAccessible(page);
  await submit('9', { submittedAt: '2020-01-01T10:00:00Z' });
  await page.getByText('2 of 6', { exact: true }).waitFor();

  await keyTo('j', 2);
  await keyTo('j', 3);
  await keyTo('k', 2);
  await page.reload();
  await untilOpen(2);
  await keyTo('a', 3);
  await page.keyboard.press('r');
  await field(page, 'Comment').pressSequentially('a dark jar');
  expect(await field(page, 'Comment').inputValue()).toBe('a dark jar');
  await press(page, 'Return visit');
  await untilOpen(4);
  await page
    .getByRole('button', { name: 'Accept', exact: true })
    .dblclick({ delay: 80 });
  await untilOpen(5);

  await office.must([
    intent('visit/return', { id: fifth.visitId, comment: 'Too dark' }),
  ]);
  await page.getByText(/^Paul Planner, /).waitFor();
  await page.getByText('2 visits').waitFor();
  expect(await button(page, 'Accept').count()).toBe(0);
  await keyTo('j', 9);

  await choose(page, 'Accepted');
  await untilOpen(4);
  const rows = await page
    .getByRole('button', { name: /^Eschenstraße/ })
    .allInnerTexts();
  expect(rows.map(text => /straße (\d)/.exec(text)[1])).toEqual(['4', '2']);
});

test('after a link drops Review says 4 of 20, and shows the other 16 as they arrive', async () => {
  const plan = {
    ...declareMedia('file', PDF, 'application/pdf'),
    name: 'Plan.pdf',
  };
  const photos = Array.from({ length: 19 }, () => declareMedia('photo'));
  const { visitId } = await submitVisit(office, agent, {
    address: { street: 'Ölweg' },
    visit: { attachments: [...photos, plan] },
    unsent: 16,
  });
  await page.setViewportSize(SIZES.phone);
  await choose(page, 'To review');
  await page.getByText('4 of 20 files received').waitFor();
  await expectAccessible(page);
  await press(page, /^Ölweg 4/);
  await button(page, 'Photo 5: Not received yet').waitFor();
  await expectAccessible(page);

  for (const photo of photos.slice(4)) {
    await agent.upload(visitId, photo);
  }
  await agent.upload(visitId, plan, PDF);
  await page.getByText('20 of 20 files received').waitFor();
  await button(page, 'Open Plan.pdf').waitFor();
  await button(page, 'Open Signature').scrollIntoViewIfNeeded();
  expect(await pictureSize(page, 'Signature')).toEqual([1, 1]);
  await press(page, 'Open Photo 19');
  const photo = page.getByRole('dialog').getByRole('img', { name: 'Photo 19' });
  expect((await photo.boundingBox()).width).toBe(SIZES.phone.width);
});

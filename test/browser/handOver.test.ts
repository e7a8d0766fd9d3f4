import { readFileSync } from 'node:fs';
import { connectPlatform } from '../server/platform/platform';
import { eventually } from '../services/field';
import {
  drawSignature,
  expectAccessible,
  startStage,
} from '../support/browser';
import {
  assignDoor,
  choose,
  field,
  nextTo,
  press,
  startVisit,
} from '../support/browser/visit';
import { readPdf } from '../support/readPdf';

const HOUSEHOLD = { name: 'Łucja Żak', phone: '+48 22 0000000' };

let stage;
beforeAll(async () => {
  stage = await startStage();
});
afterAll(() => stage.stop());

test('a household that the agent met at an empty address reaches the export, the platform and a receipt', async () => {
  const { orgId, planners, agents } = stage.organisation;
  const { office } = await assignDoor(stage, agents[0], {
    address: { postcode: '01067' },
    task: { customerId: null },
  });
  const phone = await stage.open(agents[0]);
  await startVisit(phone);
  await choose(phone, 'Yes');
  await nextTo(phone, 'Consent');
  await phone.getByRole('checkbox').check();
  await phone.getByRole('textbox').fill(HOUSEHOLD.name);
  await nextTo(phone, 'Attachments', 'Outcome');
  await choose(phone, 'Interested');
  await choose(phone, 'Fibre 300');
  await field(phone, 'Phone').fill(HOUSEHOLD.phone);
  await nextTo(phone, 'Follow-up', 'Signature');
  await drawSignature(phone);
  await nextTo(phone, 'Review');
  await press(phone, 'Submit');

  const desk = await stage.open(planners[0], { timezone: 'Asia/Tokyo' });
  await desk.getByRole('tab', { name: 'Review' }).click();
  const [request] = await Promise.all([
    desk.waitForRequest(/\/receipts\//),
    desk.waitForEvent('popup'),
    press(desk, 'Consent receipt'),
  ]);
  const answer = await fetch(request.url(), { headers: request.headers() });
  const receipt = readPdf(Buffer.from(await answer.arrayBuffer()));
  expect(receipt.text).toMatch(/Signed by Łucja Żak on [^.]+ GMT\+9/);
  expect(receipt.hasImage).toBe(true);

  await press(desk, 'Export');
  await desk.getByRole('radio', { name: /German/ }).click();
  await expectAccessible(desk);
  const [download] = await Promise.all([
    desk.waitForEvent('download', file =>
      file.suggestedFilename().endsWith('.csv'),
    ),
    press(desk, 'Save CSV'),
  ]);
  expect(readFileSync(await download.path(), 'utf8')).toContain(
    `"01067\t";Berlin;;Łucja Żak;"'+48 22 0000000"`,
  );

  await press(desk, 'Accept');
  await eventually(async () => {
    await office.pull();
    expect([...office.view.customers.values()]).toMatchObject([{}, HOUSEHOLD]);
  });
  expect(await connectPlatform(stage.server, orgId).news()).toMatchObject([
    { customer: HOUSEHOLD },
  ]);
});

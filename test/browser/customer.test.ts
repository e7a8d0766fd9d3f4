import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { strFromU8, unzipSync } from 'fflate';
import { eventually } from '../services/field';
import { expectAccessible, startStage } from '../support/browser';
import {
  contentOf,
  filesWithTraces,
  NOTE,
  submitOverWire,
  theirDoor,
  theirKnock,
} from '../support/household';
import { makeTempDir } from '../support/server';
import { signIn } from '../support/wire';

let stage, profile;

beforeAll(async () => {
  stage = await startStage();
  profile = makeTempDir();
});
afterAll(async () => {
  await stage.stop();
  rmSync(profile, { recursive: true });
});

test('a household sees its data, withdraws a consent and is erased, and the trail tells of each', async () => {
  const { server, organisation } = stage;
  const [planner, agent] = [organisation.planners[0], organisation.agents[0]];
  const door = theirDoor(agent.user.id);
  await (await signIn(server.url, planner)).must(door.intents);
  const phone = await signIn(server.url, agent);
  await phone.must([theirKnock(door)]);
  const visit = await submitOverWire(phone, door);

  const page = await stage.open(planner, { profile });
  const press = name => page.getByRole('button', { name }).last().click();
  const see = text =>
    page.getByText(text).filter({ visible: true }).first().waitFor();
  await page.goto(`/customers/${door.customerId}`);
  await see(
    `erase-customer ${door.customerId} --org ${planner.organisation} --yes`,
  );
  await expectAccessible(page);

  await press(/^Record withdrawal/);
  await see('Has the household withdrawn this consent?');
  await press(/^Record withdrawal$/);
  await see(/^Withdrawn on /);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    press('Export all data'),
  ]);
  const archive = unzipSync(readFileSync(await download.path()));
  const data = JSON.parse(strFromU8(archive['data.json']));
  expect(data).toMatchObject({
    customer: { name: 'Ottilie Quenstedt' },
    address: { accessNotes: NOTE },
    tasks: [{ campaign: 'Spring fibre' }],
    followUps: [{ note: NOTE }],
    attempts: [{ note: NOTE }],
    visits: [
      {
        geo: visit.geo,
        answers: expect.arrayContaining([
          { question: 'Current provider', answer: NOTE },
        ]),
        consents: [
          {
            text: 'My details may be stored.',
            accepted: true,
            withdrawnAt: expect.any(String),
          },
        ],
      },
    ],
  });
  expect(
    data.visits[0].media.map(({ path }) => Buffer.from(archive[path])),
  ).toEqual(visit.media.map(contentOf));

  await page.goto(`/tasks/${door.taskId}`);
  await see('Consent withdrawn');
  await page.goto(`/review?visitId=${visit.id}`);
  await see('Consent withdrawn');
  await see(/^Withdrawn on /);

  const storage = join(profile, 'Default', 'File System');
  expect(filesWithTraces(storage).length).toBeGreaterThan(visit.media.length);
  server.eraseCustomer(organisation.orgId, door.customerId);
  await page.goto(`/customers/${door.customerId}`);
  await see('Personal data erased');
  await expectAccessible(page);

  await page.goto('/trail');
  await see('The data of a customer at Eschenstraße 4 was erased');
  await see('All that is held on a customer at Eschenstraße 4 was exported');
  await see('A consent given at Eschenstraße 4 was withdrawn');
  await expectAccessible(page);
  await eventually(() => expect(filesWithTraces(storage)).toEqual([]));
  await page.context().close();
  expect(filesWithTraces(profile)).toEqual([]);
});

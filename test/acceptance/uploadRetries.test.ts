import { expectAccessible, startStage } from '../support/browser';
import { signInOn } from '../support/browser/stage';
import { assignDoor, completeVisit, press } from '../support/browser/visit';

const FILE = 'Signature from Eschenstraße 4';

let stage;

beforeAll(async () => {
  stage = await startStage();
});

afterAll(() => stage.stop());

test('an upload that fails three times shows Failed, and Retry sends it once online', async () => {
  const [anna] = stage.organisation.agents;
  const { office } = await assignDoor(stage, anna);
  const agent = await stage.openSignedOut();
  await agent.clock.install();
  await signInOn(agent, anna);
  // The visit goes through, and the network drops under its file.
  await agent
    .context()
    .route('**/media', route => route.abort('internetdisconnected'));
  const nextFailure = () =>
    agent
      .context()
      .waitForEvent('requestfailed', request =>
        request.url().endsWith('/media'),
      );

  await completeVisit(agent);
  await agent.getByRole('button', { name: /^Sync status/ }).click();
  const item = agent.getByRole('group', { name: FILE });
  let lastPlan;
  for (const wait of ['00:30', '02:00']) {
    // The clock moves on only once the last failure has set a new time.
    lastPlan = await item
      .getByText(/^Next try at/)
      .filter({ hasNotText: lastPlan })
      .innerText();
    await item.getByText('Pending').waitFor();
    await Promise.all([nextFailure(), agent.clock.fastForward(wait)]);
  }
  await item.getByText('Failed', { exact: true }).waitFor();
  await expectAccessible(agent);

  await agent.context().unrouteAll();
  await press(agent, `Retry: ${FILE}`);
  await agent.getByText('Nothing waiting').waitFor();

  await office.pull();
  expect([...office.view.visits.values()]).toMatchObject([
    { media: [{ uploadState: 'Done' }] },
  ]);
});

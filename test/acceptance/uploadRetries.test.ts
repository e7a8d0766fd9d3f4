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
  const drop = ({ url, socket }) => url === '/media' && socket.destroy();
  stage.server.httpServer.prependListener('request', drop);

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
    await agent.clock.fastForward(wait);
  }
  await item.getByText('Failed', { exact: true }).waitFor();
  await expectAccessible(agent);

  stage.server.httpServer.off('request', drop);
  await press(agent, `Retry: ${FILE}`);
  await agent.getByText('Nothing waiting').waitFor();

  await office.pull();
  expect([...office.view.visits.values()]).toMatchObject([
    { media: [{ uploadState: 'Done' }] },
  ]);
});

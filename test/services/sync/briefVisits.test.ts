import { intent } from '../../support/samples';
import { startField, type App } from '../field';

const NOTES = 'The cellar key is with the caretaker.';

function overhear(app: App): string[] {
  const pages: string[] = [];
  app.on('GET /sync/pull', async (_request, passOn) => {
    const response = await passOn();
    pages.push(response.text);
    return response;
  });
  return pages;
}

test("a device is not sent its own visit's content again, and still ends with the office's version", async () => {
  const { office, agent, door } = await startField();
  const pages = overhear(agent);
  const { id } = await agent.submit(door, { photos: 1, notes: NOTES });
  await agent.sync();
  await office.sync();
  await office.send(intent('visit/accept', { id }));
  await agent.sync();

  const visit = await agent.find('visits', id);
  expect(visit).toMatchObject({
    notes: NOTES,
    review: 'Accepted',
    signature: { sha256: expect.any(String) },
    media: [{ uploadState: 'Done' }, { uploadState: 'Done' }],
  });
  expect(visit).toStrictEqual(await office.find('visits', id));
  expect(pages.join()).not.toContain(NOTES);
});

test("the agent's other devices get the visit whole, a new one at its first request", async () => {
  const { agent, agents, signIn, door } = await startField();
  const tablet = await signIn(agents[0]);
  const { id } = await agent.submit(door, { notes: NOTES });
  await agent.sync();
  await Promise.all([agent.sync(), tablet.sync()]);
  const newPhone = await signIn(agents[0]);

  const visit = await agent.find('visits', id);
  expect(await tablet.find('visits', id)).toStrictEqual(visit);
  expect(await newPhone.find('visits', id)).toStrictEqual(visit);
  const fromTheStart = newPhone
    .sent('GET /sync/pull')
    .filter(({ url }) => url.includes('since=&'));
  expect(fromTheStart).toHaveLength(1);
});

import { declareMedia, PNG } from '../../support/samples';
import { eventually, startField, type App } from '../field';

const goes = (app: App, mediaId: string) =>
  eventually(async () => expect(await app.hasFile(mediaId)).toBe(false));

async function startWithVisit() {
  const field = await startField();
  const { id } = await field.agent.submit(field.door);
  await field.agent.sync();
  await field.office.sync();
  const visit = await field.office.find('visits', id);
  return { ...field, visit, file: visit.media[0] };
}

test('the office fetches a file once, and can then open it offline', async () => {
  const { office, file } = await startWithVisit();
  await Promise.all([file, file].map(office.account.media.load));
  expect(office.sent(`GET /media/${file.id}`)).toHaveLength(1);

  const restarted = await office.restart({ online: false });
  await restarted.sync();
  await restarted.account.media.open(file);
  expect(restarted.opened).toEqual([
    { name: 'signature.png', mime: 'image/png', content: PNG },
  ]);
});

test('a login page is not kept as a photo, and a file that never arrived says so', async () => {
  const { office, file } = await startWithVisit();
  office.on(`GET /media/${file.id}`, async () => {
    await office.keep(file.id, Buffer.from('<html>Welcome</html>'));
    return { status: 200, text: '' };
  });
  const { load } = office.account.media;
  await expect(load(file)).rejects.toMatchObject({ code: 'unreachable' });
  expect(await office.hasFile(file.id)).toBe(false);
  await expect(load(declareMedia('photo'))).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('a photo taken out of a draft is deleted, but not one that is on its way in', async () => {
  const { agent, door } = await startField();
  await Promise.all(['stays', 'removed'].map(id => agent.keep(id)));
  await agent.saveDraft(door, ['stays', 'removed']);
  await agent.sync();

  await agent.keep('just-taken');
  await agent.saveDraft(door, ['stays']);
  await goes(agent, 'removed');
  expect(await agent.hasFile('just-taken')).toBe(true);

  const restarted = await agent.restart();
  await goes(restarted, 'just-taken');
  expect(await restarted.hasFile('stays')).toBe(true);
  await restarted.deleteDrafts();
  await goes(restarted, 'stays');
});

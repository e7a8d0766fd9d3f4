import fs from 'node:fs';
import { dirname, join } from 'node:path';
import { unzipSync } from 'fflate';
import { createServices } from '../../../src/services/createServices';
import { findDraft } from '../../../src/services/database/queries/draft.queries';
import { findRecord } from '../../../src/services/database/queries/record.queries';
import { PDF, PNG } from '../../support/samples';
import { makeTempDir, startTestServer } from '../../support/server';
import { signIn } from '../../support/wire';
import { afterTest } from '../field';
import { deviceIn, FIXTURES } from './fixture';

function unpack(name: string): string {
  const folder = makeTempDir();
  afterTest(() => fs.rmSync(folder, { recursive: true }));
  const files = unzipSync(fs.readFileSync(join(FIXTURES, name)));
  for (const [path, content] of Object.entries(files)) {
    fs.mkdirSync(dirname(join(folder, path)), { recursive: true });
    fs.writeFileSync(join(folder, path), content);
  }
  return folder;
}

test.each(fs.readdirSync(FIXTURES))(
  'the data of %s opens whole, and its unsent work goes through',
  async name => {
    const folder = unpack(name);
    const { writtenAt, planner, records, visits, draft } = JSON.parse(
      fs.readFileSync(join(folder, 'contents.json'), 'utf8'),
    );
    const age = Date.now() - writtenAt;
    const server = await startTestServer({
      dataDir: join(folder, 'server'),
      now: () => Date.now() - age,
    });
    afterTest(server.stop);
    const office = await signIn(server.url, planner);
    await office.pull();
    for (const [collection, list] of Object.entries<any[]>(records)) {
      expect(
        list.map(({ id }) => office.view[collection].get(id)),
      ).toMatchObject(list);
    }

    async function reopen(role: string, drafts: number) {
      const device = deviceIn(join(folder, role), server);
      device.clock.jump(-age);
      const { session, stop } = await createServices(device);
      afterTest(stop);
      expect(await session.flush()).toEqual({ drafts, pending: 0, failed: 0 });
      return { ...session.state.get().account!, files: device.files };
    }
    await reopen('planner', 0);
    const { database, media, files } = await reopen('agent', 1);

    expect(await findDraft(database, draft.taskId)).toMatchObject(draft);
    expect(await findRecord(database, 'tasks', draft.taskId)).toMatchObject({
      status: 'InProgress',
      priority: 'High',
      attemptCount: 1,
    });
    const plan = await files.read(await media.load(draft.attachments[0]));
    expect(Buffer.from(plan)).toEqual(PDF);

    await office.pull();
    expect(office.view.tasks.size).toBe(records.tasks.length + 2);
    expect(visits.map(({ id }) => office.view.visits.get(id))).toMatchObject(
      visits,
    );
    for (const { id } of visits.flatMap(visit => visit.media)) {
      expect(
        Buffer.from(await (await office.download(id)).arrayBuffer()),
      ).toEqual(PNG);
    }
  },
);

import fs from 'node:fs';
import { join } from 'node:path';
import { zipSync } from 'fflate';
import { version } from '../../../package.json';
import { createServices } from '../../../src/services/createServices';
import { findDraft } from '../../../src/services/database/queries/draft.queries';
import {
  saveDraft,
  startVisit,
} from '../../../src/services/drafts/draft.service';
import { keepPickedFile } from '../../../src/services/drafts/draftFiles.service';
import {
  declareMedia,
  intent,
  newDoor,
  newVisit,
  PDF,
  PNG,
} from '../../support/samples';
import { makeTempDir, startTestServer } from '../../support/server';
import { signIn } from '../../support/wire';
import { deviceIn, FIXTURES, SERVER_ADDRESS } from './fixture';

/** Writes this release's fixture: a server's data folder, and two devices with unsent work. */

async function openApp(folder: string, server, person) {
  const device = deviceIn(join(folder, person.user.role), server);
  const { session, stop } = await createServices(device);
  await session.signIn({ ...person, serverAddress: SERVER_ADDRESS });
  const account = session.state.get().account!;
  await account.sync.run();
  return { device, account, stop };
}

async function submit({ device, account }, door) {
  const visit = newVisit(door, {
    attachments: [declareMedia('photo')],
    followUp: { id: device.random.uuid(), type: 'Call', dueDate: '2027-03-28' },
  });
  for (const { id } of visit.payload.media) {
    await device.files.keep(
      device.controls.looseFile(PNG).uri,
      account.media.pathOf(id),
    );
  }
  await account.outbox.commit([visit]);
  return visit.payload;
}

async function beginDraft({ device, account }, { taskId }) {
  await startVisit(account, device, taskId);
  const plan = device.controls.looseFile(PDF, 'plan.pdf');
  const draft = {
    ...(await findDraft(account.database, taskId))!,
    answers: { distance: '12,' },
    attachments: [await keepPickedFile(account, device, plan, false)],
  };
  await saveDraft(account, draft);
  return draft;
}

async function playWorkday(folder: string) {
  const server = await startTestServer({ dataDir: join(folder, 'server') });
  const { planners, agents } = await server.addOrganisation();
  const doors = [1, 2, 3].map(() => newDoor(agents[0].user.id));
  const office = await openApp(folder, server, planners[0]);
  await office.account.outbox.commit(doors.flatMap(({ intents }) => intents));
  await office.account.sync.run();
  const agent = await openApp(folder, server, agents[0]);
  const sent = await submit(agent, doors[0]);
  await agent.account.sync.run();
  await agent.account.uploads.run();
  await office.account.sync.run();

  [office, agent].forEach(({ device }) => device.controls.setOnline(false));
  const unsent = await submit(agent, doors[1]);
  const draft = await beginDraft(agent, doors[2]);
  const { taskId } = draft;
  await agent.account.outbox.commit([
    intent('followUp/convert', { id: sent.followUp.id }),
    intent('attempt/record', {
      id: agent.device.random.uuid(),
      taskId,
      result: 'NoAnswer',
      at: draft.startedAt,
    }),
  ]);
  await office.account.outbox.commit([
    intent('visit/accept', { id: sent.id }),
    intent('task/save', { id: taskId, priority: 'High' }),
    ...newDoor(agents[0].user.id).intents,
  ]);

  const { changes: records } = await (
    await signIn(server.url, planners[0])
  ).pull();
  await Promise.all([office.stop(), agent.stop()]);
  await server.stop();
  return {
    writtenAt: Date.now(),
    planner: planners[0],
    records,
    visits: [sent, unsent],
    draft,
  };
}

async function writeFixture() {
  const folder = makeTempDir();
  fs.writeFileSync(
    join(folder, 'contents.json'),
    JSON.stringify(await playWorkday(folder)),
  );
  const files = fs
    .readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter(name => fs.statSync(join(folder, name)).isFile())
    .map(name => [name, fs.readFileSync(join(folder, name))]);
  fs.mkdirSync(FIXTURES, { recursive: true });
  fs.writeFileSync(
    join(FIXTURES, `${version}.zip`),
    zipSync(Object.fromEntries(files)),
  );
  fs.rmSync(folder, { recursive: true });
}

void writeFixture();

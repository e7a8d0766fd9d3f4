import { setImmediate } from 'node:timers/promises';
import { createServices } from '../../src/services/createServices';
import { findRecord } from '../../src/services/database/queries/record.queries';
import { countOf } from '../../src/services/database/sql.utils';
import { createTestDevice, type TestDeviceOptions } from '../support/device';
import { declareMedia, newDoor, newVisit, PNG } from '../support/samples';
import { startTestServer, type TestServerOptions } from '../support/server';

/** The real server and the real services, for the tests of this folder. */

const PATIENCE_MS = 20_000;
const cleanUps: (() => unknown)[] = [];

afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0).reverse()) {
    await cleanUp();
  }
});

export const afterTest = (cleanUp: () => unknown) => cleanUps.push(cleanUp);

/** Runs the expectations until they hold. */
export async function eventually(check: () => unknown) {
  const deadline = Date.now() + PATIENCE_MS;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) {
        throw error;
      }
      await setImmediate();
    }
  }
}

export type App = Awaited<ReturnType<typeof startApp>>;

export async function startApp(options: TestDeviceOptions, isOnline = true) {
  const device = createTestDevice(options);
  const { controls, clock, serverAddress } = device;
  controls.setOnline(isOnline);
  const { session, stop } = await createServices(device);
  afterTest(async () => {
    await stop();
    controls.destroy();
  });

  const app = {
    device,
    clock,
    session,
    stop,
    get account() {
      return session.state.get().account!;
    },
    get status() {
      return app.account.sync.status.get();
    },
    async signIn({ organisation, login, password }) {
      await session.signIn({ serverAddress, organisation, login, password });
      await app.connected();
    },
    /** Waits for the sync at the start and the one that follows the socket's hello. */
    async connected() {
      await eventually(() => {
        expect(app.sent('GET /sync/pull').length).toBeGreaterThan(0);
        expect(controls.heard).toContain('{"type":"pong"}');
      });
      await app.sync();
    },
    async sync() {
      await app.account.sync.run();
      await app.account.uploads.run();
    },
    /** Commits, and waits for the sync that follows. */
    async send(...intents) {
      await app.account.outbox.commit(intents);
      await app.sync();
    },
    find: (collection, id): Promise<any> =>
      findRecord(app.account.database, collection, id),
    count: (from: string) => countOf(app.account.database, from),
    rows: (table: string) =>
      app.account.database.all<any>(`SELECT * FROM ${table}`),
    sent: (route: string) =>
      controls.requests.filter(request => request.route === route),
    /** Handles one route, and lets the others through. */
    on(route: string, handle) {
      controls.intercept((request, passOn) =>
        request.route === route ? handle(request, passOn) : passOn(),
      );
    },
    keep: (mediaId: string, content = PNG) =>
      device.files.keep(
        controls.looseFile(content).uri,
        app.account.media.pathOf(mediaId),
      ),
    hasFile: async (mediaId: string) =>
      Boolean(await device.files.uriOf(app.account.media.pathOf(mediaId))),
    saveDraft: (door, mediaIds: string[] = []) =>
      app.account.database.write([draftOf(door, mediaIds)]),
    deleteDrafts: () => app.account.database.write([['DELETE FROM drafts']]),
    /** Submits a signed visit with its files. */
    async submit(door, { photos = 0, ...fields } = {}) {
      const attachments = Array.from({ length: photos }, () =>
        declareMedia('photo'),
      );
      const visit = newVisit(door, { attachments, ...fields });
      for (const { id } of visit.payload.media) {
        await app.keep(id);
      }
      await app.account.outbox.commit([visit]);
      return visit.payload;
    },
    async restart({ online = true } = {}): Promise<App> {
      await stop();
      const { directory } = controls;
      return startApp({ serverAddress, directory, clock }, online);
    },
  };
  return Object.assign(app, controls);
}

export const draftOf = ({ taskId, templateId }, mediaIds: string[] = []) =>
  [
    `INSERT OR REPLACE INTO drafts (taskId, templateId, mediaIds, content) VALUES (?, ?, ?, '{}')`,
    [taskId, templateId, JSON.stringify(mediaIds)],
  ] as const;

export const dropped = () => Promise.reject(new Error('The link dropped.'));

export const answering = (status: number, body: string | object) => () => ({
  status,
  text: typeof body === 'string' ? body : JSON.stringify(body),
});

export const refusing = (status: number, code: string) =>
  answering(status, { error: { code, message: code } });

/** A planner and an agent, both signed in, and one door that is the agent's to visit. */
export async function startField(options?: TestServerOptions) {
  const server = await startTestServer(options);
  afterTest(server.stop);
  const { planners, agents } = await server.addOrganisation();

  async function signIn(person, deviceOptions?: TestDeviceOptions) {
    const app = await startApp({ serverAddress: server.url, ...deviceOptions });
    await app.signIn(person);
    return app;
  }

  const office = await signIn(planners[0]);
  const door = newDoor(agents[0].user.id);
  await office.send(...door.intents);
  const agent = await signIn(agents[0]);
  return { server, planners, agents, signIn, office, agent, door };
}

import { rmSync } from 'node:fs';
import { join } from 'node:path';
import {
  contentOf,
  filesWithTraces,
  NOTE,
  theirDoor,
  theirKnock,
  theirVisit,
} from '../../support/household';
import { intent } from '../../support/samples';
import { makeTempDir } from '../../support/server';
import { afterTest, startField } from '../field';

const ALL_SENT = {
  pendingOperations: 0,
  failedOperations: 0,
  pendingFiles: 0,
  failedFiles: 0,
  error: undefined,
};

export async function syncAll(...apps) {
  for (const app of [...apps, ...apps]) {
    app.setOnline(true);
    await app.sync();
  }
}

/** A field, and the door of a household that will ask to be erased. */
export async function startHousehold() {
  const home = makeTempDir();
  afterTest(() => rmSync(home, { recursive: true }));
  const dataDir = join(home, 'data');
  const field = await startField({ dataDir });
  const { server, office, agent } = field;
  const door = theirDoor(agent.account.user.id);

  const erase = () =>
    server.eraseCustomer(office.account.user.orgId, door.customerId);

  async function assign(...intents) {
    await office.send(...intents);
    await agent.sync();
  }

  async function submit(at = door, fields?) {
    const visit = theirVisit(at, fields);
    for (const file of visit.payload.media) {
      await agent.keep(file.id, contentOf(file));
    }
    await agent.send(visit);
    await office.sync();
    return visit.payload;
  }

  /** A knock, a visit that is returned, and a second one. */
  async function visitTwice() {
    await agent.send(theirKnock(door));
    const first = await submit();
    await assign(intent('visit/return', { id: first.id, comment: NOTE }));
    return [first, await submit(door, { afterReturnOf: first.id })];
  }

  function expectNoTrace(...apps) {
    expect(filesWithTraces(dataDir)).toEqual([]);
    for (const app of apps) {
      expect(filesWithTraces(app.directory)).toEqual([]);
      expect(app.status).toMatchObject(ALL_SENT);
    }
  }

  return {
    field,
    home,
    dataDir,
    door,
    erase,
    assign,
    submit,
    visitTwice,
    expectNoTrace,
  };
}

import { randomUUID } from 'node:crypto';
import { newDoor, newVisit } from '../../support/samples';
import { startTestServer } from '../../support/server';
import { signIn } from '../../support/wire';

/** A new organisation with everyone signed in. */
export async function openOffice(server) {
  const { planners, agents } = await server.addOrganisation();
  const [petra, paul, anna, ben, cem] = await Promise.all(
    [...planners, ...agents].map(async person =>
      Object.assign(await signIn(server.url, person), { person }),
    ),
  );

  async function assign(agent = anna, options?) {
    const door = newDoor(agent.user.id, options);
    await petra.must(door.intents);
    return door;
  }

  async function visit(door, fields?, agent = anna) {
    const submit = newVisit(door, fields);
    await agent.must([submit]);
    return submit.payload;
  }

  return { petra, paul, anna, ben, cem, assign, visit };
}

/** One server for the file, and a fresh organisation on it for each test. */
export function setUpOffice() {
  const office: any = {};
  let skippedMs = 0;
  beforeAll(async () => {
    office.server = await startTestServer({
      now: () => Date.now() + skippedMs,
    });
  });
  beforeEach(async () => {
    skippedMs = 0;
    Object.assign(office, await openOffice(office.server));
  });
  afterAll(() => office.server.stop());

  /** Moves the server's clock on, and renews the tokens that this outdates. */
  office.skip = async milliseconds => {
    skippedMs += milliseconds;
    for (const client of [office.petra, office.anna, office.ben]) {
      client.token = (await office.server.signIn(client.person)).accessToken;
    }
  };
  return office;
}

export const codesOf = results =>
  results.map(({ status, error }) => error?.code ?? status);

export const refusalOf = ({ status, body }) => [status, body.error?.code];

/** The ids in each collection that holds any, but for the people. */
export const idsIn = (view: Record<string, Map<string, unknown>>) =>
  Object.fromEntries(
    Object.entries(view)
      .filter(([name, rows]) => name !== 'users' && rows.size > 0)
      .map(([name, rows]) => [name, [...rows.keys()]]),
  );

export const now = () => new Date().toISOString();
export const stamped = one => ({ id: randomUUID(), updatedAt: now(), ...one });

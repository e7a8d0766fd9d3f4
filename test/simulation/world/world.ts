import { insertOrganisation } from '../../../server/queries/member.queries';
import { createOracle } from '../oracle/oracle';
import { createChance } from './chance';
import { createHost } from './host';
import { createPhone, type Phone } from './phone';
import { createTimeline, SECOND } from './timeline';

export const CAST = {
  north: { planner: ['Petra', 'Paul'], agent: ['Anna', 'Ben', 'Cem'] },
  south: { planner: ['Rosa'], agent: ['Dario'] },
};

export const SECOND_DEVICE = 'Anna, on her tablet,';

export type World = ReturnType<typeof createWorld>;

/** One server, two organisations, and a phone for each of their people. */
export function createWorld(pageLength: number | undefined) {
  const timeline = createTimeline();
  const failures: Error[] = [];
  const fail = (error: Error) => failures.push(error);
  const host = createHost(timeline.now, pageLength, fail);
  const phones: Phone[] = [];
  const installed: Phone[] = [];

  /** Fixed ids, since those of users derive from their organisation's. */
  async function enrolCast() {
    const { uuid } = createChance(0);
    const { parts, accounts } = host.server;
    const people = [];
    for (const [organisation, team] of Object.entries(CAST)) {
      const id = uuid();
      insertOrganisation(parts.store, {
        id,
        shortName: organisation,
        idSeed: uuid(),
      });
      for (const [role, names] of Object.entries(team)) {
        for (const displayName of names) {
          const login = `${displayName.toLowerCase()}@example.com`;
          const password = `password of ${login}`;
          const user = await accounts.addUser(id, {
            role,
            displayName,
            login,
            password,
          });
          people.push({ user, organisation, login, password });
        }
      }
    }
    world.oracle.noteOperatorCommand();
    return people;
  }

  const world = {
    timeline,
    host,
    phones,
    oracle: createOracle(host, phones, timeline.now),
    backedUpAt: -Infinity,
    /** For what goes wrong where nobody waits for it. */
    fail,
    rethrow() {
      if (failures.length > 0) {
        throw failures[0];
      }
    },
    async install({ user, organisation, login, password }) {
      const phone = createPhone(world, { user, organisation, login, password });
      installed.push(phone);
      await phone.launch();
      await phone.signIn();
      return phone;
    },
    async populate(hasSecondDevice: boolean) {
      for (const person of await enrolCast()) {
        phones.push(await world.install(person));
      }
      if (hasSecondDevice) {
        const first = phones.find(({ name }) => SECOND_DEVICE.startsWith(name));
        phones.push(
          Object.assign(await world.install(first), { name: SECOND_DEVICE }),
        );
      }
      await timeline.advance(SECOND);
    },
    async remove() {
      installed.forEach(phone => phone.kill());
      await host.remove();
      installed.forEach(({ disk }) => disk.remove());
    },
  };
  return world;
}

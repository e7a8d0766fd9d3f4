import type { User } from '../../domain/user';
import { createServer, type ServerOptions } from '../../server/createServer';
import { connect } from '../../test/support/wire';
import { ACCOUNTS } from './accounts';
import { sampleWeek } from './week';

const DEMO = 'demo';

/**
 * Makes the sample organisations, unless the data folder has them. The week goes through the
 * API of a server of its own, whose clock shows the time at which each thing was sent.
 */
export async function seedSamples(options: Omit<ServerOptions, 'now'>) {
  let now = Date.now();
  const { accounts, sessions, listen, close } = createServer({
    ...options,
    now: () => now,
  });

  async function playWeek(team: User[]) {
    const url = `http://127.0.0.1:${await listen(0, '127.0.0.1')}`;
    const [planner, ...agents] = team.map(user =>
      connect(url, sessions.open(user)),
    );
    const week = sampleWeek(agents.map(({ user }) => user.id));
    for (const { at, by, intents, files = [] } of week) {
      const sender = by === 'planner' ? planner : agents[by];
      now = at;
      await sender.must(intents, { sentAt: new Date(at).toISOString() });
      for (const { media, content } of files) {
        await sender.upload(intents[0].payload.id, media, content);
      }
    }
  }

  try {
    if (!accounts.findOrganisation(DEMO)) {
      const users = await Promise.all(
        ACCOUNTS.map(({ organisation, ...person }) =>
          accounts.addUser(
            accounts.findOrganisation(organisation) ??
              accounts.createOrganisation(organisation),
            person,
          ),
        ),
      );
      const demoId = accounts.findOrganisation(DEMO);
      await playWeek(users.filter(({ orgId }) => orgId === demoId));
    }
  } finally {
    await close();
  }
}

import { startTestServer } from '../../support/server';
import { signIn } from '../../support/wire';

export const NEW_PASSWORD = 'a password of my own';

/** The status of an answer, or the code of its error. */
export const outcomeOf = ({ status, body }) => body?.error?.code ?? status;

/** A server with one organisation, a planner who is signed in, and a clock that a test can move. */
export async function openTeam(options = {}) {
  let skipped = 0;
  const server = await startTestServer({
    now: () => Date.now() + skipped,
    ...options,
  });
  const { planners, agents } = await server.addOrganisation('north');
  const post = (path, body?, token?) =>
    server.request('POST', path, { body, token });
  const planner = await signIn(server.url, planners[0]);

  return {
    server,
    planners,
    agents,
    planner,
    post,
    skip(milliseconds) {
      skipped += milliseconds;
    },
    trySignIn: person => post('/auth/login', person).then(outcomeOf),
    tryToken: token =>
      server.request('GET', '/sync/pull', { token }).then(outcomeOf),
    tryRefresh: refreshToken =>
      post('/auth/refresh', { refreshToken }).then(outcomeOf),
    redeem: (login, code, password = NEW_PASSWORD) =>
      post('/auth/code/redeem', {
        organisation: 'north',
        login,
        code,
        password,
      }).then(outcomeOf),
    change: (person, change) =>
      planner.request('POST', `/team/${person.user.id}/${change}`),
  };
}

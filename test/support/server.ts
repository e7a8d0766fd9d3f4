import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pino } from 'pino';
import type { LoginRequest, SessionResponse } from '../../domain/protocol';
import type { Role, User } from '../../domain/user';
import { createServer, type ServerOptions } from '../../server/createServer';
import { serveWebApp } from '../../server/http/webApp';
import { eraseCustomer } from '../../server/privacy/erase';

export interface Person extends LoginRequest {
  user: User;
}

export interface TestServerOptions extends Partial<ServerOptions> {
  port?: number;
  /** A built browser app to serve. */
  webRoot?: string;
}

export const QUICK_HASH = { N: 16, r: 1, p: 1 };

const NAMES: Record<Role, string[]> = {
  planner: ['Petra Planner', 'Paul Planner'],
  agent: ['Anna Agent', 'Ben Agent', 'Cem Agent'],
};

export const makeTempDir = () => mkdtempSync(join(tmpdir(), 'lintel-'));

/** The real server on a loopback port. A data folder of its own making goes when it stops. */
export async function startTestServer(options: TestServerOptions = {}) {
  const { dataDir = makeTempDir(), now = Date.now, webRoot } = options;
  const server = createServer({
    log: pino({ level: 'error' }, process.stderr),
    hashCost: QUICK_HASH,
    web: webRoot ? serveWebApp(webRoot) : undefined,
    ...options,
    dataDir,
    now: () => Math.floor(now()),
  });
  const port = await server.listen(options.port ?? 0, '127.0.0.1');
  const url = `http://127.0.0.1:${port}`;
  let organisations = 0;
  let stopping: Promise<void> | undefined;

  async function addPerson(
    organisation: string,
    role: Role,
    displayName: string,
    login = `${displayName.toLowerCase().replace(/\W+/g, '.')}@example.com`,
  ): Promise<Person> {
    const password = `password of ${login}`;
    const user = await server.accounts.addUser(
      server.accounts.findOrganisation(organisation)!,
      { role, displayName, login, password },
    );
    return { user, organisation, login, password };
  }

  /** Two planners and three agents. */
  async function addOrganisation(shortName = `org-${++organisations}`) {
    const orgId = server.accounts.createOrganisation(shortName);
    const people: Record<Role, Person[]> = { planner: [], agent: [] };
    for (const role of ['planner', 'agent'] as const) {
      for (const name of NAMES[role]) {
        people[role].push(await addPerson(shortName, role, name));
      }
    }
    return { orgId, planners: people.planner, agents: people.agent };
  }

  /** One JSON request. It resolves whatever the status. */
  async function request(
    method: string,
    path: string,
    { token, body }: { token?: string; body?: unknown } = {},
  ) {
    const response = await fetch(url + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    const { status, headers } = response;
    return { status, headers, body: text ? JSON.parse(text) : undefined };
  }

  async function signIn(person: LoginRequest): Promise<SessionResponse> {
    const { status, body } = await request('POST', '/auth/login', {
      body: person,
    });
    if (status !== 200) {
      throw new Error(body.error.code);
    }
    return body;
  }

  function stop(): Promise<void> {
    stopping ??= server.close().then(() => {
      if (!options.dataDir) {
        rmSync(dataDir, { recursive: true, force: true });
      }
    });
    return stopping;
  }

  const { app, parts, accounts } = server;
  return {
    url,
    port,
    dataDir,
    app,
    httpServer: server.httpServer,
    parts,
    accounts,
    addOrganisation,
    addPerson,
    eraseCustomer: (orgId: string, id: string) =>
      eraseCustomer(server, orgId, id),
    request,
    signIn,
    stop,
  };
}

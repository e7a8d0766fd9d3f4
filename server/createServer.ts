// First, so that every schema is compiled into one function when it is first used.
import 'zod/compile';
import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import type { AddressInfo, Socket } from 'node:net';
import { MINUTE, SECOND } from '../domain/time';
import { openCore, type CoreOptions } from './core';
import { createApp, type AppOptions } from './http/createApp';
import { createSyncHub, type SyncHub } from './sync/hub';
import type { PullOptions } from './sync/pull';

export interface ServerOptions extends CoreOptions, AppOptions, PullOptions {
  tls?: { cert: Buffer; key: Buffer };
}

const HTTP_OPTIONS: http.ServerOptions = {
  // An upload on a weak link may take any time, as long as it moves.
  requestTimeout: 0,
  headersTimeout: MINUTE,
  // Longer than a proxy's usual minute, so that it never reuses a connection just as it closes.
  keepAliveTimeout: 65 * SECOND,
};
const SILENCE_TIMEOUT_MS = 2 * MINUTE;
const IDLE_SWEEP_MS = 50;

export function createServer(options: ServerOptions) {
  const core = openCore(options, user => hub.publishUser(user));
  const hub: SyncHub = createSyncHub(core.parts, core.sessions, options);
  // At every start, since a database can also be put back by hand.
  core.revocations.replay();
  const app = createApp(core, hub, options);
  const httpServer = options.tls
    ? https.createServer({ ...HTTP_OPTIONS, ...options.tls }, app)
    : http.createServer(HTTP_OPTIONS, app);
  httpServer.setTimeout(SILENCE_TIMEOUT_MS);
  hub.attachSocket(httpServer);
  // Node's `closeAllConnections` misses one that is still in its TLS handshake.
  const connections = new Set<Socket>();
  httpServer.on('connection', (connection: Socket) => {
    connections.add(connection);
    connection.once('close', () => connections.delete(connection));
  });

  /** Resolves with the port, which the system picks when given 0. */
  async function listen(port: number, host?: string): Promise<number> {
    await once(httpServer.listen(port, host), 'listening');
    return (httpServer.address() as AddressInfo).port;
  }

  /** Takes no new requests, and gives those under way some time to finish. */
  async function close(graceMs = 0): Promise<void> {
    const closed = new Promise(resolve => httpServer.close(resolve));
    const sweep = setInterval(
      () => httpServer.closeIdleConnections(),
      IDLE_SWEEP_MS,
    );
    const cutOff = setTimeout(
      () => connections.forEach(connection => connection.destroy()),
      graceMs,
    );
    await hub.close();
    await closed;
    clearInterval(sweep);
    clearTimeout(cutOff);
    core.close();
  }

  const { parts, accounts, sessions, revocations } = core;
  return {
    app,
    httpServer,
    parts,
    accounts,
    sessions,
    revocations,
    listen,
    close,
  };
}

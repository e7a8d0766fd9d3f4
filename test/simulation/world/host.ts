import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { duplexPair } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { pino } from 'pino';
import { backUp, restore } from '../../../server/admin/backup';
import { withCore } from '../../../server/admin/withCore';
import { createServer } from '../../../server/createServer';
import { QUICK_HASH } from '../../support/server';

const MEMORY_DISK = '/dev/shm';

export interface RawRequest {
  method: string;
  path: string;
  headers: Record<string, string>;
  body: Buffer;
}

/** The real server on a real data folder. Its connections are pipes in memory. */
export function createHost(
  now: () => number,
  pageLength: number | undefined,
  onError: (error: Error) => void,
) {
  const disk = existsSync(MEMORY_DISK) ? MEMORY_DISK : tmpdir();
  const home = mkdtempSync(join(disk, 'lintel-simulation-'));
  const [dataDir, backupDir] = [join(home, 'data'), join(home, 'backup')];
  let isDiskFull = false;
  const log = pino(
    { level: 'error' },
    { write: line => isDiskFull || onError(JSON.parse(line).err) },
  );
  const options = { dataDir, log, now, pageLength, hashCost: QUICK_HASH };
  let server = createServer(options);

  function connect() {
    const [near, far] = duplexPair();
    near.on('close', () => far.destroy());
    far.on('close', () => near.destroy());
    server.httpServer.emit(
      'connection',
      Object.assign(far, { remoteAddress: '127.0.0.1' }),
    );
    return near;
  }

  /** HTTP/1.0, in which an answer is all that comes until the connection ends. */
  function begin({ method, path, headers, body }: RawRequest, bytes: number) {
    const lines = Object.entries({ ...headers, 'Content-Length': body.length });
    const head = `${method} ${path} HTTP/1.0\r\n${lines.map(line => `${line.join(': ')}\r\n`).join('')}\r\n`;
    const connection = connect();
    connection.write(
      Buffer.concat([Buffer.from(head), body.subarray(0, bytes)]),
    );
    return connection;
  }

  async function answer(request: RawRequest) {
    const connection = begin(request, request.body.length);
    const chunks: Buffer[] = [];
    await new Promise(resolve =>
      connection.on('data', chunk => chunks.push(chunk)).on('end', resolve),
    );
    connection.destroy();
    const whole = Buffer.concat(chunks);
    const content = whole.subarray(whole.indexOf('\r\n\r\n') + 4);
    const status = Number(whole.toString('latin1', 9, 12));
    return { status, content, text: content.toString() };
  }

  async function restart(meanwhile?: () => Promise<unknown>) {
    await server.close();
    await meanwhile?.();
    server = createServer(options);
  }

  function setDiskFull(isFull: boolean) {
    isDiskFull = isFull;
    server.parts.store.connection.pragma(`query_only = ${isFull}`);
  }

  return {
    dataDir,
    get server() {
      return server;
    },
    connect,
    answer,
    async answerWithFullDisk(request: RawRequest) {
      setDiskFull(true);
      return answer(request).finally(() => setDiskFull(false));
    },
    async hearMostOf(request: RawRequest) {
      const connection = begin(request, Math.floor(request.body.length * 0.9));
      await setImmediate();
      connection.destroy();
    },
    query: (sql: string, ...values) =>
      server.parts.store.all<any>(sql, ...values),
    /** As the operator's commands work: beside the server, on a connection of their own. */
    operate: work => withCore(options, work),
    restart,
    backUp() {
      rmSync(backupDir, { recursive: true, force: true });
      return backUp(dataDir, backupDir);
    },
    restore: () => restart(() => restore(backupDir, options)),
    async remove() {
      await server.close();
      rmSync(home, { recursive: true, maxRetries: 3 });
    },
  };
}

import { join } from 'node:path';
import { SECOND } from '../domain/time';
import { createServer } from './createServer';
import { serveWebApp } from './http/webApp';
import { runProgram } from './runProgram';
import {
  blame,
  loadEnvironment,
  readCoreOptions,
  readNetworkOptions,
} from './settings';

/** Under the ten seconds after which Docker kills a process. */
const STOP_GRACE_MS = 8 * SECOND;

runProgram(async () => {
  const environment = loadEnvironment();
  const { port, host, ...network } = readNetworkOptions(environment);
  const core = readCoreOptions(environment);
  const web = serveWebApp(join(__dirname, 'web'));
  const server = blame('DATA_DIR', () =>
    createServer({ ...core, ...network, web }),
  );
  // The listeners stay, since npm passes on a signal that the terminal has already sent.
  const stopSignal = new Promise(resolve =>
    process.on('SIGTERM', resolve).on('SIGINT', resolve),
  );

  const openPort = await server.listen(port, host).catch((cause: Error) => {
    throw new Error(`HOST and PORT: ${cause.message}`, { cause });
  });
  core.log.info({ host, port: openPort }, 'Listening');
  core.log.info({ signal: await stopSignal }, 'Stopping');
  await server.close(STOP_GRACE_MS);
  core.log.info('Stopped');
});

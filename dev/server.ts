import { resolve } from 'node:path';
import { pino } from 'pino';
import { createServer } from '../server/createServer';
import { seedSamples } from './sample/seedSamples';
import { printingMailbox } from './standIns/printingMailbox';
import { startWebApp } from './webApp';

const HOST = '127.0.0.1';

async function main() {
  const askedPort = Number(process.env.PORT || 3000);
  const dataDir = resolve(process.env.DATA_DIR || '.data');
  const log = pino({ level: 'warn' });
  // Heard from here on, so that an early Ctrl-C leaves no half-made samples.
  const stopSignal = new Promise(stop =>
    process.on('SIGTERM', stop).on('SIGINT', stop),
  );
  await seedSamples({ dataDir, log });

  const server = createServer({
    dataDir,
    log,
    now: Date.now,
    web: startWebApp(),
    // An invitation opens beside the planner who sent it.
    publicUrl: `http://${HOST}:${askedPort}`,
    messengers: { mail: printingMailbox, sms: printingMailbox },
  });
  const port = await server.listen(askedPort, HOST);
  console.log(`
Lintel is running. Each address keeps its own sign-in, so open both:

  Planner  http://localhost:${port}
  Agent    http://${HOST}:${port}

The dark bar at the bottom signs you in; all logins are in dev/accounts.json.
Mail and SMS are printed here. Reload the page after an edit.
Delete ${dataDir} for fresh samples.
`);

  await stopSignal;
  await server.close();
  process.exit();
}

main().catch(error => {
  console.error(
    error.code === 'EADDRINUSE'
      ? `Port ${error.port} is taken. Set PORT to another one.`
      : error,
  );
  process.exit(1);
});

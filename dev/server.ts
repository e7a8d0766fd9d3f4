import { resolve } from 'node:path';
import { pino } from 'pino';
import { createServer } from '../server/createServer';
import { seedSamples } from './sample/seedSamples';
import { printingMailbox } from './standIns/printingMailbox';
import { createWebApp } from './webApp';

async function main() {
  const dataDir = resolve(process.env.DATA_DIR ?? '.data');
  const log = pino({ level: 'warn' });
  await seedSamples({ dataDir, log });

  const web = createWebApp();
  const server = createServer({
    dataDir,
    log,
    now: Date.now,
    web: web.router,
    messengers: { mail: printingMailbox, sms: printingMailbox },
  });
  const port = await server.listen(
    Number(process.env.PORT ?? 3000),
    '127.0.0.1',
  );
  console.log(`
Lintel is running. Each address keeps its own sign-in, so open both:

  Planner  http://localhost:${port}
  Agent    http://127.0.0.1:${port}

The bar at the bottom signs you in; all logins are in dev/accounts.json.
Reload the page after an edit. Delete ${dataDir} for fresh samples.
`);
  web.startBuilding();

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => server.close().then(() => process.exit()));
  }
}

main().catch(error => {
  console.error(
    error.code === 'EADDRINUSE'
      ? `Port ${error.port} is taken. Set PORT to another one.`
      : error,
  );
  process.exit(1);
});

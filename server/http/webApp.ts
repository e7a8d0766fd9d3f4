import { join, resolve } from 'node:path';
import { Router } from 'express';
import serveCompressed from 'express-static-gzip';

const COMPRESSED = { enableBrotli: true, orderPreference: ['br'] };

/** Serves the built browser app. Every screen's URL gets its one page. */
export function serveWebApp(folder: string): Router {
  const root = resolve(folder);
  // Each of these has its content's hash in its name.
  const assets = serveCompressed(join(root, 'assets'), {
    ...COMPRESSED,
    serveStatic: { immutable: true, maxAge: '1y', fallthrough: false },
  });
  return Router()
    .use('/assets', assets)
    .use((_request, response, next) => {
      response.set('Cache-Control', 'no-cache');
      next();
    })
    .use(serveCompressed(root, COMPRESSED))
    .use((_request, response) => response.sendFile('index.html', { root }));
}

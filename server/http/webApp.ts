import { resolve } from 'node:path';
import express, { Router } from 'express';

/** A file with its content's hash in its name never changes. */
const HASHED_NAME = /[0-9a-f]{8,}\.\w+$/;

/** Serves the built browser app. Every screen's URL gets its one page. */
export function serveWebApp(folder: string): Router {
  const root = resolve(folder);
  return Router()
    .use(
      express.static(root, {
        setHeaders(response, path) {
          if (HASHED_NAME.test(path)) {
            response.set(
              'Cache-Control',
              'public, max-age=31536000, immutable',
            );
          }
        },
      }),
    )
    .get('/{*screen}', (request, response, next) =>
      // An older release's script is missing, and must not be answered with the page.
      request.path.includes('.')
        ? next()
        : response.sendFile('index.html', { root }),
    );
}

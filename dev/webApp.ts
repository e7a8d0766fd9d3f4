import { EventEmitter, once } from 'node:events';
import { extname, join } from 'node:path';
import { Worker } from 'node:worker_threads';
import type { RequestHandler } from 'express';

const PAGE = '/index.html';

const progressPage = (percent: number) => `<!doctype html>
<html lang="en">
  <meta name="viewport" content="width=device-width" />
  <meta http-equiv="refresh" content="1" />
  <title>Building Lintel</title>
  <body style="margin: 30vh 16px; font: 17px sans-serif; text-align: center">
    <h1>Building Lintel</h1>
    <progress aria-label="Build" max="100" value="${percent}"></progress>
    <p>The first build takes about a minute. The app then opens by itself.</p>
  </body>
</html>`;

/** Serves the browser app from a build that follows each edit. */
export function startWebApp(): RequestHandler {
  const builds = new EventEmitter().setMaxListeners(0);
  let files: Map<string, Uint8Array> | undefined;
  let isCurrent = false;
  let percent = 0;

  new Worker(join(__dirname, 'buildWorker.js'), { execArgv: [] }).on(
    'message',
    news => builds.emit(news.type, news),
  );
  builds
    .on('progress', news => {
      percent = news.percent;
      console.log(`Building the browser app: ${percent}%`);
    })
    .on('edited', () => (isCurrent = false))
    .on('built', news => {
      files = news.files;
      isCurrent = true;
    });

  return async (request, response, next) => {
    if (!files && request.get('Sec-Fetch-Mode') === 'navigate') {
      response.set('Cache-Control', 'no-store').send(progressPage(percent));
      return;
    }
    const path = extname(request.path) ? request.path : PAGE;
    // A page waits for the build under way. The files of a page already served do not.
    if (!isCurrent && (path === PAGE || !files)) {
      await once(builds, 'built');
    }
    const file = files?.get(path);
    if (file) {
      response.type(extname(path)).set('Cache-Control', 'no-cache').send(file);
    } else {
      next();
    }
  };
}

import { Router } from 'express';
import webpack from 'webpack';
import devMiddleware from 'webpack-dev-middleware';
import configure from '../webpack.config';

const ENTRIES = {
  entry: './dev/browser/index.ts',
  serviceWorker: './dev/browser/serviceWorker.ts',
};

function showFirstBuild() {
  let shown = -1;
  return new webpack.ProgressPlugin(fraction => {
    const percent = Math.floor(fraction * 10) * 10;
    if (percent > shown) {
      shown = percent;
      console.log(`Building the browser app: ${percent}%`);
    }
  });
}

/** Serves the browser app from a build that follows each edit. A page waits for a build under way. */
export function createWebApp() {
  const router = Router().use((request, _response, next) => {
    if (!request.path.includes('.')) {
      request.url = '/index.html';
    }
    next();
  });

  function startBuilding() {
    const config = configure(ENTRIES, { mode: 'development' });
    const compiler = webpack({
      ...config,
      plugins: [...config.plugins, showFirstBuild()],
      // Workbox warns of every rebuild, for a fault that only webpack 4 had.
      ignoreWarnings: [/InjectManifest has been called multiple times/],
    });
    router.use(devMiddleware(compiler, { cache: { control: 'no-cache' } }));
  }

  return { router, startBuilding };
}

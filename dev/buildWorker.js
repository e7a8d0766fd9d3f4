// Runs webpack in a thread of its own, so that the API never waits for a build.
const { parentPort } = require('node:worker_threads');
const webpack = require('webpack');
const configure = require('../webpack.config');

const NAME = 'buildWorker';
const ENTRIES = {
  entry: './dev/browser/index.ts',
  serviceWorker: './dev/browser/serviceWorker.ts',
};

const compiler = webpack({
  ...configure(ENTRIES, { mode: 'development' }),
  // Workbox warns of every rebuild, for a fault that only webpack 4 had.
  ignoreWarnings: [/InjectManifest has been called multiple times/],
});

let percent = 0;
new webpack.ProgressPlugin(fraction => {
  const reached = Math.floor(fraction * 10) * 10;
  if (reached > percent) {
    percent = reached;
    parentPort.postMessage({ type: 'progress', percent });
  }
}).apply(compiler);

compiler.hooks.invalid.tap(NAME, () =>
  parentPort.postMessage({ type: 'edited' }),
);

compiler.hooks.shouldEmit.tap(NAME, compilation => {
  const files = compilation
    .getAssets()
    .map(({ name, source }) => [`/${name}`, source.buffer()]);
  parentPort.postMessage({ type: 'built', files: new Map(files) });
  return false;
});

compiler.watch({}, (error, stats) =>
  console.log(error ?? stats.toString('minimal')),
);

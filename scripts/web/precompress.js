const { promisify } = require('node:util');
const { brotliCompress, gzip } = require('node:zlib');
const { Compilation, sources } = require('webpack');

const COMPRESSIBLE = /\.(html|js|ttf|wasm)$/;
const ENCODERS = { br: promisify(brotliCompress), gz: promisify(gzip) };

function addTwins(compilation) {
  const files = compilation
    .getAssets()
    .filter(({ name }) => COMPRESSIBLE.test(name));
  return Promise.all(
    files.flatMap(({ name, source }) =>
      Object.entries(ENCODERS).map(async ([suffix, encode]) =>
        compilation.emitAsset(
          `${name}.${suffix}`,
          new sources.RawSource(await encode(source.buffer())),
        ),
      ),
    ),
  );
}

/** A webpack plugin that compresses each file once, harder than a server could per request. */
module.exports = function precompress(compiler) {
  const name = 'precompress';
  compiler.hooks.thisCompilation.tap(name, compilation =>
    compilation.hooks.processAssets.tapPromise(
      { name, stage: Compilation.PROCESS_ASSETS_STAGE_ANALYSE },
      () => addTwins(compilation),
    ),
  );
};

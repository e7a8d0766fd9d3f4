const { execSync } = require('node:child_process');
const { join } = require('node:path');

/** The tests run the production build, or the one that WEB_ROOT names. */
module.exports = function buildWebApp(_globalConfig, { rootDir }) {
  if (!process.env.WEB_ROOT) {
    execSync('npm run --silent build:web', {
      cwd: rootDir,
      env: { ...process.env, NODE_ENV: 'production' },
      stdio: 'inherit',
    });
    process.env.WEB_ROOT = join(rootDir, 'dist/web');
  }
};

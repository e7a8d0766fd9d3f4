import { spawn } from 'node:child_process';
import { on, once } from 'node:events';
import { rmSync } from 'node:fs';
import { createInterface } from 'node:readline';
import accounts from '../../dev/accounts.json';
import { makeTempDir } from '../support/server';
import { signIn } from '../support/wire';

const dataDir = makeTempDir();
let program, exited, lines;

beforeAll(() => {
  program = spawn(process.execPath, ['--import=tsx', 'dev/server.ts'], {
    env: { ...process.env, PORT: '0', DATA_DIR: dataDir },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  exited = once(program, 'close');
  lines = on(createInterface(program.stdout), 'line');
});

afterAll(async () => {
  program.kill();
  await exited;
  rmSync(dataDir, { recursive: true });
});

async function untilPrinted(pattern) {
  const [line] = (await lines.next()).value;
  return pattern.exec(line)?.[0] ?? untilPrinted(pattern);
}

it('starts on an empty folder with its samples, and prints its mail', async () => {
  const url = await untilPrinted(/http:\/\/127\.0\.0\.1:\d+/);
  const planner = await signIn(url, accounts[0]);
  const login = 'new@demo.example';
  await planner.expectOk('POST', '/team', {
    displayName: 'New',
    role: 'agent',
    login,
  });
  await planner.expectOk('POST', '/auth/code/redeem', {
    organisation: 'demo',
    login,
    code: await untilPrinted(/(?<=code is )\d+/),
    password: 'a long password',
  });
});

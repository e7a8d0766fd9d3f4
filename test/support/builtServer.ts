import { execFile, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { generate } from 'selfsigned';
import { makeTempDir } from './server';

const ROOT = resolve(__dirname, '../..');

type Settings = Record<string, string>;

/** The production server and the operator's commands, in a folder of their own with no data yet. */
export function installServer(webRoot?: string) {
  const home = makeTempDir();
  const program = join(home, 'server.js');
  const dataDir = join(home, 'data');
  const running = new Set<() => Promise<unknown>>();

  execFileSync('npm', ['run', 'build:server', '--', `--outfile=${program}`], {
    cwd: ROOT,
    stdio: 'pipe',
  });
  symlinkSync(join(ROOT, 'node_modules'), join(home, 'node_modules'));
  if (webRoot) {
    symlinkSync(resolve(webRoot), join(home, 'web'));
  }
  const { cert, private: key } = generate(
    [{ name: 'commonName', value: 'localhost' }],
    {
      keySize: 2048,
      algorithm: 'sha256',
      extensions: [
        { name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] },
      ],
    },
  );
  writeFileSync(join(home, 'cert.pem'), cert);
  writeFileSync(join(home, 'key.pem'), key);
  writeFileSync(
    join(home, '.env'),
    'HOST=127.0.0.1\nPORT=0\nTLS_CERT_FILE=cert.pem\nTLS_KEY_FILE=key.pem\n',
  );

  const optionsWith = (settings?: Settings) => ({
    cwd: home,
    env: { PATH: process.env.PATH, ...settings },
  });

  function run(args: string[], settings?: Settings) {
    return new Promise<{ status: unknown; stdout: string; stderr: string }>(
      done =>
        execFile(
          process.execPath,
          args,
          optionsWith(settings),
          (error, stdout, stderr) =>
            done({ status: error?.code ?? 0, stdout, stderr }),
        ),
    );
  }

  async function start(settings?: Settings) {
    const child = spawn(process.execPath, [program], {
      ...optionsWith(settings),
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const exited = once(child, 'close').then(([status]) => status);
    const lines = createInterface(child.stdout);
    const log: string[] = [];
    lines.on('line', line => {
      const entry = JSON.parse(line);
      log.push(line);
      lines.emit(entry.msg, entry);
    });
    const untilLogged = (message: string) =>
      once(lines, message).then(([entry]) => entry);

    /** Resolves with the exit status. */
    function stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exited;
    }
    running.add(stop);

    const { port } = await Promise.race([
      untilLogged('Listening'),
      exited.then(status =>
        Promise.reject(new Error(`The server exited with ${status}.`)),
      ),
    ]);
    return {
      url: `https://127.0.0.1:${port}`,
      port,
      pid: child.pid!,
      log,
      untilLogged,
      stop,
    };
  }

  return {
    home,
    dataDir,
    cert,
    key,
    start,
    /** For a start that is expected to be refused. */
    tryToStart: (settings?: Settings) => run([program], settings),
    admin: (args: string[], settings?: Settings) =>
      run(['--import=tsx', join(ROOT, 'server/cli.ts'), ...args], settings),
    async remove() {
      await Promise.all([...running].map(stop => stop()));
      rmSync(home, { recursive: true });
    },
  };
}

export const lastLineOf = (output: string) => output.trim().split('\n').at(-1)!;

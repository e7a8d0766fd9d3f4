import { readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { startField, type App } from '../field';

export const filesOn = ({ directory }: App) =>
  readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => relative(directory, join(entry.parentPath, entry.name)));

export const diskHolds = (app: App, text: string) =>
  filesOn(app).some(file =>
    readFileSync(join(app.directory, file)).includes(text),
  );

export async function startFieldInTime() {
  let skipped = 0;
  const field = await startField({ now: () => Date.now() + skipped });
  function pass(milliseconds: number) {
    skipped += milliseconds;
    field.agent.clock.jump(milliseconds);
  }
  return { ...field, pass };
}

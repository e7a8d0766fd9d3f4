import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { Router } from 'express';
import { serveWebApp } from '../../../server/http/webApp';
import { drawSignature, SIZES, startStage } from '../../support/browser';
import { PNG } from '../../support/samples';
import { makeTempDir } from '../../support/server';
import { SQL_CONTRACT } from '../../support/sqlContract';

const PNG_URI = `data:image/png;base64,${PNG.toString('base64')}`;
const folder = makeTempDir();
let stage, page;

beforeAll(async () => {
  const webRoot = join(folder, 'web');
  execFileSync(process.execPath, [
    require.resolve('webpack/bin/webpack'),
    ...['--mode', 'development', '--no-cache', '--no-devtool'],
    ...['--output-path', webRoot],
    ...['--env', `entry=${join(__dirname, 'probe.tsx')}`],
  ]);
  const web = Router()
    .get('/cut-off', (_request, response) => {
      response.set('Content-Length', '1000');
      response.write('half');
      response.socket.end();
    })
    .use(serveWebApp(webRoot));
  stage = await startStage({ web });
  page = await stage.openSignedOut({
    size: 'desk',
    profile: join(folder, 'profile'),
  });
});

afterAll(async () => {
  await stage.stop();
  rmSync(folder, { recursive: true });
});

describe('the database', () => {
  it.each(SQL_CONTRACT)('$name', async ({ name, expected }) => {
    const seen = await page.evaluate(
      wanted =>
        probe.SQL_CONTRACT.find(each => each.name === wanted).run(probe.sql),
      name,
    );
    expect(seen).toEqual(expected);
  });

  it('has every confirmed batch, and no half one, after a reload in mid-write', async () => {
    await page.evaluate(async () => {
      const db = await probe.sql.open('reloaded');
      await db.batch([['CREATE TABLE notes (text TEXT)']]);
      const batch = Array(100).fill([
        'INSERT INTO notes VALUES (hex(randomblob(5000)))',
      ]);
      await Array.from({ length: 100 }, () => db.batch(batch))[2];
    });
    await page.reload();
    const [{ count }, check] = await page.evaluate(async () => {
      const db = await probe.sql.open('reloaded');
      const rows = [
        ...(await db.all('SELECT count(*) AS count FROM notes')),
        ...(await db.all('PRAGMA integrity_check')),
      ];
      await db.close();
      await probe.sql.remove('reloaded');
      return rows;
    });
    expect(check).toEqual({ integrity_check: 'ok' });
    expect(count).toBeGreaterThanOrEqual(300);
    expect(count % 100).toBe(0);
  });
});

describe('files', () => {
  it('keeps a file across a reload, until its folder is removed', async () => {
    expect(
      await page.evaluate(
        uri => probe.files.keep(uri, 'anna/media/1'),
        PNG_URI,
      ),
    ).toEqual({
      bytes: PNG.length,
      sha256: createHash('sha256').update(PNG).digest('hex'),
    });
    await page.reload();
    const seen = await page.evaluate(async () => {
      const { files } = probe;
      const head = [
        ...(await files.read(await files.uriOf('anna/media/1'), 4)),
      ];
      const before = await files.list('anna/media');
      await files.remove('anna');
      await files.remove('anna');
      return [
        head,
        before,
        await files.list('anna/media'),
        await files.uriOf('anna/media/1'),
      ];
    });
    expect(seen).toEqual([[...PNG.subarray(0, 4)], ['1'], [], undefined]);
  });

  it.each([
    ['/icons/icon-192.png', 200, true],
    ['/assets/missing.png', 404, false],
    ['/cut-off', 'rejected', false],
  ])(
    'keeps a download only when it is whole: %s',
    async (address, ...expected) => {
      const seen = await page.evaluate(async url => {
        const path = `downloads${url}`;
        const outcome = await probe.network
          .download({ url, path, headers: {}, onProgress() {} })
          .then(
            ({ status }) => status,
            () => 'rejected',
          );
        return [outcome, Boolean(await probe.files.uriOf(path))];
      }, address);
      expect(seen).toEqual(expected);
    },
  );

  it('says that the disk is full, and loses nothing that was saved', async () => {
    const cramped = await stage.openSignedOut();
    const devTools = await cramped.context().newCDPSession(cramped);
    await devTools.send('Storage.overrideQuotaForOrigin', {
      origin: stage.server.url,
      quotaSize: 3_000_000,
    });
    const seen = await cramped.evaluate(async () => {
      const db = await probe.sql.open('cramped');
      const insert = text =>
        db.batch([['INSERT INTO notes VALUES (?)', [text]]]);
      await db.batch([['CREATE TABLE notes (text TEXT)']]);
      await insert('draft');
      const long = 'x'.repeat(8_000_000);
      const uri = probe.looseFiles.add(new Blob([long]));
      return [
        await probe.files.keep(uri, 'long').catch(({ code }) => code),
        await insert(long).catch(({ code }) => code),
        await insert('more').then(() => db.all('SELECT text FROM notes')),
      ];
    });
    expect(seen).toEqual([
      'disk_full',
      'disk_full',
      [{ text: 'draft' }, { text: 'more' }],
    ]);
  });
});

it('turns a portrait photo that is stored sideways upright, at 1067×1600 and without its tags', async () => {
  const rotationTag = Buffer.from(
    'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
    'hex',
  );
  const seen = await page.evaluate(
    async tag => {
      const canvas = new OffscreenCanvas(1800, 1200);
      canvas.getContext('2d');
      const plain = await canvas.convertToBlob({ type: 'image/jpeg' });
      const tagged = new Blob([
        plain.slice(0, 2),
        Uint8Array.from(tag),
        plain.slice(2),
      ]);
      const { camera, looseFiles } = probe;
      const photo = looseFiles.get(await camera.shrink(looseFiles.add(tagged)));
      const { width, height } = await createImageBitmap(photo);
      return [photo.type, width, height, (await photo.text()).includes('Exif')];
    },
    [...rotationTag],
  );
  expect(seen).toEqual(['image/jpeg', 1067, 1600, false]);
});

it('gives a position only with permission', async () => {
  const locate = () => page.evaluate(() => probe.locate(30_000));
  expect(await locate()).toBe('refused');
  await page.context().grantPermissions(['geolocation']);
  await page
    .context()
    .setGeolocation({ latitude: 52.5, longitude: 13.6, accuracy: 9 });
  expect(await locate()).toEqual({ lat: 52.5, lng: 13.6, accuracyM: 9 });
});

it('keeps a signature whole when the window gets narrower', async () => {
  /** How often the ink crosses the pad's width at the height where the stroke began. */
  const crossings = scale =>
    page.locator('canvas').evaluate((pad, height) => {
      const { data } = pad
        .getContext('2d')
        .getImageData(0, pad.height * height, pad.width, 1);
      return data.filter(
        (red, at) => at % 4 === 0 && red < 128 && data[at - 4] >= 128,
      ).length;
    }, 0.5 * scale);

  await page.evaluate(() =>
    probe.show('SignaturePad', { onDrawingChange() {}, onStroke() {} }),
  );
  await drawSignature(page);
  const before = await crossings(1);
  await page.setViewportSize(SIZES.phone);
  await page.waitForFunction(
    () => document.querySelector('canvas').width < 1000,
  );

  expect(before).toBeGreaterThan(5);
  expect(await crossings(SIZES.phone.width / (SIZES.desk.width * 0.9))).toBe(
    before,
  );
});

it('acts on a shortcut, but not with a modifier, in a field or behind a dialog', async () => {
  const add = html =>
    page.evaluate(
      markup => document.body.insertAdjacentHTML('beforeend', markup),
      html,
    );
  await page.evaluate(() => {
    probe.presses = 0;
    probe.show('PageEvents', { shortcuts: { a: () => probe.presses++ } });
  });
  await page.keyboard.press('a');
  await page.keyboard.press('Control+a');
  await add('<input>');
  await page.locator('input').press('a');
  await page.locator('input').blur();
  await add('<div role="dialog"></div>');
  await page.keyboard.press('a');
  expect(await page.evaluate(() => probe.presses)).toBe(1);
});

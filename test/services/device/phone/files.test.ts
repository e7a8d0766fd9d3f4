import { createHash } from 'node:crypto';
import { LIMITS } from '../../../../domain/limits';
import { bootPhone, PLATFORMS } from '../../../support/phone';

const PDF = '%PDF-1.7 plan';
const PDF_URI = `data:application/pdf;base64,${btoa(PDF)}`;
const textOf = bytes => Buffer.from(bytes).toString();

describe.each(PLATFORMS)('files on %s', os => {
  let phone, files, picker;

  beforeEach(() => {
    phone = bootPhone(os);
    ({ files } = phone.load('files'));
    ({ picker } = phone.load('picker'));
  });

  function pick(choice) {
    phone.documents.choice = {
      name: 'plan.pdf',
      size: null,
      content: PDF,
      ...choice,
    };
    return picker.pick('attachment');
  }

  test('a picked file is kept whole, out of backups, with no copy left behind', async () => {
    const picked = await pick({ name: 'Süd/100% #2.pdf' });
    expect(picked).toMatchObject({
      name: 'Süd/100% #2.pdf',
      bytes: PDF.length,
    });
    expect(textOf(await files.read(picked.uri, 4))).toBe('%PDF');

    expect(await files.keep(picked.uri, 'anna/media/1')).toEqual({
      bytes: PDF.length,
      sha256: createHash('sha256').update(PDF).digest('hex'),
    });
    expect(textOf(await files.read(await files.uriOf('anna/media/1')))).toBe(
      PDF,
    );
    expect(phone.disk.looseFiles()).toEqual([]);
    expect([...phone.disk.notBackedUp]).toEqual([
      expect.stringMatching(/anna\/media$/),
    ]);
  });

  test('a cancelled pick is no error', async () => {
    expect(await picker.pick('attachment')).toBeUndefined();
  });

  test('a file that is too large is reported without being copied', async () => {
    const size = LIMITS.fileBytes + 1;
    const picked = await pick({ size, name: null });
    expect(picked).toMatchObject({ name: '', bytes: size });
    expect(phone.disk.looseFiles()).toEqual([]);
    await files.discard(picked.uri);
  });

  test.each([
    ['No data was copied to the destination file', 'file_unreadable'],
    ['write failed: ENOSPC (No space left on device)', 'disk_full'],
  ])('a copy that fails with "%s" is %s', async (copyError, code) => {
    await expect(pick({ copyError })).rejects.toMatchObject({ code });
  });

  test('a CSV file can be picked whatever its label', async () => {
    await picker.pick('csv');
    expect(phone.documents.offeredTypes).toContain(
      os === 'ios' ? 'public.plain-text' : '*/*',
    );
  });

  test('keeping a file again replaces it', async () => {
    await files.keep(`data:image/png;base64,${btoa('old')}`, 'anna/1');
    await files.keep((await pick({})).uri, 'anna/1');
    expect(textOf(await files.read(await files.uriOf('anna/1')))).toBe(PDF);
  });

  test('a folder is listed and removed, and is then simply empty', async () => {
    await files.keep(PDF_URI, 'anna/1');
    await files.keep(PDF_URI, 'ben/2');
    await files.remove('anna');
    await files.remove('anna');

    expect(await files.list('anna')).toEqual([]);
    expect(await files.uriOf('anna/1')).toBeUndefined();
    expect(await files.list('ben')).toEqual(['2']);
  });

  test('a full disk is named as such', async () => {
    phone.disk.freeBytes = 1;
    await expect(files.keep(PDF_URI, 'anna/1')).rejects.toMatchObject({
      code: 'disk_full',
    });
  });

  test.each([
    [-1, undefined],
    [0, undefined],
    [4096, 4096],
  ])('free storage of %d is read as %s', async (reported, expected) => {
    phone.disk.freeBytes = reported;
    expect(await files.freeBytes()).toBe(expected);
  });

  test.each([
    ['Plan Süd.PDF', 'Plan Süd.pdf'],
    ['scan', 'scan.pdf'],
    ['../../escape.html', '.._.._escape.pdf'],
    ['ü'.repeat(200), `${'ü'.repeat(56)}.pdf`],
  ])(
    'a PDF opens in the viewer under a safe name (%#)',
    async (name, shown) => {
      const mime = 'application/pdf';
      await files.keep(PDF_URI, 'anna/1');
      await files.open('anna/1', { name, mime });
      expect(phone.documents.handedOver).toEqual([
        { name: shown, mime, content: PDF },
      ]);
    },
  );

  test('a phone without a viewer says so', async () => {
    phone.documents.hasViewer = false;
    await files.keep(PDF_URI, 'anna/1');
    await expect(
      files.open('anna/1', { name: 'plan', mime: 'application/pdf' }),
    ).rejects.toMatchObject({ code: 'no_viewer' });
  });

  test.each(['Straße;1', Buffer.from('Straße;1')])(
    'text or bytes go to the share sheet (%#)',
    async content => {
      const label = { name: 'rows.csv', mime: 'text/csv' };
      await files.offer(content, label);
      expect(phone.documents.handedOver).toEqual([
        { ...label, content: 'Straße;1' },
      ]);
    },
  );

  test('clearing the caches leaves only the kept files', async () => {
    await files.keep(PDF_URI, 'ben/1');
    await files.open('ben/1', { name: 'plan', mime: 'application/pdf' });
    await pick({});
    phone.camera.loosePicture({});

    await files.clearCaches();

    expect(phone.disk.looseFiles()).toEqual([]);
    expect(
      phone.system.expoModules.ExpoImage.clearMemoryCache,
    ).toHaveBeenCalled();
    expect(await files.list('ben')).toEqual(['1']);
  });
});

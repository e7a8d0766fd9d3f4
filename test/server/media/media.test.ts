import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync, statSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import { LIMITS } from '../../../domain/limits';
import { DAY } from '../../../domain/time';
import { openMediaFolder } from '../../../server/media/folder';
import {
  declareMedia,
  intent,
  newVisit,
  PDF,
  PNG,
} from '../../support/samples';
import { codesOf, openOffice, refusalOf, setUpOffice } from '../sync/office';

const office = setUpOffice();
const filesIn = folder => readdirSync(join(office.server.dataDir, folder));
const pdfOf = bytes => Buffer.concat([PDF], bytes);
let door;
let earlierFiles;

beforeEach(async () => {
  door = await office.assign();
  earlierFiles = filesIn('media');
});

const newFiles = () => [
  ...filesIn('incoming'),
  ...filesIn('media').filter(name => !earlierFiles.includes(name)),
];

async function declare(content = PDF, mime = 'application/pdf') {
  const file = declareMedia('file', content, mime);
  const { id: visitId } = await office.visit(door, { attachments: [file] });
  return { file, visitId };
}

async function statesIn(visitId) {
  await office.petra.pull();
  return office.petra.view.visits
    .get(visitId)
    .media.map(item => item.uploadState);
}

/** An upload without a stated length, left open in the middle of its file. */
function beginUpload({ visitId, file: { id, kind, mime } }) {
  const upload = request(`${office.server.url}/media`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${office.anna.token}`,
      'Content-Type': 'multipart/form-data; boundary=edge',
    },
  }).on('error', () => {});
  const part = '--edge\r\nContent-Disposition: form-data; name=';
  for (const [name, value] of Object.entries({ id, visitId, kind, mime })) {
    upload.write(`${part}"${name}"\r\n\r\n${value}\r\n`);
  }
  upload.write(`${part}"file"; filename="f"\r\n\r\n`);
  return upload;
}

async function refusalTo(upload) {
  const [response] = await once(upload, 'response');
  return refusalOf({ status: response.statusCode, body: await json(response) });
}

async function until(isMet) {
  while (!isMet()) {
    await setImmediate();
  }
}

test('a file of the largest size comes back byte for byte, and is private on disk', async () => {
  const content = pdfOf(LIMITS.fileBytes);
  const { file, visitId } = await declare(content);
  const { body } = await office.anna.upload(visitId, file, content);
  expect(body.id).toBe(file.id);
  expect(
    statSync(
      join(office.server.dataDir, 'media', body.remoteKey),
    ).mode.toString(8),
  ).toMatch(/600$/);

  const response = await office.petra.download(file.id);
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-type': 'application/pdf',
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
  });
  expect(content.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
});

test('the same file twice is one file', async () => {
  const { file, visitId } = await declare();
  const send = () => office.anna.upload(visitId, file, PDF);
  const answers = [...(await Promise.all([send(), send()])), await send()];
  expect(newFiles()).toHaveLength(1);
  expect(answers.map(({ body }) => body.remoteKey)).toEqual(
    Array(3).fill(newFiles()[0]),
  );
});

test('when the link drops after 4 of 20 photos, the office sees 4, and the rest follow', async () => {
  const photos = Array.from({ length: 20 }, () => declareMedia('photo'));
  const { id } = await office.visit(door, { attachments: photos });
  const receivedAfter = async some => {
    await Promise.all(some.map(photo => office.anna.upload(id, photo)));
    return (await statesIn(id)).filter(state => state === 'Done').length;
  };
  expect(await receivedAfter(photos.slice(0, 4))).toBe(4);
  expect((await office.petra.download(photos[4].id)).status).toBe(404);
  expect(await receivedAfter(photos.slice(4))).toBe(20);
});

test('a resubmitted visit shares its files with the returned one, whenever they arrive', async () => {
  const { anna, petra, visit } = office;
  const { id, media, signature } = await visit(door, {
    attachments: [declareMedia('photo')],
  });
  await anna.upload(id, media[0]);
  await petra.must([intent('visit/return', { id, comment: 'Again' })]);
  const again = await visit(door, { afterReturnOf: id, media, signature });
  expect(await statesIn(again.id)).toEqual(['Done', 'Pending']);

  await anna.upload(id, media[1]);
  expect([await statesIn(id), await statesIn(again.id)].flat()).toEqual(
    Array(4).fill('Done'),
  );
});

test('a HEIC photo is taken under that name', async () => {
  const content = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic');
  const { file, visitId } = await declare(content, 'image/heic');
  expect((await office.anna.upload(visitId, file, content)).status).toBe(200);
});

describe('a refused upload leaves nothing on disk', () => {
  afterEach(() => expect(newFiles()).toEqual([]));
  const SVG = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>');

  test.each([
    ['an SVG called a PNG', SVG, 'image/png', SVG, [415, 'file_type']],
    ['a PDF called a PNG', PDF, 'image/png', PDF, [422, 'file_mismatch']],
    ['an empty file', PNG, 'image/png', Buffer.alloc(0), [415, 'file_type']],
    [
      'a shorter file',
      pdfOf(99),
      'application/pdf',
      PDF,
      [422, 'file_mismatch'],
    ],
    [
      'other content',
      PNG,
      'image/png',
      Buffer.from(PNG).fill(0, 40),
      [422, 'file_mismatch'],
    ],
  ])('%s', async (_name, declared, mime, sent, refusal) => {
    const { file, visitId } = await declare(declared, mime);
    expect(refusalOf(await office.anna.upload(visitId, file, sent))).toEqual(
      refusal,
    );
    expect(await statesIn(visitId)).not.toContain('Done');
  });

  test.each([1, 2 ** 20])('a file that is %i bytes too large', async excess => {
    const { file, visitId } = await declare();
    const answer = await office.anna.upload(
      visitId,
      file,
      pdfOf(LIMITS.fileBytes + excess),
    );
    expect(refusalOf(answer)).toEqual([413, 'file_too_large']);
  });

  test('a body that runs past the limit without ending', async () => {
    const upload = beginUpload(await declare());
    upload.write(pdfOf(LIMITS.fileBytes + 2 ** 16));
    expect(await refusalTo(upload)).toEqual([413, 'file_too_large']);
    upload.destroy();
  });

  test('a body that ends too soon', async () => {
    expect(await refusalTo(beginUpload(await declare()).end(PDF))).toEqual([
      400,
      'invalid_input',
    ]);
  });

  test('a connection that drops', async () => {
    const declared = await declare(pdfOf(9999));
    const upload = beginUpload(declared);
    upload.write(pdfOf(999));
    await until(() => newFiles().length === 1);
    upload.destroy();
    await until(() => newFiles().length === 0);
    expect(await statesIn(declared.visitId)).not.toContain('Done');
  });

  test('fields that are missing or that the visit did not declare', async () => {
    const { anna } = office;
    const { file, visitId } = await declare();
    const answers = [
      await anna.request('POST', '/media', { ...file, visitId }),
      await anna.request('POST', '/media', new FormData()),
      await anna.upload(visitId, { ...file, id: '../file' }, PDF),
      await anna.upload(visitId, file, PDF, { 'list[99]': '' }),
      await anna.upload(visitId, { ...file, id: randomUUID() }, PDF),
      await anna.upload(randomUUID(), file, PDF),
      await anna.upload(visitId, { ...file, kind: 'signature' }, PDF),
    ];
    expect(answers.map(({ status }) => status)).toEqual([
      400, 400, 400, 400, 404, 404, 422,
    ]);
  });

  test("a file from anyone but the visit's agent", async () => {
    const { file, visitId } = await declare();
    const other = await openOffice(office.server);
    const answers = await Promise.all(
      [office.ben, other.anna, office.petra].map(client =>
        client.upload(visitId, file, PDF),
      ),
    );
    expect(answers.map(({ status }) => status)).toEqual([404, 404, 403]);
  });
});

test('what a crash left half written is gone at the next start', () => {
  writeFileSync(join(office.server.dataDir, 'incoming', 'half'), PDF);
  openMediaFolder(office.server.dataDir);
  expect([filesIn('incoming'), filesIn('media')]).toEqual([[], earlierFiles]);
});

describe('reading a file', () => {
  let file;
  let visitId;
  const statusFor = async client => (await client.download(file.id)).status;

  beforeEach(async () => {
    ({ file, visitId } = await declare());
    await office.anna.upload(visitId, file, PDF);
  });

  test("is for its agent and the planners, not the door's next agent or another organisation", async () => {
    const { petra, anna, ben, server } = office;
    await petra.must([
      intent('visit/return', { id: visitId, comment: 'Again' }),
      intent('task/save', { id: door.taskId, assigneeId: ben.user.id }),
    ]);
    const other = await openOffice(server);
    expect(
      await Promise.all([anna, petra, ben, other.petra].map(statusFor)),
    ).toEqual([200, 200, 404, 404]);
  });

  test('is not opened, nor the file replaced, by declaring its id', async () => {
    const { anna, ben, assign } = office;
    const changed = { ...declareMedia('photo'), id: file.id };
    const results = [
      ...(await ben.push([
        newVisit(await assign(ben), { attachments: [file] }),
      ])),
      ...(await anna.push([
        newVisit(await assign(), { attachments: [changed] }),
      ])),
    ];
    expect(codesOf(results)).toEqual(['id_taken', 'id_taken']);
    expect(await statusFor(ben)).toBe(404);
  });

  test("ends when the visit leaves its agent's view", async () => {
    await office.petra.must([intent('visit/accept', { id: visitId })]);
    await office.skip(31 * DAY);
    expect([
      await statusFor(office.anna),
      await statusFor(office.petra),
    ]).toEqual([404, 200]);
  });
});

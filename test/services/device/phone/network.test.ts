import { once } from 'node:events';
import { gzipSync } from 'node:zlib';
import express from 'express';
import multer from 'multer';
import { WebSocketServer } from 'ws';
import { bootPhone, PLATFORMS } from '../../../support/phone';

const PHOTO = 'the bytes of a photo';
let server, origin;

beforeAll(async () => {
  const sendHalf = response =>
    response.set('Content-Length', '8').write('half');
  server = express()
    .post('/echo', express.json(), ({ body }, response) =>
      response.status(409).json(body),
    )
    .post(
      '/media',
      multer().single('file'),
      ({ body, file, headers }, response) =>
        response.json({
          ...body,
          file: `${file.buffer}`,
          mime: file.mimetype,
          token: headers.authorization,
        }),
    )
    .post('/silent', () => {})
    .get('/photo', (_request, response) => response.send(PHOTO))
    .get('/half', (_request, response) => sendHalf(response))
    .listen(0, '127.0.0.1');
  new WebSocketServer({ server }).on('connection', socket =>
    socket.on('message', text => {
      socket.send(`${text}`);
      socket.close(4001);
    }),
  );
  await once(server, 'listening');
  origin = `http://127.0.0.1:${server.address().port}`;
});

afterAll(() => server.close().closeAllConnections());

describe.each(PLATFORMS)('the network on %s', os => {
  let phone, network, files, aborter;

  beforeEach(() => {
    phone = bootPhone(os);
    ({ network } = phone.load('network'));
    ({ files } = phone.load('files'));
    aborter = new AbortController();
  });

  const transfer = (route, onProgress = () => {}) => ({
    url: origin + route,
    headers: { Authorization: 'Bearer t', Connection: 'close' },
    path: 'anna/1',
    signal: aborter.signal,
    onProgress,
  });

  async function upload(route, onProgress?) {
    await files.keep(`data:image/jpeg;base64,${btoa(PHOTO)}`, 'anna/1');
    return network.upload({
      ...transfer(route, onProgress),
      fields: { id: '1' },
      mime: 'image/jpeg',
    });
  }

  test('a compressed body arrives, and a refusal is an answer', async () => {
    const answer = await network.send({
      method: 'POST',
      url: `${origin}/echo`,
      headers: {
        'Content-Type': 'application/json',
        'Content-Encoding': 'gzip',
        Connection: 'close',
      },
      body: new Uint8Array(gzipSync('{"street":"Süd"}')),
      signal: aborter.signal,
    });
    expect(answer).toEqual({ status: 409, text: '{"street":"Süd"}' });
  });

  test('an upload arrives unchanged, and reports its progress', async () => {
    const onProgress = jest.fn();
    const { text } = await upload('/media', onProgress);
    expect(JSON.parse(text)).toEqual({
      id: '1',
      file: PHOTO,
      mime: 'image/jpeg',
      token: 'Bearer t',
    });
    expect(onProgress).toHaveBeenCalledWith(0.5);
  });

  test('a stalled upload ends when it is aborted', async () => {
    await expect(upload('/silent', () => aborter.abort())).rejects.toThrow();
  });

  test('a download is kept', async () => {
    expect(await network.download(transfer('/photo'))).toEqual({ status: 200 });
    expect(
      `${Buffer.from(await files.read(await files.uriOf('anna/1')))}`,
    ).toBe(PHOTO);
  });

  test('a refused download keeps nothing', async () => {
    expect(await network.download(transfer('/missing'))).toEqual({
      status: 404,
    });
    expect(await files.list('anna')).toEqual([]);
  });

  test.each([
    ['is aborted', () => aborter.abort()],
    ['loses its link', () => server.closeAllConnections()],
  ])(
    'a download that %s halfway fails and leaves nothing',
    async (_how, cut) => {
      await expect(network.download(transfer('/half', cut))).rejects.toThrow();
      expect(await files.list('anna')).toEqual([]);
      expect(phone.disk.looseFiles()).toEqual([]);
    },
  );

  test('a socket carries text both ways, and says why it was closed', async () => {
    const onMessage = jest.fn();
    const code = await new Promise(onClose => {
      const socket = network.openSocket(origin.replace('http', 'ws'), {
        onOpen: () => socket.send('Süd'),
        onMessage,
        onClose,
      });
    });
    expect(onMessage.mock.calls).toEqual([['Süd']]);
    expect(code).toBe(4001);
  });

  test('each change of link is reported once, and no host is probed', async () => {
    const reports = [];
    const stop = network.watchConnectivity(origin, isOnline =>
      reports.push(isOnline),
    );
    await new Promise(setImmediate);
    phone.http.setLink({
      type: 'wifi',
      isConnected: true,
      details: { strength: 40 },
    });
    phone.http.setLink({ type: 'cellular', isConnected: true });
    phone.http.setLink({ type: 'none', isConnected: false });
    stop();
    phone.http.setLink({ type: 'wifi', isConnected: true });
    await new Promise(setImmediate);

    expect(reports).toEqual([true, true, false]);
    expect(phone.http.requestedUrls).toEqual([]);
  });
});

import { PNG } from 'pngjs';
import { bootPhone } from '../../../support/phone';
import { startWebView } from '../../../support/phone/native/webView';

const WHITE = [255, 255, 255, 255];

let webView, device, testing, props;

const pad = () => testing.screen.getByLabelText('Signature');
const nativeView = () => pad().findByType('RNCWebView');
const layOut = width =>
  testing.fireEventAsync(pad(), 'layout', {
    nativeEvent: { layout: { width } },
  });

function pixelAt(imageUri, x, y) {
  const { data, width } = PNG.sync.read(
    Buffer.from(imageUri.split(',')[1], 'base64'),
  );
  const start = (y * width + x) * 4;
  return [...data.subarray(start, start + 4)];
}

beforeAll(async () => {
  webView = await startWebView({ width: 600, height: 200 });
  device = bootPhone('ios').load('createPhoneDevice').createPhoneDevice();
  testing = require('../../../support/phone/render');
});

beforeEach(async () => {
  props = {
    label: 'Signature',
    onStroke: jest.fn(),
    onDrawingChange: jest.fn(),
  };
  await testing.renderView(device, 'SignaturePad', props);
  await layOut(600);
});

afterEach(() => testing.cleanupAsync());
afterAll(() => webView.stop());

describe('the signature pad', () => {
  test('reports each stroke with a picture of ink on white', async () => {
    const { page } = webView;
    const drawing = new Promise(resolve =>
      props.onStroke.mockImplementation(resolve),
    );
    await webView.load(nativeView().props);
    await page.locator('canvas[width="600"]').waitFor();

    await page.mouse.move(100, 100);
    await page.mouse.down();
    await page.mouse.move(500, 100, { steps: 4 });
    await page.mouse.up();

    const { strokes, imageUri } = await drawing;
    expect(strokes).toEqual([
      [100, 200, 300, 400, 500].map(x => ({ x, y: 100 })),
    ]);
    expect(pixelAt(imageUri, 250, 20)).toEqual(WHITE);
    expect(pixelAt(imageUri, 250, 100)).not.toEqual(WHITE);
  });

  test('keeps its page and its width when the phone is turned', async () => {
    const { newSource } = nativeView().props;
    await layOut(300);

    expect(nativeView().props.newSource.html).toBe(newSource.html);
    expect(pad().findByProps({ minDistance: 2 }).props.style).toEqual({
      width: 600,
      transform: [{ scale: 0.5 }],
    });
  });

  test.each(['touchEnd', 'touchCancel'])(
    'lets the form scroll again after %s',
    async ending => {
      await testing.fireEventAsync(pad(), 'touchStart');
      await testing.fireEventAsync(pad(), ending);
      expect(props.onDrawingChange.mock.calls).toEqual([[true], [false]]);
    },
  );
});

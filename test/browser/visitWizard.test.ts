import {
  drawSignature,
  expectAccessible,
  pickFile,
  startStage,
} from '../support/browser';
import {
  assignDoor,
  button,
  choose,
  field,
  nextTo,
  pictureSize,
  press,
  untilStep,
} from '../support/browser/visit';
import { newCampaign } from '../support/samples';

const LONG_WORD = 'Telekommunikationsdienstleistungsvertrag';

// One visit, step by step: each test goes on from where the last one stopped.
let stage, office, page;

beforeAll(async () => {
  stage = await startStage();
  const [anna] = stage.organisation.agents;
  ({ office } = await assignDoor(stage, anna, {
    campaign: newCampaign({ serviceTiers: [LONG_WORD] }),
    task: { dueDate: '2099-03-29' },
  }));
  page = await stage.open(anna, { timezone: 'Pacific/Honolulu' });
});

afterAll(() => stage.stop());

/** 1800×1200 and white in its left half, tagged to be turned clockwise: upright, white is on top. */
async function sidewaysJpeg() {
  const dataUri = await page.evaluate(() => {
    const canvas = document.createElement('canvas');
    Object.assign(canvas, { width: 1800, height: 1200 });
    const pen = canvas.getContext('2d');
    pen.fillStyle = 'white';
    pen.fillRect(0, 0, 900, 1200);
    return canvas.toDataURL('image/jpeg');
  });
  const jpeg = Buffer.from(dataUri.split(',')[1], 'base64');
  const orientation6 = Buffer.from(
    'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
    'hex',
  );
  return Buffer.concat([jpeg.subarray(0, 2), orientation6, jpeg.subarray(2)]);
}

/** Where a picture's dark pixels begin and end, as shares of its width and height. */
function darkArea(name) {
  return page.getByRole('img', { name, exact: true }).evaluate(async img => {
    await img.decode();
    const { naturalWidth: width, naturalHeight: height } = img;
    const pen = new OffscreenCanvas(width, height).getContext('2d');
    pen.drawImage(img, 0, 0);
    const { data } = pen.getImageData(0, 0, width, height);
    const area = { top: 1, left: 1, right: 0 };
    for (let pixel = 0; pixel < width * height; pixel++) {
      if (data[pixel * 4] < 128) {
        area.top = Math.min(area.top, pixel / width / height);
        area.left = Math.min(area.left, (pixel % width) / width);
        area.right = Math.max(area.right, (pixel % width) / width);
      }
    }
    return area;
  });
}

test('an agent in Honolulu and a planner in Auckland see the same due date', async () => {
  const desk = await stage.open(stage.organisation.planners[0], {
    timezone: 'Pacific/Auckland',
  });
  await page.getByRole('button', { name: /^Eschenstraße 4/ }).click();
  await button(page, 'Directions').waitFor();
  await desk.goto(page.url());

  for (const device of [page, desk]) {
    const due = device.getByText(/^Due: /).filter({ visible: true });
    expect(await due.innerText()).toBe('Due: 29 Mar 2099');
  }
  await desk.close();
  await expectAccessible(page);
});

test('a refused location does not block the way', async () => {
  await press(page, 'Start visit');
  await press(page, 'Record location');
  await page.getByText('Location access is off').waitFor();
  await expectAccessible(page);
  await press(page, 'Confirm address');
  await untilStep(page, 'Questions');
});

test('the focus moves to the first answer that is wrong', async () => {
  await choose(page, 'No');
  const metres = field(page, 'Metres to the street');
  await metres.fill('501');
  await press(page, 'Next');
  await metres.and(page.locator(':focus')).waitFor();
  await page.getByText('Enter a number from 0 to 500.').waitFor();
  await expectAccessible(page);

  await metres.fill('0');
  await nextTo(page, 'Consent');
});

test('a photo stored sideways is kept upright, at 1067×1600', async () => {
  await page.getByRole('checkbox').check();
  await nextTo(page, 'Attachments');
  const buffer = await sidewaysJpeg();
  await pickFile(page, /^File$/, {
    name: 'a.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });

  expect(await pictureSize(page, 'Photo 1')).toEqual([1067, 1600]);
  expect((await darkArea('Photo 1')).top).toBeCloseTo(0.5);
});

test('a word too long for a phone wraps inside its option', async () => {
  await nextTo(page, 'Outcome');
  await choose(page, 'Interested');
  const overflow = await page
    .getByRole('radio', { name: LONG_WORD })
    .evaluate(option => option.scrollWidth - option.clientWidth);
  expect(overflow).toBe(0);
});

test('the signature stays whole when the keyboard opens and the window narrows', async () => {
  await choose(page, 'Not interested');
  await nextTo(page, 'Follow-up');
  await choose(page, 'Call');
  await choose(page, 'Tomorrow');
  await expectAccessible(page);
  await page.setViewportSize({ width: 740, height: 740 });
  await press(page, 'Step 7: Signature');
  await drawSignature(page);
  await expectAccessible(page);
  await page.setViewportSize({ width: 320, height: 420 });
  // The dot on an i saves the pad once more, at its new size.
  await page.getByRole('img', { name: 'Signature pad' }).click();
  await nextTo(page, 'Review');

  const { left, right } = await darkArea('Signature');
  // The stroke ran from one tenth of the pad to nine tenths.
  expect(left / right).toBeCloseTo(1 / 9, 1);
});

test('a reload brings the draft back, with its photo and signature', async () => {
  await page.reload();
  await untilStep(page, 'Review');
  await button(page, 'Open Signature').waitFor();
  expect(await pictureSize(page, 'Photo 1')).toEqual([1067, 1600]);
});

test('the photo reaches the office without its metadata', async () => {
  await press(page, 'Submit');
  await page.getByText('Submitted', { exact: true }).waitFor();
  await page.getByText('0 pending').waitFor();

  const [{ media }] = (await office.pull()).changes.visits;
  const photo = await (await office.download(media[0].id)).text();
  expect(photo).toMatch('JFIF');
  expect(photo).not.toMatch('Exif');
});

import { bootPhone, PLATFORMS } from '../../../support/phone';

describe.each(PLATFORMS)('on %s', os => {
  let phone, device, testing;

  beforeAll(() => {
    phone = bootPhone(os);
    device = phone.load('createPhoneDevice').createPhoneDevice();
    testing = require('../../../support/phone/render');
  });

  afterEach(() => testing.cleanupAsync());

  describe('the camera screen', () => {
    async function openCamera() {
      const props = { onCapture: jest.fn(), onClose: jest.fn() };
      await testing.renderView(device, 'CameraView', props);
      await testing.findButton('Take photo');
      return props;
    }

    test('hands over the retaken photo as a JPEG, and keeps no other', async () => {
      const { onCapture } = await openCamera();
      await testing.press('Take photo', 'Retake', 'Take photo', 'Use photo');

      expect(phone.camera.pictureAt(onCapture.mock.calls[0][0]).format).toBe(
        'jpeg',
      );
      expect(phone.disk.looseFiles()).toHaveLength(1);
    });

    test('has a torch, and lets go of the camera while the app is away', async () => {
      await openCamera();
      await testing.press('Turn torch on');
      expect(phone.camera.torch).toBe('on');

      await testing.act(async () => phone.system.setAppState('background'));
      expect(phone.camera.isRunning).toBe(false);

      await testing.act(async () => phone.system.setAppState('active'));
      await testing.press('Turn torch on');
      expect(phone.camera.torch).toBe('on');
    });

    test('says when the camera fails, and has a way out', async () => {
      const { onClose } = await openCamera();
      await testing.act(async () => phone.camera.fail());
      expect(testing.screen.getByText(/camera is not working/)).toBeTruthy();
      await testing.press('Close camera');
      expect(onClose).toHaveBeenCalled();
    });
  });

  describe('the date field', () => {
    const LATE_ON_THE_28TH = new Date(2099, 2, 28, 23, 30).getTime();

    async function openField(props) {
      const onChange = jest.fn();
      await testing.renderView(device, 'DateInput', {
        label: 'Due date',
        onChange,
        ...props,
      });
      return onChange;
    }

    /** Without a timestamp the user accepts the day that the picker opens on. */
    async function pickDate(timestamp?: number) {
      phone.system.dateDialog.mockImplementation(async ({ value }) => ({
        action: 'dateSetAction',
        timestamp: timestamp ?? value,
      }));
      await testing.press('Due date');
      if (os === 'ios') {
        const wheel = testing.screen.UNSAFE_getByType('RNDateTimePicker');
        await testing.fireEventAsync(wheel, 'change', {
          nativeEvent: { timestamp },
        });
        await testing.press('Done');
      }
    }

    test("gives the day in the phone's time zone", async () => {
      const onChange = await openField({});
      await pickDate(LATE_ON_THE_28TH);
      expect(onChange.mock.calls).toEqual([['2099-03-28']]);
    });

    test('opens no earlier than the earliest day', async () => {
      const onChange = await openField({ earliest: '2099-01-01' });
      await pickDate();
      expect(onChange.mock.calls).toEqual([['2099-01-01']]);
    });

    test('shows its day, and can be cleared', async () => {
      const onChange = await openField({ value: '2099-03-28' });
      expect(testing.screen.getByText('28 Mar 2099')).toBeTruthy();
      await testing.press('Clear Due date');
      expect(onChange.mock.calls).toEqual([[undefined]]);
    });
  });
});

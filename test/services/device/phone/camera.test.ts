import { bootPhone, PLATFORMS } from '../../../support/phone';

describe.each(PLATFORMS)('the camera on %s', os => {
  let phone, camera;

  beforeEach(() => {
    phone = bootPhone(os);
    ({ camera } = phone.load('camera'));
  });

  test('is refused, and allowed after a visit to Settings', async () => {
    phone.camera.userAllows = false;
    expect(await camera.requestAccess()).toBe('refused');
    expect(await camera.isAllowed()).toBe(false);

    phone.camera.permission = 'authorized';
    expect(await camera.isAllowed()).toBe(true);
  });

  test('is granted only on a phone that has one', async () => {
    expect(await camera.requestAccess()).toBe('granted');
    phone.camera.device = undefined;
    expect(await camera.requestAccess()).toBe('unavailable');
  });

  test.each([
    [{ width: 1800, height: 1200, metadata: { rotation: 90 } }, 1067, 1600],
    [{ width: 640, height: 480, metadata: { latitude: 52.5 } }, 640, 480],
  ])('turns %j into a bare JPEG of %d × %d', async (picture, width, height) => {
    const uri = await camera.shrink(phone.camera.loosePicture(picture));
    expect(phone.camera.pictureAt(uri)).toEqual({
      width,
      height,
      format: 'JPEG',
      quality: 70,
    });
    expect(phone.disk.looseFiles()).toHaveLength(1);
  });

  test('says when a picture cannot be read', async () => {
    await expect(
      camera.shrink(phone.camera.loosePicture('noise')),
    ).rejects.toMatchObject({ code: 'file_unreadable' });
  });
});

import { bootPhone, PLATFORMS } from '../../../support/phone';

describe.each(PLATFORMS)('a token on %s', os => {
  let storage, secrets;

  beforeEach(async () => {
    const phone = bootPhone(os);
    ({ storage } = phone);
    ({ secrets } = phone.load('secrets'));
    await secrets.setItem('session', 'token');
  });

  test('can be read while the phone is locked', async () => {
    storage.isLocked = true;
    expect(await secrets.getItem('session')).toBe('token');
  });

  test('is in the keychain of this phone, and nowhere else', () => {
    expect(storage.keychain.get('session').accessible).toMatch(
      /ThisDeviceOnly$/,
    );
    expect([...storage.settings.values()]).not.toContain('token');
  });

  test('is gone once removed', async () => {
    await secrets.removeItem('session');
    expect(await secrets.getItem('session')).toBeNull();
    expect(storage.keychain.size).toBe(0);
  });

  test('signs nobody in after a reinstall', async () => {
    storage.reinstall();
    expect(await secrets.getItem('session')).toBeNull();
  });
});

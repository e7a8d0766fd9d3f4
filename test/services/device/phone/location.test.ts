import { bootPhone, PLATFORMS } from '../../../support/phone';

const HERE = { lat: 52.51, lng: 13.61, accuracyM: 8 };

describe.each(PLATFORMS)('location on %s', os => {
  test.each([
    ['precise', HERE],
    ['rough', HERE],
    ['nothing', 'refused'],
  ])(
    'with %s allowed gives %j, never the previous house',
    async (userAllows, expected) => {
      const phone = bootPhone(os);
      phone.location.userAllows = userAllows;
      expect(await phone.load('location').locate(10_000)).toEqual(expected);
    },
  );

  test('gives up at the time limit when the phone never answers', async () => {
    const phone = bootPhone(os);
    phone.location.fix = undefined;
    expect(await phone.load('location').locate(1)).toBe('unavailable');
  });

  test("Directions hands the whole address to the phone's maps app", async () => {
    await bootPhone(os).load('location').openDirections('Süd & Nord #4');
    expect(require('react-native').Linking.openURL).toHaveBeenCalledWith(
      `${os === 'ios' ? 'maps://?daddr=' : 'geo:0,0?q='}S%C3%BCd%20%26%20Nord%20%234`,
    );
  });
});

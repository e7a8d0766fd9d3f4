import { metresFromDoor, visitFlags } from '../../domain/visitFlags';

const DOOR = { lat: 52.5, lng: 13.4 };
const METRE = 1 / 111_195;

const northOfDoor = (metres, accuracyM = 10) => ({
  media: [],
  geo: { ...DOOR, lat: DOOR.lat + metres * METRE, accuracyM },
});

test('distance follows the globe, also across the date line', () => {
  const geo = { lat: 60, lng: 179.999 };
  expect(metresFromDoor({ geo }, { lat: 60, lng: -179.999 })).toBeCloseTo(
    111,
    0,
  );
  expect(
    metresFromDoor({ geo: { lat: 1, lng: 0 } }, { lat: 0, lng: 0 }),
  ).toBeCloseTo(111_195, 0);
});

test.each([
  ['at the end of a deep plot', northOfDoor(150), DOOR, []],
  ['two streets away', northOfDoor(250), DOOR, ['farAway']],
  ['with a fix too vague to tell', northOfDoor(900, 800), DOOR, []],
  ['at an address without coordinates', northOfDoor(900), {}, []],
  ['without a location', { media: [] }, DOOR, []],
])('a visit recorded %s', (_name, visit, door, flags) => {
  expect(visitFlags(visit, door)).toEqual(flags);
});

test('a visit carries every mark that applies', () => {
  const visit = {
    ...northOfDoor(5000),
    late: 'Cancelled',
    clockOffsetMs: -86_400_000,
    media: [{ uploadState: 'Done' }, { uploadState: 'Pending' }],
  };
  expect(visitFlags(visit, DOOR)).toEqual([
    'late',
    'filesMissing',
    'farAway',
    'wrongClock',
  ]);
});

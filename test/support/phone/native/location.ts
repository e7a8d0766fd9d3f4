import { EVENT_SOURCE } from './common';

const PREVIOUS_HOUSE = { latitude: 52.5, longitude: 13.6, accuracy: 5 };
const PREVIOUS_HOUSE_AGE_MS = 20_000;

/** After RNFusedLocation and Android's permission dialog. */
export function createLocation({ os }) {
  let isPermitted = false;

  const PermissionsAndroid = {
    async requestMultiplePermissions(names) {
      isPermitted =
        location.userAllows !== 'nothing' &&
        names.some(name => name.includes('COARSE'));
      const isGranted = name =>
        isPermitted &&
        (name.includes('COARSE') || location.userAllows === 'precise');
      return Object.fromEntries(
        names.map(name => [name, isGranted(name) ? 'granted' : 'denied']),
      );
    },
  };

  const RNFusedLocation = {
    ...EVENT_SOURCE,
    async requestAuthorization() {
      isPermitted = os === 'ios' && location.userAllows !== 'nothing';
      return isPermitted ? 'granted' : 'denied';
    },
    getCurrentPosition({ maximumAge = Infinity }, succeed, fail) {
      if (!isPermitted) {
        fail({ code: 1 });
      } else if (maximumAge > PREVIOUS_HOUSE_AGE_MS) {
        succeed({ coords: PREVIOUS_HOUSE });
      } else if (location.fix) {
        succeed({ coords: location.fix });
      }
    },
  };

  const location = {
    userAllows: 'precise' as 'precise' | 'rough' | 'nothing',
    /** Without one there is no answer, as while Android's "turn on location" dialog is open. */
    fix: { latitude: 52.51, longitude: 13.61, accuracy: 8 },
    modules: { PermissionsAndroid, RNFusedLocation },
  };
  return location;
}

import { Linking, PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import type { LocationResult } from '../device.types';
import { withinTime } from './withinTime';

const MAPS_APP = Platform.OS === 'ios' ? 'maps://?daddr=' : 'geo:0,0?q=';

async function isRefused(): Promise<boolean> {
  if (Platform.OS === 'ios') {
    return (await Geolocation.requestAuthorization('whenInUse')) !== 'granted';
  }
  // Android ignores a request for the precise position alone, and may grant only the rough one.
  const { PERMISSIONS, RESULTS } = PermissionsAndroid;
  const answers = await PermissionsAndroid.requestMultiple([
    PERMISSIONS.ACCESS_FINE_LOCATION,
    PERMISSIONS.ACCESS_COARSE_LOCATION,
  ]);
  return !Object.values(answers).includes(RESULTS.GRANTED);
}

function readPosition(timeLimitMs: number): Promise<LocationResult> {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyM: coords.accuracy,
        }),
      () => resolve('unavailable'),
      {
        enableHighAccuracy: true,
        // Asked for its best, iOS takes about ten seconds to answer.
        accuracy: { android: 'high', ios: 'nearestTenMeters' },
        timeout: timeLimitMs,
        // A remembered position could be the previous house.
        maximumAge: 0,
      },
    );
  });
}

export async function locate(timeLimitMs: number): Promise<LocationResult> {
  if (await isRefused()) {
    return 'refused';
  }
  // Android starts the library's own timer only after its "turn on location" dialog.
  return withinTime(timeLimitMs, readPosition(timeLimitMs), 'unavailable');
}

export async function openDirections(address: string): Promise<void> {
  await Linking.openURL(MAPS_APP + encodeURIComponent(address));
}

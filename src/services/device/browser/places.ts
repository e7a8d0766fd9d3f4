import type { LocationResult } from '../device.types';

/** The systems that come with a maps app, and the link that opens it. */
const MAPS_APPS = [
  { system: /Android/, link: 'geo:0,0?q=' },
  { system: /iPhone|iPad|Macintosh/, link: 'maps:?daddr=' },
];

export function locate(timeLimitMs: number): Promise<LocationResult> {
  return new Promise(resolve => {
    // The browser's own time limit stands still while it asks for permission.
    setTimeout(() => resolve('unavailable'), timeLimitMs);
    navigator.geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyM: coords.accuracy,
        }),
      ({ code, PERMISSION_DENIED }) =>
        resolve(code === PERMISSION_DENIED ? 'refused' : 'unavailable'),
      { enableHighAccuracy: true, maximumAge: 0, timeout: timeLimitMs },
    );
  });
}

export async function openDirections(
  address: string,
): Promise<'copied' | void> {
  const app = MAPS_APPS.find(({ system }) => system.test(navigator.userAgent));
  if (!app) {
    await navigator.clipboard.writeText(address);
    return 'copied';
  }
  location.assign(app.link + encodeURIComponent(address));
}

import type { Address } from './address';
import type { Media } from './media';
import type { Visit } from './visit';

/** Why a planner should look at a visit before accepting it. */
export type VisitFlag =
  'late' | 'filesMissing' | 'farAway' | 'wrongClock' | 'withdrawn';

type Spot = Pick<Address, 'lat' | 'lng'>;

const EARTH_RADIUS_M = 6_371_000;

/** More than a deep plot or a geocoder's error would explain. */
const FAR_M = 200;

const radians = (degrees: number) => (degrees * Math.PI) / 180;

/** Unknown unless both the visit and the address have a position. */
export function metresFromDoor(
  { geo }: Pick<Visit, 'geo'>,
  { lat, lng }: Spot,
): number | undefined {
  if (!geo || lat === undefined || lng === undefined) {
    return undefined;
  }
  const haversine =
    Math.sin(radians(geo.lat - lat) / 2) ** 2 +
    Math.cos(radians(lat)) *
      Math.cos(radians(geo.lat)) *
      Math.sin(radians(geo.lng - lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

const isReceived = ({ uploadState }: Media) => uploadState === 'Done';

/** Photos and files, as the agent counts them: the signature comes on top. */
export function fileTally({ media }: Pick<Visit, 'media'>) {
  const files = media.filter(({ kind }) => kind !== 'signature');
  return { received: files.filter(isReceived).length, count: files.length };
}

export function visitFlags(visit: Visit, door: Spot): VisitFlag[] {
  // A vague fix gets the benefit of the doubt.
  const leastDistance =
    (metresFromDoor(visit, door) ?? 0) - (visit.geo?.accuracyM ?? 0);
  const findings: [VisitFlag, boolean][] = [
    ['late', Boolean(visit.late)],
    ['withdrawn', Boolean(visit.withdrawals?.length)],
    ['filesMissing', !visit.media.every(isReceived)],
    ['farAway', leastDistance > FAR_M],
    ['wrongClock', Boolean(visit.clockOffsetMs)],
  ];
  return findings.flatMap(([flag, applies]) => (applies ? [flag] : []));
}

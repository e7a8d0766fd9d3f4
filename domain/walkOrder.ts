import type { Address } from './address';
import { foldForSearch } from './search';

type Building = Pick<Address, 'street' | 'number' | 'postcode' | 'city'>;
type Door = Building & { unit?: string | null };

/** Sorts before every letter, so that `Am See` comes before `Am Seeufer`. */
const SEPARATOR = '\0';

/** Text that sorts as people count: 2, 2a, 10. */
function naturalKey(text: string): string {
  return foldForSearch(text).replace(/\s*(\d+)\s*/g, (_match, digits: string) =>
    digits.padStart(9, '0'),
  );
}

function streetOf({ city, street, postcode }: Building): string {
  return city + SEPARATOR + street + SEPARATOR + postcode;
}

function compareText(a: string, b: string): number {
  return a === b ? 0 : Number(a > b) * 2 - 1;
}

/** The same for all the units behind one front door. */
export function buildingKey(building: Building): string {
  return naturalKey(streetOf(building) + SEPARATOR + building.number);
}

export function isSameStreet(a = '', b = ''): boolean {
  return a === b || naturalKey(a) === naturalKey(b);
}

export function isSameBuilding(a: Building, b: Building): boolean {
  // The first two answers are much quicker than the keys, and nearly always enough.
  if (!Object.is(parseInt(a.number, 10), parseInt(b.number, 10))) {
    return false;
  }
  const isAlike = a.number === b.number && streetOf(a) === streetOf(b);
  return isAlike || buildingKey(a) === buildingKey(b);
}

/** Thousands of doors share a few streets and numbers. */
function rememberingKeys(): typeof naturalKey {
  const keys = new Map<string, string>();
  return text => {
    let key = keys.get(text);
    if (key === undefined) {
      keys.set(text, (key = naturalKey(text)));
    }
    return key;
  };
}

function sortedGroups<Item>(
  items: readonly Item[],
  keyOf: (item: Item) => string,
): Item[][] {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.get(key)?.push(item)) {
      groups.set(key, [item]);
    }
  }
  return [...groups.keys()].sort().map(key => groups.get(key) ?? []);
}

/** The doors behind each front door, street by street and house by house. */
export function inBuildings<Item extends Building>(
  doors: readonly Item[],
): Item[][] {
  const keyOf = rememberingKeys();
  let last: Building | undefined;
  let lastKey = '';
  function streetKeyOf(door: Building): string {
    // Most doors come after a neighbour, and a key is slow to make.
    if (
      door.street !== last?.street ||
      door.postcode !== last.postcode ||
      door.city !== last.city
    ) {
      last = door;
      lastKey = keyOf(streetOf(door));
    }
    return lastKey;
  }

  const buildings: Item[][] = [];
  for (const street of sortedGroups(doors, streetKeyOf)) {
    for (const building of sortedGroups(street, door => keyOf(door.number))) {
      buildings.push(building);
    }
  }
  return buildings;
}

/**
 * Street by street, house by house, unit by unit. `isBySide` goes up a street's odd numbers and
 * comes back down its even ones.
 */
export function inWalkOrder<Item extends Door>(
  doors: readonly Item[],
  { isBySide = false } = {},
): Item[] {
  const keyOf = rememberingKeys();
  return doors
    .map(door => ({
      door,
      street: keyOf(streetOf(door)),
      direction: isBySide && parseInt(door.number, 10) % 2 === 0 ? -1 : 1,
      house: keyOf(door.number),
      unit: keyOf(door.unit ?? ''),
    }))
    .sort(
      (a, b) =>
        compareText(a.street, b.street) ||
        b.direction - a.direction ||
        compareText(a.house, b.house) * a.direction ||
        compareText(a.unit, b.unit),
    )
    .map(({ door }) => door);
}

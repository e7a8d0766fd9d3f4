import type { Change, Collection } from '../../../domain/records';
import type { Role } from '../../../domain/user';
import { deleteRecords, putRecords } from '../database/queries/record.queries';
import type { Statement } from '../device/sql.types';

/** Records of one collection by id. `undefined` stands for one that is known not to exist. */
export type Versions = Map<string, Change['record']>;

/** A map that makes each entry when it is first asked for. */
export function entryOf<Key, Value>(
  map: Map<Key, Value>,
  key: Key,
  Empty: new () => NoInfer<Value>,
): Value {
  let value = map.get(key);
  if (!value) {
    value = new Empty();
    map.set(key, value);
  }
  return value;
}

/** Each record as the last of the changes leaves it. */
export function lastVersions(
  changes: readonly Change[],
): Map<Collection, Versions> {
  const versions = new Map<Collection, Versions>();
  for (const { collection, id, record } of changes) {
    entryOf(versions, collection, Map).set(id, record);
  }
  return versions;
}

export function writeVersions(
  collection: Collection,
  versions: Versions,
  role: Role,
): Statement[] {
  const records = [...versions.values()].filter(record => record !== undefined);
  const goneIds = [...versions.keys()].filter(id => !versions.get(id));
  return [
    ...putRecords(collection, records, role),
    ...deleteRecords(collection, goneIds),
  ];
}

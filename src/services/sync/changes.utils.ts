import { entryOf } from '../../../domain/entryOf';
import type { Change, Collection } from '../../../domain/records';
import type { Role } from '../../../domain/user';
import { deleteRecords, putRecords } from '../database/queries/record.queries';
import type { Statement } from '../device/sql.types';

/** Records of one collection by id. `undefined` stands for one that is known not to exist. */
export type Versions = Map<string, Change['record']>;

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

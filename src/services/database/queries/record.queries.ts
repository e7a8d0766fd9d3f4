import { toColumns, type Columns } from '../../../../domain/columns';
import {
  PARENT_FIELD,
  type ChildCollection,
  type Collection,
  type Records,
} from '../../../../domain/records';
import type { Role } from '../../../../domain/user';
import type { Statement } from '../../device/sql.types';
import type { Reader } from '../database.service';
import { fromRow, toSqlColumns, type RecordRow } from '../recordTables';
import { forIds, insertColumns, type Clause } from '../sql.utils';

/** Whole records. The clause is all that follows WHERE, so it may also order and limit. */
export async function findRecords<C extends Collection>(
  reader: Reader,
  collection: C,
  [where, values]: Clause,
): Promise<Records[C][]> {
  const rows = await reader.all<RecordRow>(
    `SELECT * FROM ${collection} WHERE ${where}`,
    values,
  );
  return rows.map(row => fromRow(collection, row));
}

export async function findByField<C extends Collection>(
  reader: Reader,
  collection: C,
  field: 'id' | (typeof PARENT_FIELD)[ChildCollection],
  values: readonly string[],
): Promise<Records[C][]> {
  const parts = await Promise.all(
    forIds(field, values).map(part => findRecords(reader, collection, part)),
  );
  return parts.flat() as Records[C][];
}

export async function findRecord<C extends Collection>(
  reader: Reader,
  collection: C,
  id: string | undefined,
): Promise<Records[C] | undefined> {
  return id
    ? (await findByField(reader, collection, 'id', [id]))[0]
    : undefined;
}

export function findChildren<C extends ChildCollection>(
  reader: Reader,
  collection: C,
  parentId: string,
): Promise<Records[C][]> {
  return findByField(reader, collection, PARENT_FIELD[collection], [parentId]);
}

export function putColumns(
  collection: Collection,
  records: Columns,
  role: Role,
): Statement[] {
  return insertColumns(
    `INSERT OR REPLACE INTO ${collection}`,
    toSqlColumns(collection, records, role),
  );
}

export function putRecords<C extends Collection>(
  collection: C,
  records: readonly Records[C][],
  role: Role,
): Statement[] {
  return putColumns(collection, toColumns(records), role);
}

export function deleteRecords(
  collection: Collection,
  ids: readonly string[],
): Statement[] {
  return forIds(`DELETE FROM ${collection} WHERE id`, ids);
}

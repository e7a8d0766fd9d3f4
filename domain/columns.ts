/** A list of records by field. Where a record lacks the field, the column has `undefined`. */
export type Columns = { id: string[]; [field: string]: unknown[] };

export function toColumns(records: readonly object[]): Columns {
  const columns: Columns = { id: Array(records.length) };
  (records as Record<string, unknown>[]).forEach((record, index) => {
    for (const field in record) {
      const column = (columns[field] ??= Array(records.length).fill(undefined));
      column[index] = record[field];
    }
  });
  return columns;
}

/** One record's fields, or `undefined` if it has none in these columns. */
export function fieldsAt(columns: Record<string, unknown[]>, index: number) {
  let fields: Record<string, unknown> | undefined;
  for (const field in columns) {
    const value = columns[field]?.[index];
    if (value !== undefined) {
      (fields ??= {})[field] = value;
    }
  }
  return fields;
}

export function toRecords<Item>(columns: Columns): Item[] {
  return columns.id.map((_id, index) => fieldsAt(columns, index) as Item);
}

export function mapValues<From, To>(
  object: Record<string, From>,
  convert: (value: From) => To,
): Record<string, To> {
  const converted: Record<string, To> = {};
  for (const key in object) {
    converted[key] = convert(object[key] as From);
  }
  return converted;
}

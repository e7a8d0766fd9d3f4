/**
 * Lists of records by column, with each value written once. A column holds, for each record, the
 * step from the previous record's place in `values` to its own. Place 0 means that the record
 * lacks the field.
 */
export interface Packed {
  values: unknown[];
  lists: Record<string, Columns>;
}

type Columns = Record<string, number[]>;
type Fields = Record<string, unknown>;

export function pack(lists: Record<string, readonly object[]>): Packed {
  const places = new Map<unknown, number>([[undefined, 0]]);

  function placeOf(value: unknown): number {
    return places.get(value) ?? places.set(value, places.size).size - 1;
  }

  function stepsOf(records: readonly Fields[], field: string): number[] {
    let previous: unknown;
    let place = 0;
    return records.map(({ [field]: value }) => {
      const step = value === previous ? 0 : placeOf(value) - place;
      previous = value;
      place += step;
      return step;
    });
  }

  const packed = mapValues(lists, records => {
    const columns: Columns = {};
    for (const record of records) {
      for (const field in record) {
        columns[field] ??= stepsOf(records as Fields[], field);
      }
    }
    return columns;
  });
  return { values: [...places.keys()], lists: packed };
}

export function unpack({ values, lists }: Packed): Record<string, object[]> {
  return mapValues(lists, columns => {
    const records: Fields[] = [];
    for (const [field, steps] of Object.entries(columns)) {
      let place = 0;
      steps.forEach((step, index) => {
        const record = (records[index] ??= {});
        place += step;
        if (place > 0) {
          record[field] = values[place];
        }
      });
    }
    return records;
  });
}

export function mapValues<From, To>(
  object: Record<string, From>,
  convert: (value: From) => To,
): Record<string, To> {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, convert(value)]),
  );
}

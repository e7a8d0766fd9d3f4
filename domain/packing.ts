import { mapValues, toColumns, type Columns } from './columns';

/**
 * Lists of records by column, with each value written once. A column holds, for each record, the
 * step from the previous record's place in `values` to its own. Place 0 means that the record
 * lacks the field.
 */
export interface Packed {
  values: unknown[];
  lists: Record<string, Record<string, number[]>>;
}

export function pack(lists: Record<string, readonly object[]>): Packed {
  const places = new Map<unknown, number>([[undefined, 0]]);

  function toSteps(column: unknown[]): number[] {
    let previous: unknown;
    let place = 0;
    return column.map(value => {
      const from = place;
      if (value !== previous) {
        previous = value;
        place = places.get(value) ?? places.set(value, places.size).size - 1;
      }
      return place - from;
    });
  }

  const steps = mapValues(lists, list => mapValues(toColumns(list), toSteps));
  return { values: [...places.keys()], lists: steps };
}

export function unpack({ values, lists }: Packed): Record<string, Columns> {
  function toValues(steps: number[]): unknown[] {
    let place = 0;
    return steps.map(step => ((place += step) > 0 ? values[place] : undefined));
  }
  return mapValues(lists, list => mapValues(list, toValues) as Columns);
}

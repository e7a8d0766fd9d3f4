const LITERALS = /(?:'[^']*')+|NULL/g;

/**
 * A whole row as one text. Each value crosses a bridge by itself, so thousands of rows come
 * several times sooner this way, and a row that has not changed is known by its text.
 */
export function rowText<Row>(columns: Record<keyof Row, string>) {
  const names = Object.keys(columns);
  return {
    sql: `printf('${'%Q,'.repeat(names.length)}', ${Object.values(columns).join()})`,
    /** A number comes as its digits. */
    read(text: string): Row {
      const row: Record<string, string | undefined> = { ...columns };
      const literals = text.match(LITERALS) ?? [];
      names.forEach((name, place) => {
        const literal = literals[place];
        row[name] =
          literal === 'NULL'
            ? undefined
            : literal?.slice(1, -1).replaceAll("''", "'");
      });
      return row as Row;
    },
  };
}

import type { SqlValue } from '../../../src/services/device/sql.types';

/** What the SQLite 3.18 of Android 8, or the driver in front of it, would refuse or get wrong. */

const MOST_VALUES = 999;
const MOST_VALUE_BYTES = 2 * 2 ** 20 - 4096;

const WRITE = /^\s*(INSERT|UPDATE|DELETE)\b/i;

const call = (names: string) => new RegExp(`\\b(${names})\\s*\\(`, 'i');

const FORBIDDEN: Record<string, RegExp> = {
  'a leading comment': /^\s*(--|\/\*)/,
  'a semicolon': /;/,
  'a savepoint': /^\s*(SAVEPOINT|RELEASE|ROLLBACK\s+TO)\b/i,
  'a write that starts with WITH or REPLACE':
    /^\s*(REPLACE\b|WITH\b[^]*\b(INSERT|UPDATE|DELETE)\b)/i,
  UPSERT: /\bON\s+CONFLICT\b[^]*\bDO\b/i,
  RETURNING: /\bRETURNING\b/i,
  'a window function': /\)\s*OVER\b/i,
  FILTER: /\)\s*FILTER\s*\(/i,
  'TRUE or FALSE': /\b(TRUE|FALSE)\b/i,
  'NULLS FIRST or LAST': /\bNULLS\s+(FIRST|LAST)\b/i,
  'IS DISTINCT FROM': /\bDISTINCT\s+FROM\b/i,
  'a RIGHT or FULL join': /\b(RIGHT|FULL)\s+(OUTER\s+)?JOIN\b/i,
  MATERIALIZED: /\bMATERIALIZED\b/i,
  'a generated column': /^\s*(CREATE|ALTER)\s+TABLE\b[^]*\bAS\s*\(/i,
  'renaming or dropping a column':
    /^\s*ALTER\s+TABLE\s+\S+\s+(DROP|RENAME\s+(?!TO\b))/i,
  STRICT: /[),]\s*STRICT\b/i,
  FTS5: /\bfts5\b/i,
  'a JSON operator': /->/,
  'a JSON function': call('jsonb?(_\\w+)?'),
  'a newer function': call(
    'iif|if|format|concat|concat_ws|string_agg|unixepoch|timediff|unhex|octet_length|sign|' +
      'floor|ceil|ceiling|trunc|sqrt|pow|power|mod|exp|ln|log|log2|log10|pi|radians|degrees|' +
      'a?(sin|cos|tan)h?|atan2',
  ),
};

function outsideBrackets(sql: string): string {
  const flatter = sql.replace(/\([^()]*\)/g, '');
  return flatter === sql ? sql : outsideBrackets(flatter);
}

function faultOf(sql: string, values: readonly unknown[]) {
  const code = sql.replace(/'[^']*'/g, "''");
  const faults = {
    'UPDATE FROM':
      /^\s*UPDATE\b/i.test(code) && /\bFROM\b/i.test(outsideBrackets(code)),
    'more than 999 values': values.length > MOST_VALUES,
    'a value that is not text, a number or null': values.some(
      value =>
        value !== null && typeof value !== 'string' && !Number.isFinite(value),
    ),
    'a row near 2 MB': values.some(
      value =>
        typeof value === 'string' &&
        Buffer.byteLength(value) > MOST_VALUE_BYTES,
    ),
  };
  return (
    Object.keys(FORBIDDEN).find(name => FORBIDDEN[name].test(code)) ??
    Object.keys(faults).find(name => faults[name])
  );
}

/** Gives the values as Android binds them: outside a write, all as text, and null as ''. */
export function bindAsAndroid(sql: string, values: readonly SqlValue[]) {
  const fault = faultOf(sql, values);
  if (fault) {
    throw new Error(`Android 8 cannot run ${fault}: ${sql.slice(0, 300)}`);
  }
  return WRITE.test(sql)
    ? // better-sqlite3 binds a number as a float, which a text column would keep as '1.0'.
      values.map(value => (Number.isInteger(value) ? BigInt(value!) : value))
    : values.map(value => String(value ?? ''));
}

import Papa from 'papaparse';

const BYTE_ORDER_MARK = '\ufeff';

/** papaparse's own pattern lets a formula through when it spans lines. */
const FORMULA = /^\s*[=+\-@]|^[\t\r]/;

/** Text that Excel opens as UTF-8, and in which no value can run as a formula. */
export function toCsv(
  rows: (string | number | undefined)[][],
  delimiter: string,
): string {
  return (
    BYTE_ORDER_MARK + Papa.unparse(rows, { delimiter, escapeFormulae: FORMULA })
  );
}

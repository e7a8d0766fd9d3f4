import type { TFunction } from 'i18next';
import type { Reader } from '../../services/database/database.service';
import {
  findExportedVisits,
  type ExportedVisit,
  type ExportScope,
} from '../../services/database/queries/export.queries';
import { chunks } from '../../services/database/sql.utils';
import { toCsv, toCsvLines } from '../../shared/utils/csv.utils';
import { formColumns } from './formColumns';
import { visitColumns } from './visitColumns';

interface CsvOptions {
  t: TFunction;
  delimiter: string;
  isWanted(): boolean;
  onProgress(fraction: number): void;
}

/** Reads the visits a part at a time. It gives nothing once the file is no longer wanted. */
export async function visitsToCsv(
  reader: Reader,
  scope: ExportScope,
  { t, delimiter, isWanted, onProgress }: CsvOptions,
): Promise<string | undefined> {
  const columns = [...visitColumns(scope, t), ...formColumns(scope, t)];
  const readers = columns.map(([, read]) => read);
  const linesOf = (rows: ExportedVisit[]) =>
    toCsvLines(
      rows.map(row => readers.map(read => read(row))),
      delimiter,
    );

  const parts = chunks(scope.visitIds);
  const texts = [toCsv([columns.map(([title]) => title)], delimiter)];
  let visits: ExportedVisit[] = [];
  // The database reads each part while the one before it is written.
  for (const ids of parts) {
    const next = findExportedVisits(reader, ids);
    texts.push(linesOf(visits));
    visits = await next;
    if (!isWanted()) {
      return undefined;
    }
    onProgress((texts.length - 1) / parts.length);
  }
  return texts.join('') + linesOf(visits);
}

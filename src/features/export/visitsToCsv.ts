import type { TFunction } from 'i18next';
import pLimit from 'p-limit';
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

/** The database reads one part while the one before it is written. */
const PARTS_AT_ONCE = 2;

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
  const inTurn = pLimit(PARTS_AT_ONCE);
  async function writePart(ids: string[], place: number) {
    if (!isWanted()) {
      return '';
    }
    const lines = linesOf(await findExportedVisits(reader, ids));
    onProgress((place + 1) / parts.length);
    return lines;
  }

  const header = toCsv([columns.map(([title]) => title)], delimiter);
  const texts = await Promise.all(
    parts.map((ids, place) => inTurn(writePart, ids, place)),
  ).finally(inTurn.clearQueue);
  return isWanted() ? header + texts.join('') : undefined;
}

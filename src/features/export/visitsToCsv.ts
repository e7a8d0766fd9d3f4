import type { TFunction } from 'i18next';
import type { Reader } from '../../services/database/database.service';
import {
  findExportedVisits,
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
  const parts = chunks(scope.visitIds);
  const texts = [toCsv([columns.map(([title]) => title)], delimiter)];
  for (const ids of parts) {
    const visits = await findExportedVisits(reader, ids);
    if (!isWanted()) {
      return undefined;
    }
    onProgress(texts.length / parts.length);
    const rows = visits.map(row => columns.map(([, read]) => read(row)));
    texts.push(toCsvLines(rows, delimiter));
  }
  return texts.join('');
}

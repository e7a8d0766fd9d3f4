import type { ExportedVisit } from '../../services/database/queries/export.queries';
import type { Cell } from '../../shared/utils/csv.utils';

export type ReadCell = (row: ExportedVisit) => Cell;

export type Column = [title: string, read: ReadCell];

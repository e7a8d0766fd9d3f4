import type { TFunction } from 'i18next';
import {
  IMPORT_LIMITS,
  type FileFault,
  type RowFault,
} from '../../services/import/import.types';

export function describeFileFault(fault: FileFault, t: TFunction): string {
  return t(`importing.file.${fault.cause}`, {
    ...IMPORT_LIMITS,
    line: 'line' in fault ? fault.line : undefined,
    columns: 'columns' in fault ? fault.columns.join(', ') : undefined,
  });
}

export function describeRowFault(
  { cause, column, value }: RowFault,
  t: TFunction,
): string {
  return t(`importing.row.${cause}`, {
    column: column && t(`addresses.fields.${column}`),
    value,
  });
}

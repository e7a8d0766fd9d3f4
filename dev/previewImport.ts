import { readFileSync } from 'node:fs';
import { program } from 'commander';
import {
  describeFileFault,
  describeRowFault,
} from '../src/features/import/faultText.utils';
import { createI18n } from '../src/i18n';
import { columnFault, recogniseColumns } from '../src/services/import/columns';
import type { FileFault } from '../src/services/import/import.types';
import { readRows } from '../src/services/import/readRows';
import { readTable } from '../src/services/import/readTable';

const { t } = createI18n('en');

function refuse(fault: FileFault): never {
  throw new Error(describeFileFault(fault, t));
}

function preview(file: string) {
  const table = readTable(readFileSync(file));
  if ('cause' in table) {
    refuse(table);
  }
  const places = recogniseColumns(table.header);
  const fault = columnFault(table.header, places);
  if (fault) {
    refuse(fault);
  }
  const { rows, problems } = readRows(table, places);
  return {
    rows: rows.map(row => ({
      ...row,
      accessNotes: row.accessNotes || undefined,
    })),
    problems: problems.map(problem => ({
      line: problem.line,
      message: describeRowFault(problem, t),
    })),
  };
}

program
  .description('Prints what the import would read from a CSV file.')
  .argument('<file>')
  .action((file: string) => {
    try {
      console.log(JSON.stringify(preview(file), null, 2));
    } catch (error) {
      program.error((error as Error).message);
    }
  })
  .parse();

import { useState } from 'react';
import { risingIds } from '../../../../domain/ids';
import { useTranslation } from '../../../i18n/language';
import {
  listKnownRecords,
  rememberImport,
} from '../../../services/database/queries/import.queries';
import {
  columnFault,
  recogniseColumns,
} from '../../../services/import/columns';
import type {
  ColumnPlaces,
  CsvTable,
  FileFault,
  RowProblem,
} from '../../../services/import/import.types';
import {
  planImport,
  type ImportPlan,
} from '../../../services/import/planImport';
import { readRows } from '../../../services/import/readRows';
import { isTooLarge, readTable } from '../../../services/import/readTable';
import { useAccount, useAction, useDevice } from '../../../shared/hooks';
import { toCsv } from '../../../shared/utils/csv.utils';
import { describeRowFault } from '../faultText.utils';

interface Preview {
  fileName: string;
  fault?: FileFault;
  columns?: { table: CsvTable; places: ColumnPlaces };
  plan?: ImportPlan;
  problems?: RowProblem[];
  isSaved?: boolean;
}

export function useImport() {
  const { t } = useTranslation();
  const { database, outbox, sync } = useAccount();
  const { picker, files, random, clock } = useDevice();
  const [preview, setPreview] = useState<Preview>();
  const [progress, setProgress] = useState(0);

  async function show(fileName: string, table: CsvTable, places: ColumnPlaces) {
    const read = {
      fileName,
      columns: { table, places },
      fault: columnFault(table.header, places),
    };
    setPreview(read);
    if (!read.fault) {
      const { rows, problems } = readRows(table, places);
      const newId = risingIds(clock.now(), random.uuid());
      const plan = planImport(rows, await listKnownRecords(database), newId);
      setPreview({ ...read, problems, plan });
    }
  }

  const pick = useAction(async () => {
    const file = await picker.pick('csv');
    if (!file) {
      return;
    }
    setPreview({ fileName: file.name });
    const table = isTooLarge(file.bytes)
      ? ({ cause: 'tooLarge' } as const)
      : readTable(await files.read(file.uri));
    await files.discard(file.uri);
    if ('cause' in table) {
      setPreview({ fileName: file.name, fault: table });
      return;
    }
    // A colleague may just have imported the same addresses.
    await sync.run();
    await show(file.name, table, recogniseColumns(table.header));
  });

  const placeColumns = useAction(async (places: ColumnPlaces) => {
    if (preview?.columns) {
      await show(preview.fileName, preview.columns.table, places);
    }
  });

  const save = useAction(async () => {
    if (preview?.plan) {
      const { intents, addressIds } = preview.plan;
      setProgress(0);
      await outbox.commit(intents, {
        alongside: rememberImport(addressIds),
        onProgress: setProgress,
      });
      setPreview({ ...preview, isSaved: true });
    }
  });

  const saveProblems = useAction(async () => {
    if (preview?.columns && preview.problems) {
      const { header, delimiter } = preview.columns.table;
      const rows = preview.problems.map(problem => [
        describeRowFault(problem, t),
        ...problem.cells,
      ]);
      const content = toCsv(
        [[t('importing.problem'), ...header], ...rows],
        delimiter,
      );
      await files.offer(content, {
        name: t('importing.problemFile'),
        mime: 'text/csv',
      });
    }
  });

  return { preview, progress, pick, placeColumns, save, saveProblems };
}

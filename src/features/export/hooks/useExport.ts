import { useEffect, useRef, useState } from 'react';
import { useTranslation } from '../../../i18n/language';
import { findExportScope } from '../../../services/database/queries/export.queries';
import type { VisitFilter } from '../../../services/database/queries/review.queries';
import {
  useAccount,
  useAction,
  useDevice,
  useToast,
  useToday,
} from '../../../shared/hooks';
import { visitsToCsv } from '../visitsToCsv';

export const DELIMITERS = { comma: ',', semicolon: ';' } as const;
export type CsvFormat = keyof typeof DELIMITERS;

/** Leaves room for the day and the extension in the shortest name that a device allows. */
const NAME_LENGTH = 40;

export function useExport(filter: VisitFilter, onDone: () => void) {
  const { t } = useTranslation();
  const { database, outbox } = useAccount();
  const { files, languages, random } = useDevice();
  const toast = useToast();
  const today = useToday();
  // Excel follows the device's settings, whatever language the app speaks.
  const [format, setFormat] = useState<CsvFormat>(() =>
    (0.5).toLocaleString(languages[0]).includes(',') ? 'semicolon' : 'comma',
  );
  const [fraction, setFraction] = useState(0);
  const isShown = useRef(false);
  useEffect(() => {
    isShown.current = true;
    return () => {
      isShown.current = false;
    };
  }, []);

  const save = useAction(async () => {
    setFraction(0);
    const scope = await findExportScope(database, filter);
    const csv = await visitsToCsv(database, scope, {
      t,
      delimiter: DELIMITERS[format],
      isWanted: () => isShown.current,
      onProgress: setFraction,
    });
    if (!csv) {
      return;
    }
    const { campaignId } = filter;
    const count = scope.visitIds.length;
    const subject =
      scope.names.get(campaignId ?? '') ?? t('exporting.fileName');
    await outbox.commit([
      {
        entity: 'export',
        action: 'record',
        payload: { id: random.uuid(), campaignId },
      },
    ]);
    await files.offer(csv, {
      name: `${[...subject].slice(0, NAME_LENGTH).join('')} ${today}.csv`,
      mime: 'text/csv',
    });
    onDone();
    toast({ message: t('exporting.done', { count }) });
  });

  return { format, setFormat, fraction, save };
}

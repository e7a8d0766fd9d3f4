import { useTranslation } from '../../../i18n/language';
import type { VisitFilter } from '../../../services/database/queries/review.queries';
import {
  Banner,
  Button,
  Dialog,
  ProgressBar,
  RadioField,
  Text,
} from '../../../shared/components';
import { DELIMITERS, useExport, type CsvFormat } from '../hooks/useExport';

const FORMATS = Object.keys(DELIMITERS) as CsvFormat[];

export interface ExportProps {
  filter: VisitFilter;
  /** How many visits the filter matches. */
  count: number;
}

interface ExportDialogProps extends ExportProps {
  onClose(): void;
}

export function ExportDialog({ filter, count, onClose }: ExportDialogProps) {
  const { t } = useTranslation();
  const { format, setFormat, fraction, save } = useExport(filter, onClose);
  return (
    <Dialog
      title={t('exporting.title', { count })}
      onClose={onClose}
      action={
        <Button
          label={t('exporting.save')}
          isBusy={save.isBusy}
          onPress={save.run}
        />
      }
    >
      {save.isBusy && (
        <ProgressBar label={t('exporting.progress')} fraction={fraction} />
      )}
      <Banner tone="danger" message={save.error} />
      <Text>{t('exporting.hint')}</Text>
      <RadioField<CsvFormat>
        label={t('exporting.format')}
        options={FORMATS.map(value => ({
          value,
          label: t(`exporting.formats.${value}`),
        }))}
        value={format}
        isDisabled={save.isBusy}
        onChange={setFormat}
      />
    </Dialog>
  );
}

import { useState } from 'react';
import { useTranslation } from '../../../i18n/language';
import {
  columnFault,
  columnNamed,
  recogniseColumns,
} from '../../../services/import/columns';
import {
  IMPORT_COLUMNS,
  REQUIRED_COLUMNS,
  type ColumnPlaces,
  type CsvTable,
} from '../../../services/import/import.types';
import {
  Button,
  Columns,
  Section,
  SelectField,
  Text,
} from '../../../shared/components';

const ABSENT = 'absent';

interface ColumnPickerProps {
  table: CsvTable;
  places: ColumnPlaces;
  onChange(places: ColumnPlaces): void;
}

export function ColumnPicker({
  table: { header, rows },
  places,
  onChange,
}: ColumnPickerProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(() =>
    Boolean(columnFault(header, recogniseColumns(header))),
  );
  const unknown = header.filter(heading => heading && !columnNamed(heading));
  const options = [
    { value: ABSENT, label: t('importing.notInFile') },
    ...header.map((heading, place) => ({
      value: String(place),
      label: [heading || String(place + 1), rows[0]?.cells[place]?.slice(0, 30)]
        .filter(Boolean)
        .join(' · '),
    })),
  ];

  return (
    <Section
      title={t('importing.columns')}
      aside={
        !isOpen && (
          <Button
            kind="plain"
            label={t('importing.pickColumns')}
            onPress={() => setIsOpen(true)}
          />
        )
      }
    >
      {isOpen ? (
        <Columns narrowest={190}>
          {IMPORT_COLUMNS.map(column => (
            <SelectField
              key={column}
              label={t(`addresses.fields.${column}`)}
              isRequired={REQUIRED_COLUMNS.some(
                required => required === column,
              )}
              options={options}
              value={String(places[column] ?? ABSENT)}
              onChange={value =>
                onChange({
                  ...places,
                  [column]: value === ABSENT ? undefined : Number(value),
                })
              }
            />
          ))}
        </Columns>
      ) : (
        <Text>
          {unknown.length > 0
            ? t('importing.unusedColumns', { names: unknown.join(', ') })
            : t('importing.allColumnsKnown')}
        </Text>
      )}
    </Section>
  );
}

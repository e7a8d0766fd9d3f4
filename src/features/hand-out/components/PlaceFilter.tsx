import { useState } from 'react';
import { useTranslation } from '../../../i18n/language';
import {
  listPlaces,
  type PlaceColumn,
} from '../../../services/database/queries/handOut.queries';
import {
  Pill,
  SearchBar,
  Sheet,
  Text,
  Toggle,
} from '../../../shared/components';
import { useLiveQuery } from '../../../shared/hooks';
import { toggled } from '../../../shared/utils/list.utils';

const SHOWN = 30;

/** Postcodes and streets together stay within what one SQL statement can bind. */
const MOST_CHOSEN = 400;

interface PlaceFilterProps {
  column: PlaceColumn;
  value: string[];
  onChange(names: string[]): void;
}

function PlaceOptions({ column, value, onChange }: PlaceFilterProps) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const names = useLiveQuery(listPlaces, column, search, SHOWN).data;
  const isFull = value.length >= MOST_CHOSEN;
  return (
    <>
      <SearchBar
        label={t(`addresses.fields.${column}`)}
        value={search}
        onChangeText={setSearch}
      />
      {isFull && (
        <Text isQuiet>
          {t('common.invalid.too_many', { limit: MOST_CHOSEN })}
        </Text>
      )}
      {names?.map(name => (
        <Toggle
          key={name}
          label={name}
          isChecked={value.includes(name)}
          isDisabled={isFull && !value.includes(name)}
          onChange={() => onChange(toggled(value, name))}
        />
      ))}
      {names?.length === 0 && <Text isQuiet>{t('common.noMatch.title')}</Text>}
      {names?.length === SHOWN && (
        <Text isQuiet>{t('handOut.typeForMore')}</Text>
      )}
    </>
  );
}

/** A pill that opens the postcodes or streets, and a pill for each one chosen. */
export function PlaceFilter(props: PlaceFilterProps) {
  const { column, value, onChange } = props;
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`handOut.places.${column}`);
  return (
    <>
      <Pill icon="plus" label={title} onPress={() => setIsOpen(true)} />
      {value.map(name => (
        <Pill
          key={name}
          isOn
          icon="close"
          label={name}
          onPress={() => onChange(toggled(value, name))}
        />
      ))}
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <PlaceOptions {...props} />
        </Sheet>
      )}
    </>
  );
}

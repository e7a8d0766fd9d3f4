import { useTranslation } from '../../../i18n/language';
import {
  countLastImport,
  type DoorChoice,
} from '../../../services/database/queries/handOut.queries';
import { Row, SearchBar, Toggle } from '../../../shared/components';
import { useLiveQuery } from '../../../shared/hooks';
import { PlaceFilter } from './PlaceFilter';

interface DoorChoiceFieldsProps {
  choice: DoorChoice;
  onChange(changes: Partial<DoorChoice>): void;
}

export function DoorChoiceFields({ choice, onChange }: DoorChoiceFieldsProps) {
  const { t } = useTranslation();
  const imported = useLiveQuery(countLastImport).data ?? 0;
  return (
    <>
      <Row>
        {(imported > 0 || choice.isLastImport) && (
          <Toggle
            label={t('handOut.lastImport', { count: imported })}
            isChecked={choice.isLastImport}
            onChange={isLastImport => onChange({ isLastImport })}
          />
        )}
        <Toggle
          label={t('handOut.withoutTask')}
          isChecked={choice.isWithoutTask}
          onChange={isWithoutTask => onChange({ isWithoutTask })}
        />
      </Row>
      <SearchBar
        label={t('addresses.search')}
        value={choice.search}
        onChangeText={search => onChange({ search })}
      />
      <Row>
        <PlaceFilter
          column="postcode"
          value={choice.postcodes}
          onChange={postcodes => onChange({ postcodes })}
        />
        <PlaceFilter
          column="street"
          value={choice.streets}
          onChange={streets => onChange({ streets })}
        />
      </Row>
    </>
  );
}

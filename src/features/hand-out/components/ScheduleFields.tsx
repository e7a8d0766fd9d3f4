import { useTranslation } from '../../../i18n/language';
import {
  Columns,
  DateField,
  Field,
  Pill,
  Row,
  TextField,
} from '../../../shared/components';
import type { FieldErrors } from '../../../shared/hooks';
import { toggled } from '../../../shared/utils/list.utils';
import type { TypedTerms } from '../hooks/useHandOut';

const WEEK = [1, 2, 3, 4, 5, 6, 0] as const;

interface ScheduleFieldsProps {
  terms: TypedTerms;
  errors: FieldErrors;
  onChange(changes: Partial<TypedTerms>): void;
}

export function ScheduleFields({
  terms,
  errors,
  onChange,
}: ScheduleFieldsProps) {
  const { t, format } = useTranslation();
  return (
    <>
      <Columns>
        <DateField
          label={t('handOut.firstDay')}
          value={terms.firstDay}
          error={errors.firstDay}
          onChange={firstDay => onChange({ firstDay })}
        />
        <TextField
          label={t('handOut.doorsPerDay')}
          inputMode="numeric"
          value={terms.doorsPerDay}
          error={errors.doorsPerDay}
          onChangeText={doorsPerDay => onChange({ doorsPerDay })}
        />
      </Columns>
      <Field
        label={t('handOut.workingDays')}
        error={errors.weekdays && t('handOut.chooseOne')}
      >
        <Row>
          {WEEK.map(day => (
            <Pill
              key={day}
              role="checkbox"
              label={format.weekday(day)}
              isOn={terms.weekdays.includes(day)}
              onPress={() =>
                onChange({ weekdays: toggled(terms.weekdays, day) })
              }
            />
          ))}
        </Row>
      </Field>
    </>
  );
}

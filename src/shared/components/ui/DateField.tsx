import type { DateInputProps } from '../../../services/device/views.types';
import { useDevice } from '../../hooks/useServices';
import { Field, type FieldBasics } from './Field';

interface DateFieldProps
  extends FieldBasics, Omit<DateInputProps, 'isInvalid'> {}

export function DateField({
  value,
  earliest,
  onChange,
  ...field
}: DateFieldProps) {
  const { DateInput } = useDevice().views;
  return (
    <Field {...field}>
      <DateInput
        label={field.label}
        value={value}
        earliest={earliest}
        isInvalid={Boolean(field.error)}
        onChange={onChange}
      />
    </Field>
  );
}

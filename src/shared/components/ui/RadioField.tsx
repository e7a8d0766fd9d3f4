import { StyleSheet, View } from 'react-native';
import { Space } from '../../../theme';
import { Field } from './Field';
import type { ChoiceProps } from './SelectField';
import { Toggle } from './Toggle';

interface RadioFieldProps<Value extends string> extends ChoiceProps<Value> {
  /** Side by side, for a few short options. */
  isInline?: boolean;
}

/** One of a few, all in sight and one tap away. */
export function RadioField<Value extends string>({
  options,
  value,
  isInline,
  isDisabled,
  onChange,
  ...field
}: RadioFieldProps<Value>) {
  return (
    <Field {...field}>
      <View
        role="radiogroup"
        aria-label={field.label}
        style={[styles.group, isInline && styles.inline]}
      >
        {options.map(option => (
          <Toggle
            key={option.value}
            role="radio"
            label={option.label}
            isChecked={option.value === value}
            isDisabled={isDisabled}
            style={isInline && styles.share}
            onChange={() => onChange(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  group: { gap: Space.sm },
  inline: { flexDirection: 'row', flexWrap: 'wrap' },
  share: { flexGrow: 1 },
});

import { StyleSheet, View } from 'react-native';
import { Picker } from '@react-native-picker/picker';
import { useTranslation } from '../../../i18n/language';
import { Lettering, Palette, Space, Surfaces } from '../../../theme';
import { Field, type FieldBasics } from './Field';

export interface Option<Value extends string> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value extends string> extends FieldBasics {
  options: readonly Option<Value>[];
  value: Value | undefined;
  isDisabled?: boolean;
  onChange(value: Value): void;
}

/** One of many, in the device's own drop-down or wheel. */
export function SelectField<Value extends string>({
  options,
  value,
  isDisabled,
  onChange,
  ...field
}: ChoiceProps<Value>) {
  const { t } = useTranslation();
  const isChosen = options.some(option => option.value === value);

  function handleChange(picked: string) {
    const option = options.find(candidate => candidate.value === picked);
    if (option) {
      onChange(option.value);
    }
  }

  return (
    <Field {...field}>
      <View
        style={[
          styles.frame,
          isDisabled && styles.disabled,
          Boolean(field.error) && styles.invalid,
        ]}
      >
        <Picker<string>
          accessibilityLabel={field.label}
          enabled={!isDisabled}
          selectedValue={isChosen ? value : ''}
          onValueChange={handleChange}
          dropdownIconColor={Palette.ink}
          style={styles.picker}
          itemStyle={styles.wheel}
        >
          {!isChosen && <Picker.Item value="" label={t('common.choose')} />}
          {options.map(option => (
            <Picker.Item
              key={option.value}
              value={option.value}
              label={option.label}
            />
          ))}
        </Picker>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: {
    ...Surfaces.card,
    borderColor: Surfaces.input.borderColor,
    borderRadius: Surfaces.input.borderRadius,
    paddingRight: Space.sm,
  },
  invalid: Surfaces.invalidInput,
  // iOS ignores `enabled`.
  disabled: { backgroundColor: Palette.pressed, pointerEvents: 'none' },
  picker: { ...Surfaces.input, borderWidth: 0, backgroundColor: Palette.clear },
  wheel: { height: 132, color: Palette.ink, fontSize: Lettering.body.fontSize },
});

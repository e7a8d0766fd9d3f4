import { ScrollView, StyleSheet } from 'react-native';
import { Space } from '../../../theme';
import { Pill } from './Pill';
import type { ChoiceProps } from './SelectField';

type FilterPillsProps<Value extends string> = Pick<
  ChoiceProps<Value>,
  'label' | 'options' | 'value' | 'onChange'
>;

export function FilterPills<Value extends string>({
  label,
  options,
  value,
  onChange,
}: FilterPillsProps<Value>) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.pills}
    >
      {options.map(option => (
        <Pill
          key={option.value}
          role="radio"
          label={option.label}
          isOn={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, maxWidth: '100%' },
  pills: { gap: Space.sm },
});

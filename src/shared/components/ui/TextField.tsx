import { useRef } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { Palette, Space, Surfaces } from '../../../theme';
import { Field, type FieldBasics } from './Field';

interface TextFieldProps extends FieldBasics, Omit<TextInputProps, 'style'> {}

export function TextField({
  label,
  hint,
  error,
  isRequired,
  ...inputProps
}: TextFieldProps) {
  const input = useRef<TextInput>(null);
  return (
    <Field
      label={label}
      hint={hint}
      error={error}
      isRequired={isRequired}
      input={input}
    >
      <TextInput
        ref={input}
        aria-label={label}
        aria-required={isRequired}
        aria-invalid={Boolean(error)}
        // iOS lifts a multi-line field above the keyboard only if it does not scroll by itself.
        scrollEnabled={!inputProps.multiline}
        placeholderTextColor={Palette.outline}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          inputProps.readOnly && styles.readOnly,
          Boolean(error) && styles.invalid,
        ]}
        {...inputProps}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: Surfaces.input,
  invalid: Surfaces.invalidInput,
  multiline: { minHeight: 96, paddingVertical: Space.md, verticalAlign: 'top' },
  readOnly: { backgroundColor: Palette.pressed },
});

import { useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { PASSWORD_LENGTH } from '../../../../domain/account';
import { useTranslation } from '../../../i18n/language';
import { Field, IconButton } from '../../../shared/components';
import { Size, Surfaces } from '../../../theme';

interface PasswordFieldProps {
  label: string;
  value: string;
  error?: string;
  /** One that is being chosen, which a password manager may suggest. */
  isNew?: boolean;
  onChangeText(text: string): void;
  onSubmit(): void;
}

export function PasswordField({
  label,
  value,
  error,
  isNew,
  onChangeText,
  onSubmit,
}: PasswordFieldProps) {
  const { t } = useTranslation();
  const input = useRef<TextInput>(null);
  const [isShown, setIsShown] = useState(false);
  const hint =
    isNew && !error
      ? t('common.invalid.too_short', { limit: PASSWORD_LENGTH.least })
      : undefined;

  return (
    <Field label={label} hint={hint} error={error} input={input}>
      <View style={styles.frame}>
        <TextInput
          ref={input}
          aria-label={label}
          aria-invalid={Boolean(error)}
          secureTextEntry={!isShown}
          autoComplete={isNew ? 'new-password' : 'current-password'}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
          value={value}
          onChangeText={onChangeText}
          onSubmitEditing={onSubmit}
          style={[styles.input, Boolean(error) && Surfaces.invalidInput]}
        />
        <View style={styles.eye}>
          <IconButton
            icon={isShown ? 'eye-off-outline' : 'eye-outline'}
            label={t(isShown ? 'session.hideTyped' : 'session.showTyped')}
            onPress={() => setIsShown(!isShown)}
          />
        </View>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  input: { ...Surfaces.input, paddingRight: Size.touch },
  eye: { position: 'absolute', right: 0 },
});

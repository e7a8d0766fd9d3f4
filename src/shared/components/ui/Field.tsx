import type { ReactNode, RefObject } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useTranslation } from '../../../i18n/language';
import { Palette, Space } from '../../../theme';
import { useErrorTarget } from '../../hooks/useErrorFocus';
import { FieldError } from './FieldError';
import { Text } from './Text';

export interface FieldBasics {
  label: string;
  hint?: string;
  error?: string;
  isRequired?: boolean;
}

interface FieldProps extends FieldBasics {
  /** What takes the focus when this is the form's first error. By default, the field as a whole. */
  input?: RefObject<TextInput | null>;
  children: ReactNode;
}

/** A control with its label above it, and its hint and error below. */
export function Field({
  label,
  hint,
  error,
  isRequired,
  input,
  children,
}: FieldProps) {
  const { t } = useTranslation();
  const frame = useErrorTarget(Boolean(error), input);
  return (
    <View ref={frame} collapsable={false} tabIndex={-1} style={styles.field}>
      <View style={styles.labels}>
        <Text variant="label">{label}</Text>
        {isRequired && (
          <Text variant="caption" colour={Palette.brandText}>
            {t('common.required')}
          </Text>
        )}
      </View>
      {children}
      {hint ? (
        <Text variant="detail" isQuiet>
          {hint}
        </Text>
      ) : null}
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: Space.sm,
  },
});

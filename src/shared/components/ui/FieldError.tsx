import { StyleSheet, View } from 'react-native';
import { Palette, Space } from '../../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface FieldErrorProps {
  message: string | undefined;
}

export function FieldError({ message }: FieldErrorProps) {
  return message ? (
    <View accessible role="alert" aria-live="polite" style={styles.error}>
      <Icon name="alert-circle" size={20} colour={Palette.danger} />
      <Text variant="label" colour={Palette.danger}>
        {message}
      </Text>
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: Space.xs },
});

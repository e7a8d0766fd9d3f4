import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, FieldError, Row, Text } from '../../../shared/components';
import { Space } from '../../../theme';

interface AccessStepProps extends ComponentProps<typeof Button> {
  /** What the button does, or why it is disabled. */
  hint: string;
  error?: string;
}

export function AccessStep({ hint, error, ...button }: AccessStepProps) {
  return (
    <View style={styles.step}>
      <Row style={styles.line}>
        <Button kind="outline" style={styles.button} {...button} />
        <Text variant="detail" isQuiet style={styles.hint}>
          {hint}
        </Text>
      </Row>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  step: { gap: Space.xs },
  line: { columnGap: Space.lg },
  button: { flexGrow: 1, flexBasis: 220 },
  hint: { flexGrow: 6, flexBasis: 220 },
});

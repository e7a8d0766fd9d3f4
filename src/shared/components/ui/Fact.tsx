import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

interface FactProps {
  label: string;
  /** With nothing to say, the fact is left out. */
  children: ReactNode;
}

export function Fact({ label, children }: FactProps) {
  return children ? (
    <View style={styles.fact}>
      <Text variant="label" isQuiet>
        {label}
      </Text>
      {typeof children === 'string' ? (
        <Text selectable>{children}</Text>
      ) : (
        children
      )}
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  fact: { gap: 2 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  FieldError,
  IconTile,
  Text,
  type IconName,
} from '../../../shared/components';
import { Space } from '../../../theme';

interface BacklogItemProps {
  icon: IconName;
  title: string;
  error?: string;
  children?: ReactNode;
}

export function BacklogItem({
  icon,
  title,
  error,
  children,
}: BacklogItemProps) {
  return (
    <View role="group" aria-label={title} style={styles.item}>
      <IconTile icon={icon} tone={error ? 'danger' : 'neutral'} size={36} />
      <View style={styles.content}>
        <Text>{title}</Text>
        <FieldError message={error} />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: Space.md },
  content: { flex: 1, justifyContent: 'center', gap: Space.sm },
});

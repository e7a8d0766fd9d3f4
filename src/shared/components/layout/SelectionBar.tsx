import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../i18n/language';
import { Palette, Size, Space } from '../../../theme';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { ActionBar } from './ActionBar';
import { Row } from './Row';

interface SelectionBarProps {
  count: number;
  /** What can be done with the chosen rows. */
  children: ReactNode;
  onClear(): void;
}

/** Stands under a list for as long as some of its rows are chosen. */
export function SelectionBar({ count, children, onClear }: SelectionBarProps) {
  const { t } = useTranslation();
  return count > 0 ? (
    <View style={styles.bar}>
      <Row isSpread style={styles.content}>
        <Row>
          <IconButton
            icon="close"
            label={t('common.clearSelection')}
            onPress={onClear}
          />
          <Text variant="strong" role="status">
            {t('common.selected', { count })}
          </Text>
        </Row>
        <View style={styles.actions}>
          <ActionBar>{children}</ActionBar>
        </View>
      </Row>
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  bar: {
    backgroundColor: Palette.card,
    borderTopColor: Palette.outline,
    borderTopWidth: 1,
  },
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: Size.list,
    paddingHorizontal: Space.lg,
    paddingVertical: Space.sm,
  },
  actions: { flexGrow: 1, maxWidth: '100%' },
});

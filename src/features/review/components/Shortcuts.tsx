import { StyleSheet } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { Row, Text } from '../../../shared/components';
import { useDevice } from '../../../shared/hooks';
import { Palette, Space } from '../../../theme';

interface ShortcutsProps {
  shortcuts: { key: string; label: string; run(): void }[];
}

/** Binds keys while their screen is in front, and lists them. A phone has none. */
export function Shortcuts({ shortcuts }: ShortcutsProps) {
  const { PageEvents } = useDevice().views;
  const isFocused = useIsFocused();

  return PageEvents && isFocused ? (
    <Row style={styles.list}>
      <PageEvents
        shortcuts={Object.fromEntries(
          shortcuts.map(({ key, run }) => [key, run]),
        )}
      />
      {shortcuts.map(({ key, label }) => (
        <Row key={key} style={styles.shortcut}>
          <Text variant="caption" style={styles.key}>
            {key}
          </Text>
          <Text variant="caption" isQuiet>
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  ) : null;
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, columnGap: Space.md },
  shortcut: { gap: Space.xs },
  key: {
    minWidth: 22,
    textAlign: 'center',
    backgroundColor: Palette.pressed,
    borderColor: Palette.outline,
    borderWidth: 1,
    borderRadius: Space.xs,
  },
});

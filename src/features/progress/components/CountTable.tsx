import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../i18n/language';
import { Button, ProgressBar, Text } from '../../../shared/components';
import { useIsDesk } from '../../../shared/hooks';
import type { DoorCounts } from '../../../services/database/queries/progress.queries';
import { Palette, Size, Space } from '../../../theme';
import { CountLink, type Count } from './CountLink';

export const FIRST_ROWS = 10;
const MORE_ROWS = 40;

interface CountRow extends Pick<DoorCounts, 'Live' | 'Done'> {
  id: string;
  name: string;
  counts: Count[];
}

interface CountTableProps {
  /** A row beyond the limit is not shown, but says that there are more. */
  rows: CountRow[];
  limit: number;
  onLimit(limit: number): void;
}

/** On a phone, where no heading stays in sight, each number carries its own. */
export function CountTable({ rows, limit, onLimit }: CountTableProps) {
  const { t, format } = useTranslation();
  const isDesk = useIsDesk();
  const look = isDesk ? onDesk : onPhone;

  function renderRow({ id, name, counts, Done, Live }: CountRow) {
    return (
      <View key={id} style={[styles.ruled, look.row]}>
        <View style={look.name}>
          <Text variant="label">{name}</Text>
          <ProgressBar label={name} fraction={Done / Math.max(1, Live)} />
        </View>
        <View style={styles.cells}>
          {counts.map(({ label, value, onOpen }) => (
            <CountLink
              key={label}
              label={`${name}, ${label}`}
              value={value}
              style={look.cell}
              onOpen={onOpen}
            >
              <Text
                variant="label"
                colour={value > 0 ? Palette.brandText : Palette.quietInk}
              >
                {format.number(value)}
              </Text>
              {!isDesk && renderHeading(label)}
            </CountLink>
          ))}
        </View>
      </View>
    );
  }

  return (
    <View>
      {isDesk && (
        <View aria-hidden style={[styles.ruled, styles.cells, styles.head]}>
          {rows[0]?.counts.map(({ label }) => (
            <View key={label} style={look.cell}>
              {renderHeading(label)}
            </View>
          ))}
        </View>
      )}
      {rows.slice(0, limit).map(renderRow)}
      {rows.length > limit && (
        <Button
          kind="plain"
          label={t('progress.more')}
          onPress={() => onLimit(limit + MORE_ROWS)}
        />
      )}
    </View>
  );
}

function renderHeading(label: string) {
  return (
    <Text variant="caption" isQuiet>
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  ruled: { borderBottomColor: Palette.line, borderBottomWidth: 1 },
  cells: { flexDirection: 'row', flexWrap: 'wrap' },
  head: { justifyContent: 'flex-end', paddingBottom: Space.sm },
});

const onDesk = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1, gap: Space.xs, paddingVertical: Space.sm },
  cell: { width: 104, alignItems: 'flex-end', paddingHorizontal: Space.sm },
});

const onPhone = StyleSheet.create({
  row: { paddingVertical: Space.xs },
  name: { gap: Space.xs, paddingVertical: Space.xs },
  cell: { flexGrow: 1, minWidth: Size.touch, paddingRight: Space.xs },
});

import { StyleSheet, View } from 'react-native';
import type { CalendarDate } from '../../../../domain/time';
import { useTranslation } from '../../../i18n/language';
import type { DayCount } from '../../../services/database/queries/progress.queries';
import { Text } from '../../../shared/components';
import { startOfDate } from '../../../shared/utils/date.utils';
import { Palette, Space } from '../../../theme';
import { KIND_COLOURS } from '../kindColours';
import { sumOf } from '../progress.utils';
import { CountLink } from './CountLink';

const TALLEST = 140;

interface DayBarsProps {
  days: DayCount[];
  onOpen(day: CalendarDate): void;
}

export function DayBars({ days, onOpen }: DayBarsProps) {
  const { format } = useTranslation();
  const most = Math.max(1, ...days.map(({ kinds }) => sumOf(kinds, 'visits')));

  function renderDay({ day, kinds }: DayCount) {
    const total = sumOf(kinds, 'visits');
    return (
      <CountLink
        key={day}
        label={format.day(day)}
        value={total}
        style={styles.day}
        onOpen={() => onOpen(day)}
      >
        <View style={styles.plot}>
          <Text variant="caption" maxFontSizeMultiplier={1.2}>
            {total > 0 ? format.number(total) : ''}
          </Text>
          <View style={[styles.bar, { height: (total / most) * TALLEST }]}>
            {kinds.map(({ kind, visits }) => (
              <View
                key={kind}
                style={{ flex: visits, backgroundColor: KIND_COLOURS[kind] }}
              />
            ))}
          </View>
        </View>
        <Text variant="caption" isQuiet style={styles.date}>
          {startOfDate(day).getDate()}
        </Text>
      </CountLink>
    );
  }

  return <View style={styles.chart}>{days.map(renderDay)}</View>;
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  day: { flex: 1 },
  plot: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    height: TALLEST + Space.xxl,
    borderBottomColor: Palette.outline,
    borderBottomWidth: 1,
  },
  bar: {
    flexDirection: 'column-reverse',
    width: '64%',
    overflow: 'hidden',
    borderTopLeftRadius: Space.xs,
    borderTopRightRadius: Space.xs,
  },
  date: { textAlign: 'center', paddingVertical: Space.xs },
});

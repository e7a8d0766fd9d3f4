import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../i18n/language';
import { Icon, Section, Text } from '../../../shared/components';
import { Corner, Palette, Space } from '../../../theme';
import { percentOf, sumOf } from '../progress.utils';
import { CountLink, type Count } from './CountLink';

export interface Bar extends Count {
  id: string;
  colour: string;
}

interface BarListProps {
  title: string;
  /** What the bars count. */
  unit: string;
  empty: string;
  bars: Bar[];
}

/** Each bar is its share of the whole, the longest first. */
export function BarList({ title, unit, empty, bars }: BarListProps) {
  const { format } = useTranslation();
  const total = sumOf(bars, 'value');
  const shown = bars
    .filter(({ value }) => value > 0)
    .sort((a, b) => b.value - a.value);

  return (
    <Section
      title={title}
      aside={
        <Text variant="caption" isQuiet>
          {unit}
        </Text>
      }
    >
      <View style={styles.list}>
        {total === 0 && <Text isQuiet>{empty}</Text>}
        {shown.map(({ id, colour, ...count }) => (
          <CountLink key={id} {...count} style={styles.list}>
            <View style={styles.words}>
              <Text variant="detail" style={styles.label}>
                {count.label}
              </Text>
              <Text variant="label" colour={Palette.brandText}>
                {format.number(count.value)}
              </Text>
              <Icon name="chevron-right" size={18} />
            </View>
            <View style={styles.track}>
              <View
                style={[
                  styles.fill,
                  {
                    width: percentOf(count.value, total),
                    backgroundColor: colour,
                  },
                ]}
              />
            </View>
          </CountLink>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { gap: Space.xs },
  words: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1, marginRight: Space.sm },
  track: { borderRadius: Corner.round, backgroundColor: Palette.line },
  fill: { height: 8, minWidth: 8, borderRadius: Corner.round },
});

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { OUTCOME_KINDS } from '../../../../domain/campaign';
import { useTranslation } from '../../../i18n/language';
import {
  countVisitsPerDay,
  type Progress,
} from '../../../services/database/queries/progress.queries';
import {
  IconButton,
  Loaded,
  Row,
  Section,
  Text,
} from '../../../shared/components';
import { useIsDesk, useLiveQuery, useToday } from '../../../shared/hooks';
import { shiftDate, toCalendarDate } from '../../../shared/utils/date.utils';
import { Space } from '../../../theme';
import type { ProgressLinks } from '../hooks/useCampaignProgress';
import { KIND_COLOURS } from '../kindColours';
import { DayBars } from './DayBars';

interface VisitsPerDayProps {
  progress: Progress;
  links: ProgressLinks;
}

/** Opens on the latest days with visits, and pages as far as there are any. */
export function VisitsPerDay({ progress, links }: VisitsPerDayProps) {
  const { t, format } = useTranslation();
  const today = useToday();
  const length = useIsDesk() ? 14 : 7;
  const [shift, setShift] = useState(0);
  const { campaign, results, span } = progress;

  const [firstDay = today, lastDay = today] = span.map(
    moment => moment && toCalendarDate(moment),
  );
  // A phone with a wrong clock can date its visits years ahead.
  const end = shiftDate(lastDay < today ? lastDay : today, shift);
  const start = shiftDate(end, 1 - length);
  const days = Array.from({ length }, (_, index) => shiftDate(start, index));
  const query = useLiveQuery(countVisitsPerDay, campaign.id, days);

  return (
    <Section title={t('progress.perDay')}>
      <View style={styles.pager}>
        <IconButton
          icon="chevron-left"
          label={t('progress.earlier')}
          isDisabled={start <= firstDay}
          onPress={() => setShift(shift - length)}
        />
        <Text variant="label" style={styles.span}>
          {`${format.date(start)} – ${format.date(end)}`}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('progress.later')}
          isDisabled={end >= lastDay}
          onPress={() => setShift(shift + length)}
        />
      </View>
      <Loaded query={query}>
        {counts => (
          <DayBars days={counts} onOpen={day => links.openVisits({ day })} />
        )}
      </Loaded>
      <Row style={styles.legend}>
        {OUTCOME_KINDS.filter(kind =>
          results.some(row => row.kind === kind),
        ).map(kind => (
          <Row key={kind}>
            <View
              style={[styles.swatch, { backgroundColor: KIND_COLOURS[kind] }]}
            />
            <Text variant="caption" isQuiet>
              {t(`terms.outcomeKind.${kind}`)}
            </Text>
          </Row>
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    margin: -Space.md,
  },
  span: { textAlign: 'center' },
  legend: { justifyContent: 'center', columnGap: Space.lg },
  swatch: { width: 12, height: 12, borderRadius: 3 },
});

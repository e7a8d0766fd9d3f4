import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AgentPlan } from '../../../../domain/handOut';
import { useTranslation } from '../../../i18n/language';
import { Button, Chip, Row, Text } from '../../../shared/components';
import { Space } from '../../../theme';

const FIRST_DAYS_SHOWN = 12;

interface AgentPlanRowProps extends Pick<AgentPlan, 'days'> {
  name: string | undefined;
}

function PlanRow({ name, days }: AgentPlanRowProps) {
  const { t, format } = useTranslation();
  const [shown, setShown] = useState(FIRST_DAYS_SHOWN);
  const count = days.reduce((sum, { doors }) => sum + doors.length, 0);
  const streets = new Set<string>();
  days.forEach(({ doors }) => doors.forEach(door => streets.add(door.street)));
  return (
    <View role="group" aria-label={name} style={styles.plan}>
      <Row isSpread>
        <Text variant="strong">{name}</Text>
        <Text variant="label">{t('handOut.doorCount', { count })}</Text>
      </Row>
      <Text variant="detail" isQuiet numberOfLines={2}>
        {[...streets].join(', ')}
      </Text>
      <Row>
        {days.slice(0, shown).map(({ date, doors }) => (
          <Chip
            key={date}
            icon="calendar-blank-outline"
            label={`${format.day(date)} · ${format.number(doors.length)}`}
          />
        ))}
        {days.length > shown && (
          <Button
            kind="plain"
            label={t('common.showMore')}
            onPress={() => setShown(shown * 2)}
          />
        )}
      </Row>
    </View>
  );
}

export const AgentPlanRow = memo(PlanRow);

const styles = StyleSheet.create({
  plan: { gap: Space.xs },
});

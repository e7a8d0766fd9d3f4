import { Pressable, StyleSheet, View } from 'react-native';
import { doorLine } from '../../../../../domain/address';
import { canKnock } from '../../../../../domain/doorState';
import type { CalendarDate } from '../../../../../domain/time';
import type { OwnTask } from '../../../../services/database/queries/ownTask.queries';
import {
  CAMPAIGN_ICONS,
  Icon,
  Row,
  TaskStatusChip,
  Text,
} from '../../../../shared/components';
import { useIsDesk } from '../../../../shared/hooks';
import { Palette, Space, Surfaces, type Tone } from '../../../../theme';
import type { DoorActions } from '../../hooks/useDoorActions';
import { DoorButtons } from './DoorButtons';
import { DoorMarks } from './DoorMarks';
import { HousePlate } from './HousePlate';

function toneOf(task: OwnTask): Tone {
  if (task.status === 'Submitted' || task.status === 'Accepted') {
    return 'success';
  }
  return canKnock(task) ? 'brand' : 'neutral';
}

interface DoorCardProps {
  task: OwnTask;
  today: CalendarDate;
  actions: DoorActions;
}

export function DoorCard({ task, today, actions }: DoorCardProps) {
  const isDesk = useIsDesk();
  const isAhead = canKnock(task);
  return (
    <View style={[styles.card, isDesk && styles.wide]}>
      <Pressable
        role="button"
        onPress={() => actions.onOpen(task)}
        style={({ pressed }) => [
          styles.main,
          isDesk && styles.fill,
          pressed && styles.pressed,
        ]}
      >
        <HousePlate number={task.number} tone={toneOf(task)} />
        <View style={styles.fill}>
          <Text variant="strong">{doorLine(task)}</Text>
          {task.customerName ? (
            <Text variant="detail" numberOfLines={2}>
              {task.customerName}
            </Text>
          ) : null}
          <Row style={styles.standing}>
            <Icon name={CAMPAIGN_ICONS[task.campaign.type]} size={18} />
            <Text
              variant="detail"
              isQuiet
              numberOfLines={1}
              style={styles.campaign}
            >
              {task.campaign.name}
            </Text>
            <TaskStatusChip status={task.status} />
          </Row>
          <DoorMarks task={task} today={today} />
        </View>
      </Pressable>
      {isAhead && (
        <DoorButtons task={task} isBeside={isDesk} actions={actions} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...Surfaces.card, marginBottom: Space.sm, overflow: 'hidden' },
  wide: { flexDirection: 'row' },
  fill: { flex: 1 },
  main: {
    flexDirection: 'row',
    gap: Space.md,
    padding: Space.sm,
    outlineOffset: -2,
  },
  pressed: { backgroundColor: Palette.pressed },
  standing: { columnGap: Space.xs, rowGap: 0 },
  campaign: { flexGrow: 1, flexBasis: 80 },
});

import { Pressable, StyleSheet, View } from 'react-native';
import { doorLine } from '../../../../../domain/address';
import { canKnock } from '../../../../../domain/doorState';
import type { CalendarDate } from '../../../../../domain/time';
import type { OwnTask } from '../../../../services/database/queries/ownTask.queries';
import {
  CAMPAIGN_ICONS,
  IconTile,
  TaskStatusChip,
  Text,
} from '../../../../shared/components';
import { useIsDesk } from '../../../../shared/hooks';
import { Palette, Space, Surfaces } from '../../../../theme';
import type { DoorActions } from '../../hooks/useDoorActions';
import { DoorButtons } from './DoorButtons';
import { DoorMarks } from './DoorMarks';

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
        onPress={() => actions.onOpen(task.id)}
        style={({ pressed }) => [
          styles.main,
          isDesk && styles.fill,
          pressed && styles.pressed,
        ]}
      >
        <IconTile
          icon={CAMPAIGN_ICONS[task.campaign.type]}
          tone={isAhead ? 'brand' : 'neutral'}
          size={40}
        />
        <View style={styles.fill}>
          <View style={styles.top}>
            <Text variant="strong" style={styles.title}>
              {doorLine(task)}
            </Text>
            <TaskStatusChip status={task.status} />
          </View>
          <Text variant="detail" isQuiet numberOfLines={2}>
            {[task.customerName, task.campaign.name]
              .filter(Boolean)
              .join(' · ')}
          </Text>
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
    gap: Space.sm,
    padding: Space.sm,
    outlineOffset: -2,
  },
  pressed: { backgroundColor: Palette.pressed },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: Space.sm,
  },
  title: { flexGrow: 1, flexBasis: 130 },
});

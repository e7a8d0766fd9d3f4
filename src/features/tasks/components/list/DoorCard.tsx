import { StyleSheet, View } from 'react-native';
import { doorLine } from '../../../../../domain/address';
import { canKnock } from '../../../../../domain/doorState';
import type { CalendarDate } from '../../../../../domain/time';
import type { OwnTask } from '../../../../services/database/queries/ownTask.queries';
import { Text } from '../../../../shared/components';
import { Palette, Space, Surfaces, type Tone } from '../../../../theme';
import type { DoorActions } from '../../hooks/useDoorActions';
import { DoorButtons } from './DoorButtons';
import { DoorMarks } from './DoorMarks';
import { DoorStanding } from './DoorStanding';
import { HousePlate } from './HousePlate';
import { Opener } from './Opener';

function toneOf(task: OwnTask): Tone {
  if (task.status === 'Submitted' || task.status === 'Accepted') {
    return 'success';
  }
  return canKnock(task) ? 'brand' : 'neutral';
}

export interface DoorProps {
  task: OwnTask;
  today: CalendarDate;
  actions: DoorActions;
}

/** A door on a phone. */
export function DoorCard({ task, today, actions }: DoorProps) {
  return (
    <View style={styles.card}>
      <Opener
        role="button"
        onPress={() => actions.onOpen(task)}
        style={({ pressed }) => [styles.main, pressed && styles.pressed]}
      >
        <HousePlate number={task.number} tone={toneOf(task)} />
        <View style={styles.fill}>
          <Text variant="strong">{doorLine(task)}</Text>
          {task.customerName ? (
            <Text variant="detail" numberOfLines={2}>
              {task.customerName}
            </Text>
          ) : null}
          <DoorStanding task={task} />
          <DoorMarks task={task} today={today} />
        </View>
      </Opener>
      {canKnock(task) && <DoorButtons task={task} actions={actions} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...Surfaces.card, marginBottom: Space.sm, overflow: 'hidden' },
  fill: { flex: 1 },
  main: {
    flexDirection: 'row',
    gap: Space.md,
    padding: Space.sm,
    outlineOffset: -2,
  },
  pressed: { backgroundColor: Palette.pressed },
});

import { StyleSheet, View } from 'react-native';
import { doorLine } from '../../../../../domain/address';
import { canKnock } from '../../../../../domain/doorState';
import { Text } from '../../../../shared/components';
import { Palette, Size, Space } from '../../../../theme';
import { DoorButtons } from './DoorButtons';
import type { DoorProps } from './DoorCard';
import { DoorMarks } from './DoorMarks';
import { DoorStanding } from './DoorStanding';
import { Opener } from './Opener';

/** A door on a desk. In a narrow window its columns wrap into two lines. */
export function DoorRow({ task, today, actions }: DoorProps) {
  return (
    <View style={styles.row}>
      <Opener
        role="button"
        onPress={() => actions.onOpen(task)}
        style={({ pressed }) => [styles.columns, pressed && styles.pressed]}
      >
        <Text variant="label" style={styles.column}>
          {doorLine(task)}
        </Text>
        <Text variant="detail" numberOfLines={2} style={styles.column}>
          {task.customerName}
        </Text>
        <View style={styles.wideColumn}>
          <DoorStanding task={task} />
        </View>
        <View style={styles.column}>
          <DoorMarks task={task} today={today} />
        </View>
      </Opener>
      <View style={styles.buttons}>
        {canKnock(task) && (
          <DoorButtons isBeside task={task} actions={actions} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    // Neighbours share one line.
    marginTop: -1,
    backgroundColor: Palette.card,
    borderColor: Palette.line,
    borderWidth: 1,
  },
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: Space.lg,
    minHeight: Size.touch,
    paddingHorizontal: Space.lg,
    paddingVertical: Space.xs,
    outlineOffset: -2,
  },
  pressed: { backgroundColor: Palette.pressed },
  column: { flexGrow: 1, flexBasis: 150 },
  wideColumn: { flexGrow: 1, flexBasis: 240 },
  buttons: { width: 360 },
});

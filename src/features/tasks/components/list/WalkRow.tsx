import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { dequal } from 'dequal';
import type { CalendarDate } from '../../../../../domain/time';
import { Palette, Size, Space } from '../../../../theme';
import type { DoorActions } from '../../hooks/useDoorActions';
import type { WalkLine } from '../../walk.utils';
import { BuildingHeading } from './BuildingHeading';
import { DoorCard } from './DoorCard';
import { FoldHeading } from './FoldHeading';
import { GroupHeading } from './GroupHeading';

interface WalkRowProps {
  line: WalkLine;
  today: CalendarDate;
  actions: DoorActions;
  onToggle(key: string, isOpen: boolean): void;
}

function contentOf({ line, today, actions, onToggle }: WalkRowProps) {
  switch (line.kind) {
    case 'group':
      return (
        <GroupHeading
          line={line}
          onPress={() => onToggle(line.key, !line.isOpen)}
        />
      );
    case 'fold':
      return (
        <FoldHeading
          line={line}
          onPress={() => onToggle(line.key, !line.isOpen)}
        />
      );
    case 'building':
      return (
        <View style={styles.building}>
          <BuildingHeading
            name={line.name}
            count={line.taskIds.length}
            onNoAccess={() =>
              actions.onRecord({
                result: 'NoAccess',
                taskIds: line.taskIds,
                place: line.name,
              })
            }
          />
        </View>
      );
    case 'door':
      return (
        <View style={line.isUnit && styles.building}>
          <DoorCard task={line.task} today={today} actions={actions} />
        </View>
      );
  }
}

function WalkRowView(props: WalkRowProps) {
  return <View style={styles.column}>{contentOf(props)}</View>;
}

/** Each query makes its lines anew, so they are compared by what they hold. */
export const WalkRow = memo(WalkRowView, dequal);

export const COLUMN = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: Size.list,
  paddingHorizontal: Space.lg,
} as const;

const styles = StyleSheet.create({
  column: COLUMN,
  building: {
    paddingLeft: Space.sm,
    borderLeftColor: Palette.outline,
    borderLeftWidth: 2,
  },
});

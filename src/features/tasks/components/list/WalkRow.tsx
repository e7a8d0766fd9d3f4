import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { dequal } from 'dequal';
import type { CalendarDate } from '../../../../../domain/time';
import { Palette, Space } from '../../../../theme';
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

function WalkRowView({ line, today, actions, onToggle }: WalkRowProps) {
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
              actions.onRecord('NoAccess', line.taskIds, line.name)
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

/** Each query makes its lines anew, so they are compared by what they hold. */
export const WalkRow = memo(WalkRowView, dequal);

const styles = StyleSheet.create({
  building: {
    paddingLeft: Space.sm,
    borderLeftColor: Palette.outline,
    borderLeftWidth: 2,
  },
});

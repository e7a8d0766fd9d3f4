import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { dequal } from 'dequal';
import type { CalendarDate } from '../../../../../domain/time';
import { Palette, Size, Space } from '../../../../theme';
import type { DoorActions } from '../../hooks/useDoorActions';
import type { WalkLine } from '../../walk.utils';
import { BuildingHeading } from './BuildingHeading';
import { DoorCard } from './DoorCard';
import { DoorRow } from './DoorRow';
import { FoldHeading } from './FoldHeading';
import { GroupHeading } from './GroupHeading';

interface WalkRowProps {
  line: WalkLine;
  today: CalendarDate;
  isDesk: boolean;
  actions: DoorActions;
  onToggle(key: string, isOpen: boolean): void;
}

function contentOf({ line, today, isDesk, actions, onToggle }: WalkRowProps) {
  const Door = isDesk ? DoorRow : DoorCard;
  const handleToggle = (isOpen: boolean) => onToggle(line.key, isOpen);
  switch (line.kind) {
    case 'group':
      return <GroupHeading line={line} onToggle={handleToggle} />;
    case 'fold':
      return <FoldHeading line={line} onToggle={handleToggle} />;
    case 'building':
      return (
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
      );
    case 'door':
      return <Door task={line.task} today={today} actions={actions} />;
  }
}

function WalkRowView(props: WalkRowProps) {
  const { line, isDesk } = props;
  const isDoor = line.kind === 'door';
  const isInBuilding = isDoor ? line.isUnit : line.kind === 'building';
  return (
    <View style={styles.column}>
      <View
        style={[
          isInBuilding && styles.building,
          isDesk && !isDoor && styles.apart,
        ]}
      >
        {contentOf(props)}
      </View>
    </View>
  );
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
  apart: { marginTop: Space.sm },
  building: {
    paddingLeft: Space.sm,
    borderLeftColor: Palette.outline,
    borderLeftWidth: 2,
  },
});

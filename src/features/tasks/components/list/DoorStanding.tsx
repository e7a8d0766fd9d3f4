import { StyleSheet } from 'react-native';
import type { OwnTask } from '../../../../services/database/queries/ownTask.queries';
import {
  CAMPAIGN_ICONS,
  Icon,
  Row,
  TaskStatusChip,
  Text,
} from '../../../../shared/components';
import { Space } from '../../../../theme';

interface DoorStandingProps {
  task: OwnTask;
}

/** The campaign that a door belongs to, and how far its task has come. */
export function DoorStanding({
  task: { campaign, status },
}: DoorStandingProps) {
  return (
    <Row style={styles.standing}>
      <Icon name={CAMPAIGN_ICONS[campaign.type]} size={18} />
      <Text variant="detail" isQuiet numberOfLines={1} style={styles.campaign}>
        {campaign.name}
      </Text>
      <TaskStatusChip status={status} />
    </Row>
  );
}

const styles = StyleSheet.create({
  standing: { columnGap: Space.xs, rowGap: 0 },
  campaign: { flexGrow: 1, flexBasis: 80 },
});

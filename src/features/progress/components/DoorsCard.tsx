import { StyleSheet } from 'react-native';
import { useTranslation } from '../../../i18n/language';
import type { Progress } from '../../../services/database/queries/progress.queries';
import { Button, Card, Row, Text } from '../../../shared/components';
import { Palette, Space } from '../../../theme';
import { CampaignStatusChip, DoorsDone } from '../../campaigns';
import type { ProgressLinks } from '../hooks/useCampaignProgress';
import { sumOf } from '../progress.utils';
import { CountLink } from './CountLink';

const STATES = ['Live', 'Done', 'Open', 'Overdue', 'Waiting'] as const;

interface DoorsCardProps {
  progress: Progress;
  links: ProgressLinks;
}

export function DoorsCard({ progress, links }: DoorsCardProps) {
  const { t, format } = useTranslation();
  const { campaign, agents, waiting } = progress;
  const doors = sumOf(agents, 'Live');

  function renderTile(status: (typeof STATES)[number]) {
    const label = t(`progress.doors.${status}`);
    const value = status === 'Waiting' ? waiting : sumOf(agents, status);
    return (
      <CountLink
        key={status}
        label={label}
        value={value}
        style={styles.tile}
        onOpen={() => links.openTasks({ status })}
      >
        <Text variant="title" colour={Palette.brandText}>
          {format.number(value)}
        </Text>
        <Text variant="caption" isQuiet>
          {label}
        </Text>
      </CountLink>
    );
  }

  return (
    <Card>
      <Row>
        <CampaignStatusChip status={campaign.status} />
        <Text variant="detail" isQuiet>
          {`${format.date(campaign.startDate)} – ${format.date(campaign.endDate)}`}
        </Text>
      </Row>
      <DoorsDone variant="title" done={sumOf(agents, 'Done')} doors={doors} />
      {doors > 0 && <Row style={styles.tiles}>{STATES.map(renderTile)}</Row>}
      {campaign.status !== 'Closed' && (
        <Row>
          <Button
            icon="account-arrow-right-outline"
            label={t('workList.handOut')}
            onPress={() => links.open('HandOut')}
          />
          <Button
            kind="outline"
            icon="plus"
            label={t('workList.newTask')}
            onPress={() => links.open('TaskEditor')}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    minWidth: 84,
    maxWidth: '100%',
    paddingHorizontal: Space.md,
    paddingVertical: Space.sm,
    backgroundColor: Palette.pressed,
  },
});

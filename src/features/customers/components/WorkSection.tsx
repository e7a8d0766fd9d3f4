import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '../../../i18n/language';
import type { CustomerFile } from '../../../services/database/queries/customer.queries';
import {
  Chip,
  ListCard,
  Row,
  Section,
  TaskStatusChip,
  Text,
} from '../../../shared/components';
import { ReviewStateChip } from '../../review';
import { filesOf } from '../customerArchive';

interface WorkSectionProps {
  file: CustomerFile;
}

export function WorkSection({ file }: WorkSectionProps) {
  const { t, format } = useTranslation();
  const navigation = useNavigation();
  const { tasks, visits, followUps, attempts } = file;
  const counts = (
    [
      ['files', 'paperclip', filesOf(file).length],
      ['followUps', 'calendar-clock', followUps.length],
      ['attempts', 'door', attempts.length],
    ] as const
  ).filter(([, , count]) => count > 0);

  return (
    <Section title={t('privacy.work.title')}>
      {tasks.length + visits.length === 0 && (
        <Text isQuiet>{t('privacy.work.none')}</Text>
      )}
      {counts.length > 0 && (
        <Row>
          {counts.map(([kind, icon, count]) => (
            <Chip
              key={kind}
              icon={icon}
              label={t(`privacy.work.${kind}`, { count })}
            />
          ))}
        </Row>
      )}
      {tasks.map(({ task, campaign }) => (
        <ListCard
          key={task.id}
          icon="format-list-checks"
          tone="neutral"
          title={campaign}
          detail={t('privacy.work.task', { date: format.date(task.dueDate) })}
          marks={<TaskStatusChip status={task.status} />}
          onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
        />
      ))}
      {visits.map(({ visit }) => (
        <ListCard
          key={visit.id}
          icon="clipboard-check-outline"
          title={visit.outcomeLabel}
          detail={t('privacy.work.visit', {
            when: format.moment(visit.submittedAt),
          })}
          marks={<ReviewStateChip state={visit.review} />}
          onPress={() => navigation.navigate('Visit', { visitId: visit.id })}
        />
      ))}
    </Section>
  );
}

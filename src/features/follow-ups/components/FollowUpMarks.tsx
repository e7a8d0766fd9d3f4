import type { CalendarDate } from '../../../../domain/time';
import { useTranslation } from '../../../i18n/language';
import type { OpenFollowUp } from '../../../services/database/queries/followUp.queries';
import { Chip, DueChip } from '../../../shared/components';
import { useAccount } from '../../../shared/hooks';
import { DoNotContactChip } from '../../attempts';

interface FollowUpMarksProps {
  followUp: OpenFollowUp;
  today: CalendarDate;
}

export function FollowUpMarks({ followUp, today }: FollowUpMarksProps) {
  const { t } = useTranslation();
  const { role } = useAccount().user;
  const { type, dueDate, agentName, doNotContact } = followUp;
  return (
    <>
      <Chip tone="info" label={t(`terms.followUpType.${type}`)} />
      <DueChip dueDate={dueDate} today={today} />
      {role === 'planner' && agentName ? (
        <Chip icon="account-outline" label={agentName} />
      ) : null}
      {doNotContact === 1 && <DoNotContactChip />}
    </>
  );
}

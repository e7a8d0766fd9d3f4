import type { ReactNode } from 'react';
import { doorLine } from '../../../../domain/address';
import type { CalendarDate } from '../../../../domain/time';
import { useTranslation } from '../../../i18n/language';
import type { OpenFollowUp } from '../../../services/database/queries/followUp.queries';
import { Button, Contact, Fact, Row, Sheet } from '../../../shared/components';
import { FollowUpMarks } from './FollowUpMarks';

interface FollowUpSheetProps {
  followUp: OpenFollowUp;
  today: CalendarDate;
  /** The buttons that settle it. */
  children: ReactNode;
  onOpenTask(taskId: string): void;
  onClose(): void;
}

export function FollowUpSheet({
  followUp,
  today,
  children,
  onOpenTask,
  onClose,
}: FollowUpSheetProps) {
  const { t } = useTranslation();
  const { customerName, phone, doNotContact, note, campaignName, taskId } =
    followUp;
  return (
    <Sheet title={doorLine(followUp)} onClose={onClose}>
      <Row>
        <FollowUpMarks followUp={followUp} today={today} />
      </Row>
      {customerName ? (
        <Contact name={customerName} phone={phone} canCall={!doNotContact} />
      ) : null}
      <Fact label={t('followUps.note')}>{note}</Fact>
      <Fact label={t('tasks.campaign')}>{campaignName}</Fact>
      {taskId ? (
        <Button
          kind="plain"
          label={t('followUps.openOrigin')}
          onPress={() => onOpenTask(taskId)}
        />
      ) : null}
      <Row>{children}</Row>
    </Sheet>
  );
}

import { canUndo, type Attempt } from '../../../../../domain/attempt';
import {
  fullHistory,
  type Task,
  type TaskEvent,
} from '../../../../../domain/task';
import { toInstant } from '../../../../../domain/time';
import { useTranslation } from '../../../../i18n/language';
import { Button, Section, type IconName } from '../../../../shared/components';
import { useAccount, useAction, useDevice } from '../../../../shared/hooks';
import { ATTEMPT_ICONS, useAttempts } from '../../../attempts';
import { LogEntry } from './LogEntry';

const EVENT_ICONS: Record<TaskEvent['kind'], IconName> = {
  Assigned: 'account-arrow-right-outline',
  Reassigned: 'account-switch-outline',
  Rescheduled: 'calendar-edit',
  Reprioritised: 'flag-outline',
  CustomerChanged: 'account-edit-outline',
  Started: 'play-outline',
  Submitted: 'send-outline',
  Returned: 'undo-variant',
  Accepted: 'check',
  SentAgain: 'restart',
  Cancelled: 'close',
};

interface HistorySectionProps {
  task: Task;
  attempts: Attempt[];
  nameOf(userId: string): string;
}

/** The latest first. An agent can take back their own attempt until something else has happened. */
export function HistorySection({
  task,
  attempts,
  nameOf,
}: HistorySectionProps) {
  const { t, format } = useTranslation();
  const { user } = useAccount();
  const now = toInstant(useDevice().clock.now());
  const undo = useAction(useAttempts().undo);

  const entries = [...fullHistory(task), ...attempts]
    .sort((a, b) => Date.parse(a.at) - Date.parse(b.at))
    .reverse();

  function valueOf(event: TaskEvent): string | undefined {
    switch (event.kind) {
      case 'Assigned':
      case 'Reassigned':
        return nameOf(event.to);
      case 'Rescheduled':
        return format.date(event.dueDate);
      case 'Reprioritised':
        return t(`terms.priority.${event.priority}`);
      default:
        return undefined;
    }
  }

  return (
    <Section title={t('tasks.history.title')}>
      {entries.map((entry, index) =>
        'kind' in entry ? (
          <LogEntry
            key={entries.length - index}
            icon={EVENT_ICONS[entry.kind]}
            title={t(`tasks.history.${entry.kind}`, { value: valueOf(entry) })}
            who={nameOf(entry.by)}
            at={entry.at}
            remarks={entry.kind === 'Returned' ? [entry.comment] : []}
          />
        ) : (
          <LogEntry
            key={entry.id}
            icon={ATTEMPT_ICONS[entry.result]}
            title={t(`terms.attemptResult.${entry.result}`)}
            who={nameOf(entry.agentId)}
            at={entry.at}
            remarks={[
              entry.note,
              entry.comeBackAt &&
                t('attempts.comeBackAt', {
                  when: format.moment(entry.comeBackAt),
                }),
            ]}
          >
            {index === 0 &&
              entry.agentId === user.id &&
              canUndo(entry, now) && (
                <Button
                  kind="plain"
                  label={t('tasks.history.takeBack')}
                  onPress={() => undo.run([entry.id])}
                />
              )}
          </LogEntry>
        ),
      )}
    </Section>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '../../../../i18n/language';
import type { EarlierVisit } from '../../../../services/database/queries/taskDetail.queries';
import { Button, Section, Text } from '../../../../shared/components';
import { LogEntry } from './LogEntry';

interface VisitsSectionProps {
  visits: EarlierVisit[];
  nameOf(userId: string): string;
}

export function VisitsSection({ visits, nameOf }: VisitsSectionProps) {
  const { t, format } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('tasks.visits.title')}>
      {visits.length === 0 && <Text isQuiet>{t('tasks.visits.none')}</Text>}
      {visits.map(
        ({
          id,
          outcomeLabel,
          agentId,
          submittedAt,
          review,
          late,
          hasWithdrawal,
        }) => (
          <LogEntry
            key={id}
            icon="clipboard-check-outline"
            title={outcomeLabel}
            who={nameOf(agentId)}
            at={submittedAt}
            remarks={[
              review && t(`terms.reviewState.${review}`),
              late && t(`tasks.late.${late}`),
              hasWithdrawal ? t('privacy.withdrawal.flag') : undefined,
            ]}
          >
            {review && (
              <Button
                kind="plain"
                label={t('tasks.visits.view')}
                spokenLabel={t('tasks.visits.viewOne', {
                  when: format.moment(submittedAt),
                })}
                onPress={() => navigation.navigate('Visit', { visitId: id })}
              />
            )}
          </LogEntry>
        ),
      )}
    </Section>
  );
}

import { useState } from 'react';
import type { AgentPlan } from '../../../../domain/handOut';
import type { User } from '../../../../domain/user';
import { useTranslation } from '../../../i18n/language';
import type { CampaignChoice } from '../../../services/database/queries/choice.queries';
import { Banner, Button } from '../../../shared/components';
import { AgentPlanRow } from './AgentPlanRow';

const FIRST_AGENTS_SHOWN = 20;

interface PlanProps {
  plans: AgentPlan[];
  campaign: CampaignChoice;
  agents: User[];
}

export function Plan({
  plans,
  campaign: { startDate, endDate },
  agents,
}: PlanProps) {
  const { t, format } = useTranslation();
  const [shown, setShown] = useState(FIRST_AGENTS_SHOWN);
  const isOutside = plans.some(({ days }) =>
    days.some(({ date }) => date < startDate || date > endDate),
  );
  return (
    <>
      {isOutside && (
        <Banner
          tone="warning"
          message={t('handOut.outsideCampaign', {
            start: format.date(startDate),
            end: format.date(endDate),
          })}
        />
      )}
      {plans.slice(0, shown).map(({ agentId, days }) => (
        <AgentPlanRow
          key={agentId}
          name={agents.find(({ id }) => id === agentId)?.displayName}
          days={days}
        />
      ))}
      {plans.length > shown && (
        <Button
          kind="outline"
          label={t('handOut.moreAgents')}
          onPress={() => setShown(shown * 2)}
        />
      )}
    </>
  );
}

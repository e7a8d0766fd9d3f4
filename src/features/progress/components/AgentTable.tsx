import { useState } from 'react';
import { useTranslation } from '../../../i18n/language';
import type { Progress } from '../../../services/database/queries/progress.queries';
import { Section } from '../../../shared/components';
import type { ProgressLinks } from '../hooks/useCampaignProgress';
import { sumOf } from '../progress.utils';
import { CountTable, FIRST_ROWS } from './CountTable';

const STATES = ['Live', 'Done', 'Open', 'Overdue'] as const;

interface AgentTableProps {
  progress: Progress;
  links: ProgressLinks;
}

export function AgentTable({ progress, links }: AgentTableProps) {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(FIRST_ROWS);
  const { agents, results } = progress;
  const visitors = new Set(results.map(({ agentId }) => agentId));

  const rows = agents
    .filter(({ agentId, Live }) => Live > 0 || visitors.has(agentId))
    .slice(0, limit + 1)
    .map(({ agentId, ...own }) => ({
      ...own,
      id: agentId,
      counts: [
        ...STATES.map(status => ({
          label: t(`progress.doors.${status}`),
          value: own[status],
          onOpen: () => links.openTasks({ agentId, status }),
        })),
        {
          label: t('progress.visits'),
          value: sumOf(
            results.filter(row => row.agentId === agentId),
            'visits',
          ),
          onOpen: () => links.openVisits({ agentId }),
        },
      ],
    }));

  return (
    <Section title={t('progress.perAgent')}>
      <CountTable rows={rows} limit={limit} onLimit={setLimit} />
    </Section>
  );
}

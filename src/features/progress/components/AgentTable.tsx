import { useState } from 'react';
import { useTranslation } from 'react-i18next';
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
  const { agents, doors, results } = progress;
  const involved = new Set([...doors, ...results].map(row => row.agentId));

  const rows = agents
    .filter(({ id }) => involved.has(id))
    .slice(0, limit + 1)
    .map(({ id: agentId, displayName }) => {
      const isOwn = (row: { agentId: string }) => row.agentId === agentId;
      const own = doors.filter(isOwn);
      return {
        id: agentId,
        name: displayName,
        Live: sumOf(own, 'Live'),
        Done: sumOf(own, 'Done'),
        counts: [
          ...STATES.map(status => ({
            label: t(`progress.doors.${status}`),
            value: sumOf(own, status),
            onOpen: () => links.openTasks({ agentId, status }),
          })),
          {
            label: t('progress.visits'),
            value: sumOf(results.filter(isOwn), 'visits'),
            onOpen: () => links.openVisits({ agentId }),
          },
        ],
      };
    });

  return (
    <Section title={t('progress.perAgent')}>
      <CountTable rows={rows} limit={limit} onLimit={setLimit} />
    </Section>
  );
}

import { useTranslation } from '../../../i18n/language';
import type { Progress } from '../../../services/database/queries/progress.queries';
import { IconButton, Loaded, ScrollScreen } from '../../../shared/components';
import { ExportButton } from '../../export';
import { AgentTable } from '../components/AgentTable';
import { Breakdowns } from '../components/Breakdowns';
import { DoorsCard } from '../components/DoorsCard';
import { StreetTable } from '../components/StreetTable';
import { VisitsPerDay } from '../components/VisitsPerDay';
import { useCampaignProgress } from '../hooks/useCampaignProgress';
import { sumOf } from '../progress.utils';

export function CampaignProgressScreen() {
  const { t } = useTranslation();
  const { query, streets, links } = useCampaignProgress();

  function renderProgress(progress: Progress) {
    const { campaign, agents, results, attempts } = progress;
    const hasDoors = agents.some(({ Live }) => Live > 0);
    const hasWork = hasDoors || results.length > 0;
    return (
      <ScrollScreen
        title={campaign.name}
        subtitle={t(`terms.campaignType.${campaign.type}`)}
        pageKey={campaign.id}
        actions={
          <>
            <ExportButton
              filter={{ list: 'Counted', campaignId: campaign.id }}
              count={sumOf(results, 'visits')}
            />
            <IconButton
              icon="pencil"
              label={t('common.edit')}
              onPress={() => links.open('CampaignEditor')}
            />
          </>
        }
      >
        <DoorsCard progress={progress} links={links} />
        {results.length > 0 && (
          <VisitsPerDay progress={progress} links={links} />
        )}
        {(hasWork || attempts.length > 0) && (
          <Breakdowns progress={progress} links={links} />
        )}
        {hasWork && <AgentTable progress={progress} links={links} />}
        {hasDoors && <StreetTable {...streets} links={links} />}
      </ScrollScreen>
    );
  }

  return (
    <Loaded query={query} screenTitle={t('campaigns.progress')}>
      {renderProgress}
    </Loaded>
  );
}

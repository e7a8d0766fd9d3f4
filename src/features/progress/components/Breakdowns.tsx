import { useTranslation } from '../../../i18n/language';
import type { Progress } from '../../../services/database/queries/progress.queries';
import { Columns } from '../../../shared/components';
import { Palette } from '../../../theme';
import type { ProgressLinks } from '../hooks/useCampaignProgress';
import { KIND_COLOURS } from '../kindColours';
import { BarList, type Bar } from './BarList';

interface BreakdownsProps {
  progress: Progress;
  links: ProgressLinks;
}

export function Breakdowns({ progress, links }: BreakdownsProps) {
  const { t } = useTranslation();
  const { results, attempts, outcomeLabels } = progress;

  function resultsBy(field: 'outcome' | 'tier', labels?: Map<string, string>) {
    const bars = new Map<string, Bar>();
    for (const { [field]: id, kind, visits } of results) {
      if (id) {
        bars.set(id, {
          id,
          label: labels?.get(id) ?? id,
          value: (bars.get(id)?.value ?? 0) + visits,
          colour: KIND_COLOURS[field === 'tier' ? 'Interested' : kind],
          onOpen: () => links.openVisits({ [field]: id }),
        });
      }
    }
    return [...bars.values()];
  }

  return (
    <Columns>
      <BarList
        title={t('progress.outcomes')}
        unit={t('progress.visits')}
        empty={t('progress.noVisits')}
        bars={resultsBy('outcome', outcomeLabels)}
      />
      <BarList
        title={t('progress.tiers')}
        unit={t('progress.visits')}
        empty={t('progress.noTiers')}
        bars={resultsBy('tier')}
      />
      <BarList
        title={t('progress.attempts')}
        unit={t('progress.doors.Live')}
        empty={t('progress.noAttempts')}
        bars={attempts.map(({ result, doors }) => ({
          id: result,
          label: t(`terms.attemptResult.${result}`),
          value: doors,
          colour: Palette.outline,
          onOpen: () => links.openTasks({ attempt: result }),
        }))}
      />
    </Columns>
  );
}

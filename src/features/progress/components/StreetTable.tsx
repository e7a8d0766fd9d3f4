import { useTranslation } from '../../../i18n/language';
import type { StreetDoors } from '../../../services/database/queries/progress.queries';
import { Loaded, SearchBar, Section, Text } from '../../../shared/components';
import type { ProgressLinks } from '../hooks/useCampaignProgress';
import type { Streets } from '../hooks/useStreets';
import { CountTable } from './CountTable';

const STATES = ['Live', 'Done', 'Open'] as const;

interface StreetTableProps extends Streets {
  links: ProgressLinks;
}

export function StreetTable({
  search,
  limit,
  query,
  setSearch,
  setLimit,
  links,
}: StreetTableProps) {
  const { t } = useTranslation();

  const toRow = ({ street, city, ...doors }: StreetDoors) => ({
    ...doors,
    id: `${street}\n${city}`,
    name: `${street}, ${city}`,
    counts: STATES.map(status => ({
      label: t(`progress.doors.${status}`),
      value: doors[status],
      onOpen: () => links.openTasks({ street, city, status }),
    })),
  });

  return (
    <Section title={t('progress.perStreet')}>
      <SearchBar
        label={t('progress.searchStreets')}
        value={search}
        onChangeText={setSearch}
      />
      <Loaded query={query}>
        {streets =>
          streets.length > 0 ? (
            <CountTable
              rows={streets.map(toRow)}
              limit={limit}
              onLimit={setLimit}
            />
          ) : (
            <Text isQuiet>{t('common.noMatch.title')}</Text>
          )
        }
      </Loaded>
    </Section>
  );
}

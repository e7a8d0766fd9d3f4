import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  countDoorsPerStreet,
  type StreetDoors,
} from '../../../services/database/queries/progress.queries';
import { Loaded, SearchBar, Section, Text } from '../../../shared/components';
import { useLiveQuery } from '../../../shared/hooks';
import type { ProgressLinks } from '../hooks/useCampaignProgress';
import { CountTable, FIRST_ROWS } from './CountTable';

const STATES = ['Live', 'Done', 'Open'] as const;

interface StreetTableProps {
  campaignId: string;
  links: ProgressLinks;
}

export function StreetTable({ campaignId, links }: StreetTableProps) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [limit, setLimit] = useState(FIRST_ROWS);
  const query = useLiveQuery(
    countDoorsPerStreet,
    campaignId,
    search,
    limit + 1,
  );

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

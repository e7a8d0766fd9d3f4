import { StyleSheet, View } from 'react-native';
import { CAMPAIGN_STATUSES } from '../../../../domain/campaign';
import { useTranslation } from '../../../i18n/language';
import type { CampaignRow } from '../../../services/database/queries/campaign.queries';
import {
  Button,
  CAMPAIGN_ICONS,
  EmptyState,
  FilterPills,
  NoMatch,
  RecordList,
  Row,
  SearchBar,
  SkeletonRows,
  type Column,
} from '../../../shared/components';
import { HomeBanner } from '../../sync';
import { CampaignStatusChip } from '../components/CampaignStatusChip';
import { DoorsDone } from '../components/DoorsDone';
import { useCampaignList } from '../hooks/useCampaignList';

export function CampaignsScreen() {
  const { t, format } = useTranslation();
  const list = useCampaignList();
  const hasAny = Boolean(list.counts?.length);

  const statuses = CAMPAIGN_STATUSES.map(value => ({
    value,
    label: t(`terms.campaignStatus.${value}`),
  }));
  const typeOf = ({ type }: CampaignRow) => t(`terms.campaignType.${type}`);
  const datesOf = ({ startDate, endDate }: CampaignRow) =>
    `${format.date(startDate)} – ${format.date(endDate)}`;
  const columns: Column<CampaignRow>[] = [
    { title: t('campaigns.name'), weight: 3, render: ({ name }) => name },
    { title: t('campaigns.type'), weight: 1.5, render: typeOf },
    { title: t('campaigns.dates'), weight: 2.5, render: datesOf },
    { title: t('campaigns.progress'), weight: 3, render: renderProgress },
    { title: t('campaigns.status'), weight: 1.5, render: renderStatus },
  ];

  const newButton = (
    <Button icon="plus" label={t('campaigns.new')} onPress={list.create} />
  );
  const nothingYet =
    list.isFirstSync || !list.counts ? (
      <SkeletonRows />
    ) : (
      <EmptyState
        icon="bullhorn-outline"
        title={t('campaigns.empty.title')}
        hint={t('campaigns.empty.hint')}
      >
        {newButton}
      </EmptyState>
    );

  return (
    <RecordList
      query={list.campaigns}
      banner={
        <HomeBanner
          title={t('common.tabs.Campaigns')}
          counts={statuses.map(({ value, label }) => ({
            label,
            value:
              list.counts &&
              (list.counts.find(({ status }) => status === value)?.total ?? 0),
          }))}
        />
      }
      controls={
        hasAny && (
          <>
            <Row>
              <View style={styles.search}>
                <SearchBar
                  label={t('campaigns.search')}
                  value={list.filter.search}
                  onChangeText={search => list.narrow({ search })}
                />
              </View>
              <View style={styles.create}>{newButton}</View>
            </Row>
            <FilterPills
              label={t('campaigns.status')}
              options={[{ value: '', label: t('common.all') }, ...statuses]}
              value={list.filter.status ?? ''}
              onChange={status => list.narrow({ status: status || undefined })}
            />
          </>
        )
      }
      countLine={count => t('campaigns.count', { count })}
      empty={hasAny ? <NoMatch onClear={list.clearFilter} /> : nothingYet}
      columns={columns}
      card={campaign => ({
        icon: CAMPAIGN_ICONS[campaign.type],
        title: campaign.name,
        detail: `${typeOf(campaign)} · ${datesOf(campaign)}`,
        marks: (
          <>
            {renderStatus(campaign)}
            {renderProgress(campaign)}
          </>
        ),
      })}
      onOpen={list.open}
    />
  );
}

function renderStatus({ status }: CampaignRow) {
  return <CampaignStatusChip status={status} />;
}

function renderProgress({ done = 0, doors }: CampaignRow) {
  return doors !== undefined && <DoorsDone done={done} doors={doors} />;
}

const styles = StyleSheet.create({
  search: { flexGrow: 100, flexBasis: 240 },
  create: { flexGrow: 1 },
});

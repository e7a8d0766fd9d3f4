import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useNavigation } from '@react-navigation/native';
import { doorLine } from '../../../../domain/address';
import {
  Button,
  CAMPAIGN_ICONS,
  EmptyState,
  NoMatch,
  RecordList,
  Row,
  SelectionBar,
  SkeletonRows,
  Toggle,
} from '../../../shared/components';
import { isPicked, useFormat } from '../../../shared/hooks';
import { HomeBanner, selectIsFirstSync } from '../../sync';
import { BulkDialog } from '../components/BulkDialog';
import { WorkFilters } from '../components/WorkFilters';
import { WorkMarks } from '../components/WorkMarks';
import { useWorkList } from '../hooks/useWorkList';

const COUNTED = ['Open', 'Overdue', 'Done'] as const;

export function WorkListScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const isFirstSync = useSelector(selectIsFirstSync);
  const work = useWorkList();
  const { filter, selection, total } = work;

  const nothing = work.isFiltered ? (
    <NoMatch onClear={work.clearFilter} />
  ) : (
    <EmptyState
      icon="format-list-checks"
      title={t('workList.empty.title')}
      hint={t('workList.empty.hint')}
    />
  );

  return (
    <>
      <RecordList
        query={work.list}
        banner={
          <HomeBanner
            title={t('common.tabs.Tasks')}
            counts={COUNTED.map(state => ({
              label: t(`workList.states.${state}`),
              value: work.counts?.[state],
            }))}
          />
        }
        controls={
          <>
            <Row>
              <Button
                icon="plus"
                label={t('workList.newTask')}
                onPress={() =>
                  navigation.navigate('TaskEditor', {
                    campaignId: filter.campaignId,
                  })
                }
              />
              <Button
                kind="outline"
                icon="account-arrow-right-outline"
                label={t('workList.handOut')}
                onPress={() =>
                  navigation.navigate('HandOut', {
                    campaignId: filter.campaignId,
                  })
                }
              />
              <Button
                kind="outline"
                icon="home-city-outline"
                label={t('addresses.title')}
                onPress={() => navigation.navigate('Addresses')}
              />
              <Button
                kind="outline"
                icon="file-upload-outline"
                label={t('addresses.import')}
                onPress={() => navigation.navigate('Import')}
              />
            </Row>
            <WorkFilters
              filter={filter}
              onSearch={work.setSearch}
              onChange={work.setFilter}
            />
          </>
        }
        countLine={count => t('workList.count', { count })}
        countActions={
          <>
            {filter.agentId ? (
              <Button
                kind="plain"
                label={t('workList.handOverToday')}
                onPress={work.handOverToday}
              />
            ) : null}
            <Button
              kind="plain"
              label={t('common.selectAll', { count: total })}
              onPress={selection.selectAll}
            />
          </>
        }
        empty={isFirstSync ? <SkeletonRows /> : nothing}
        leading={row => (
          <Toggle
            isBare
            label={t('common.selectRow', { name: doorLine(row) })}
            isChecked={isPicked(selection.picked, row.id)}
            onChange={() => selection.toggle(row.id)}
          />
        )}
        card={row => ({
          icon: CAMPAIGN_ICONS[row.campaignType],
          title: doorLine(row),
          detail: [row.agentName, format.day(row.dueDate), row.campaignName]
            .filter(Boolean)
            .join(' · '),
          marks: <WorkMarks row={row} today={filter.today} />,
        })}
        columns={[
          { title: t('workList.address'), weight: 3, render: doorLine },
          {
            title: t('workList.customer'),
            weight: 2,
            render: row => row.customerName,
          },
          {
            title: t('workList.campaign'),
            weight: 2,
            render: row => row.campaignName,
          },
          {
            title: t('workList.agent'),
            weight: 2,
            render: row => row.agentName,
          },
          {
            title: t('workList.dueDate'),
            weight: 1.5,
            render: row => format.date(row.dueDate),
          },
          {
            title: t('workList.status'),
            weight: 3,
            render: row => <WorkMarks row={row} today={filter.today} />,
          },
        ]}
        onOpen={({ id }) => navigation.navigate('TaskDetail', { taskId: id })}
      />
      <SelectionBar count={selection.count} onClear={selection.clear}>
        {work.bulkKinds.map(kind => (
          <Button
            key={kind}
            kind={kind === 'cancel' ? 'danger' : 'outline'}
            label={t(`workList.bulk.${kind}`)}
            onPress={() => work.startBulk(kind)}
          />
        ))}
      </SelectionBar>
      {work.bulk && (
        <BulkDialog
          {...work.bulk}
          onDone={selection.clear}
          onClose={work.closeBulk}
        />
      )}
    </>
  );
}

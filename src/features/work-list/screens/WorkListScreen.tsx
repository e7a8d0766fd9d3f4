import { useSelector } from 'react-redux';
import { useTranslation } from '../../../i18n/language';
import {
  Button,
  EmptyState,
  NoMatch,
  RecordList,
  SelectionBar,
  SkeletonRows,
} from '../../../shared/components';
import { HomeBanner, selectIsFirstSync } from '../../sync';
import { BulkDialog } from '../components/BulkDialog';
import { WorkActions } from '../components/WorkActions';
import { WorkFilters } from '../components/WorkFilters';
import { useWorkList } from '../hooks/useWorkList';
import { useWorkRows } from '../hooks/useWorkRows';

const COUNTED = ['Open', 'Overdue', 'Done'] as const;

export function WorkListScreen() {
  const { t } = useTranslation();
  const isFirstSync = useSelector(selectIsFirstSync);
  const work = useWorkList();
  const { filter, selection, total } = work;
  const rows = useWorkRows(filter.today, selection);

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
            <WorkActions campaignId={filter.campaignId} />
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
        {...rows}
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

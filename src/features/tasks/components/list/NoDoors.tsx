import { useTranslation } from '../../../../i18n/language';
import {
  EmptyState,
  LoadFailed,
  NoMatch,
  SkeletonRows,
} from '../../../../shared/components';
import type { MyTasks } from '../../hooks/useMyTasks';

interface NoDoorsProps {
  list: MyTasks;
}

/** Why the list shows nothing. */
export function NoDoors({ list }: NoDoorsProps) {
  const { t } = useTranslation();
  const { query, isLoading, hasTasks, isFiltered, clearFilters } = list;
  if (query.error) {
    return <LoadFailed error={query.error} onRetry={query.retry} />;
  }
  if (isLoading) {
    return <SkeletonRows />;
  }
  return hasTasks && isFiltered ? (
    <NoMatch onClear={clearFilters} />
  ) : (
    <EmptyState
      icon="door"
      title={t('tasks.empty.title')}
      hint={t('tasks.empty.hint')}
    />
  );
}

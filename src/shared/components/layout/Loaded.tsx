import type { ReactNode } from 'react';
import { useTranslation } from '../../../i18n/language';
import type { LiveQuery } from '../../hooks/useLiveQuery';
import { EmptyState } from '../ui/EmptyState';
import { LoadFailed } from '../ui/LoadFailed';
import { SkeletonRows } from '../ui/SkeletonRows';
import { ScrollScreen } from './ScrollScreen';

interface LoadedProps<Data> {
  query: LiveQuery<Data | undefined>;
  /** Given when the children are a whole screen, so that the wait has a header and a way back. */
  screenTitle?: string;
  children(data: Data): ReactNode;
}

/** Shows its children once a record is there, and until then says why it is not. */
export function Loaded<Data>({
  query,
  screenTitle,
  children,
}: LoadedProps<Data>) {
  const { t } = useTranslation();
  if (query.data !== undefined) {
    return children(query.data);
  }
  let placeholder = <SkeletonRows />;
  if (query.error) {
    placeholder = <LoadFailed error={query.error} onRetry={query.retry} />;
  } else if (!query.isLoading) {
    placeholder = (
      <EmptyState
        icon="file-search-outline"
        title={t('common.missing.title')}
        hint={t('common.missing.hint')}
      />
    );
  }
  return screenTitle ? (
    <ScrollScreen title={screenTitle}>{placeholder}</ScrollScreen>
  ) : (
    placeholder
  );
}

import type { Route } from '../../shared/routes';

export { HomeBanner } from './components/HomeBanner';
export { StorageWarning } from './components/StorageWarning';
export { selectIsFirstSync, selectSyncStatus, syncSlice } from './sync.slice';

export const syncRoutes: Route[] = [];

import type { Route } from '../../shared/routes';
import { SyncStatusScreen } from './screens/SyncStatusScreen';

export { HomeBanner } from './components/HomeBanner';
export { SendProgress } from './components/SendProgress';
export { StorageWarning } from './components/StorageWarning';
export { SyncAnnouncer } from './components/SyncAnnouncer';
export { selectIsFirstSync, selectSyncStatus, syncSlice } from './sync.slice';

export const syncRoutes: Route[] = [
  {
    name: 'SyncStatus',
    path: 'status',
    screen: SyncStatusScreen,
    audience: ['agent', 'planner'],
  },
];

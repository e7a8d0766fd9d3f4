import type { Route } from '../../shared/routes';
import { ImportScreen } from './screens/ImportScreen';

export const importRoutes: Route[] = [
  {
    name: 'Import',
    path: 'import',
    screen: ImportScreen,
    audience: ['planner'],
  },
];

import type { Route } from '../../shared/routes';
import { HandOutScreen } from './screens/HandOutScreen';

export const handOutRoutes: Route[] = [
  {
    name: 'HandOut',
    path: 'hand-out',
    screen: HandOutScreen,
    audience: ['planner'],
  },
];

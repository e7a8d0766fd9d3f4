import type { Route } from '../../shared/routes';
import { FollowUpsScreen } from './screens/FollowUpsScreen';

export { OpenFollowUps } from './components/OpenFollowUps';

export const followUpRoutes: Route[] = [
  {
    name: 'FollowUps',
    path: 'follow-ups',
    tabIcon: 'calendar-clock-outline',
    screen: FollowUpsScreen,
    audience: ['agent'],
  },
];

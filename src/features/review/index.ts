import type { Route } from '../../shared/routes';
import { ReviewScreen } from './screens/ReviewScreen';
import { VisitScreen } from './screens/VisitScreen';

export { ReviewStateChip } from './components/ReviewStateChip';

export const reviewRoutes: Route[] = [
  {
    name: 'Review',
    path: 'review',
    screen: ReviewScreen,
    audience: ['planner'],
    tabIcon: 'clipboard-check-outline',
  },
  {
    name: 'Visit',
    path: 'visits/:visitId',
    screen: VisitScreen,
    audience: ['planner', 'agent'],
  },
];

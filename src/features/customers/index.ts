import type { Route } from '../../shared/routes';
import { CustomerScreen } from './screens/CustomerScreen';

export const customerRoutes: Route[] = [
  {
    name: 'Customer',
    path: 'customers/:customerId',
    screen: CustomerScreen,
    audience: ['planner'],
  },
];

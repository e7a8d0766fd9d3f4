import type { Route } from '../../shared/routes';
import { AddressEditorScreen } from './screens/AddressEditorScreen';
import { AddressesScreen } from './screens/AddressesScreen';

export { AddressPicker } from './components/AddressPicker';

export const addressRoutes: Route[] = [
  {
    name: 'Addresses',
    path: 'addresses',
    screen: AddressesScreen,
    audience: ['planner'],
  },
  {
    name: 'AddressEditor',
    path: 'edit-address',
    screen: AddressEditorScreen,
    audience: ['planner'],
  },
];

import type { Route } from '../../shared/routes';
import { AgentsScreen } from './screens/AgentsScreen';
import { AuditTrailScreen } from './screens/AuditTrailScreen';
import { MemberScreen } from './screens/MemberScreen';

const audience = ['planner'] as const;

export const agentRoutes: Route[] = [
  {
    name: 'Agents',
    path: 'agents',
    screen: AgentsScreen,
    tabIcon: 'account-group-outline',
    audience,
  },
  { name: 'Member', path: 'agents/:userId', screen: MemberScreen, audience },
  { name: 'AuditTrail', path: 'trail', screen: AuditTrailScreen, audience },
];

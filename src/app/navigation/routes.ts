import type { LinkingOptions } from '@react-navigation/native';
import { addressRoutes } from '../../features/addresses';
import { agentRoutes } from '../../features/agents';
import { campaignRoutes } from '../../features/campaigns';
import { customerRoutes } from '../../features/customers';
import { followUpRoutes } from '../../features/follow-ups';
import { handOutRoutes } from '../../features/hand-out';
import { importRoutes } from '../../features/import';
import { progressRoutes } from '../../features/progress';
import { reviewRoutes } from '../../features/review';
import { sessionRoutes } from '../../features/session';
import { syncRoutes } from '../../features/sync';
import { taskRoutes } from '../../features/tasks';
import { visitRoutes } from '../../features/visits';
import { workListRoutes } from '../../features/work-list';
import type {
  Audience,
  Route,
  StackParams,
  StackRoute,
} from '../../shared/routes';

/** Tabs appear in this order. */
const ROUTES: Route[] = [
  ...sessionRoutes,
  ...taskRoutes,
  ...followUpRoutes,
  ...campaignRoutes,
  ...workListRoutes,
  ...reviewRoutes,
  ...agentRoutes,
  ...visitRoutes,
  ...addressRoutes,
  ...customerRoutes,
  ...importRoutes,
  ...handOutRoutes,
  ...progressRoutes,
  ...syncRoutes,
];

function pathsOf(routes: Route[]): Record<string, string> {
  return Object.fromEntries(routes.map(({ name, path }) => [name, path]));
}

/** A screen that is not for this audience does not exist for it, whatever the URL says. */
export function routesFor(audience: Audience) {
  const routes = ROUTES.filter(route => route.audience.includes(audience));
  const tabs = routes.filter(route => 'tabIcon' in route);
  const stack = routes.filter(
    (route): route is StackRoute => !('tabIcon' in route),
  );
  const linking: LinkingOptions<StackParams> = {
    prefixes: ['lintel://'],
    config:
      tabs.length > 0
        ? {
            initialRouteName: 'Home',
            screens: { Home: { screens: pathsOf(tabs) }, ...pathsOf(stack) },
          }
        : { initialRouteName: stack[0]?.name, screens: pathsOf(stack) },
  };
  return { tabs, stack, linking };
}

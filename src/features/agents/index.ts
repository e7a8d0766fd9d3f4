import type { Route } from '../../shared/routes';

export const agentRoutes: Route[] = [];

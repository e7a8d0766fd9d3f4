import type { Route } from '../../shared/routes';

export const followUpRoutes: Route[] = [];

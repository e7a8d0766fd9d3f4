import type { Route } from '../../shared/routes';

export const workListRoutes: Route[] = [];

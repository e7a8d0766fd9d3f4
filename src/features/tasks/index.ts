import type { Route } from '../../shared/routes';

export const taskRoutes: Route[] = [];

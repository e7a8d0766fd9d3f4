import type { Route } from '../../shared/routes';

export const addressRoutes: Route[] = [];

import type { Route } from '../../shared/routes';

export const reviewRoutes: Route[] = [];

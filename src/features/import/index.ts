import type { Route } from '../../shared/routes';

export const importRoutes: Route[] = [];

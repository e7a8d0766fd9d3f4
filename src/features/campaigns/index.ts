import type { Route } from '../../shared/routes';

export const campaignRoutes: Route[] = [];

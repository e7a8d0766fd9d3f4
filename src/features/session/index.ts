import type { Route } from '../../shared/routes';

export { sessionSlice } from './session.slice';

export const sessionRoutes: Route[] = [];

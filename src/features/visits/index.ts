import type { Route } from '../../shared/routes';

export { draftSlice } from './draft.slice';

export const visitRoutes: Route[] = [];

import type { workList as english } from '../en/workList';

export const workList: typeof english = {};

import type { followUps as english } from '../en/followUps';

export const followUps: typeof english = {};

import type { campaigns as english } from '../en/campaigns';

export const campaigns: typeof english = {};

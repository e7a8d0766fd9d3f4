import type { handOut as english } from '../en/handOut';

export const handOut: typeof english = {};

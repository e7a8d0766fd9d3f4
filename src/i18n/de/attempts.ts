import type { attempts as english } from '../en/attempts';

export const attempts: typeof english = {};

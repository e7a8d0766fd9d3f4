import type { agents as english } from '../en/agents';

export const agents: typeof english = {};

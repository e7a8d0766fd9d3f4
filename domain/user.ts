export const ROLES = ['agent', 'planner'] as const;
export type Role = (typeof ROLES)[number];

export interface User {
  id: string;
  orgId: string;
  role: Role;
  displayName: string;
  active: boolean;
}

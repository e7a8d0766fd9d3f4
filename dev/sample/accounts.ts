import type { Role } from '../../domain/user';
import accounts from '../accounts.json';

export type SampleAccount = (typeof ACCOUNTS)[number];

/** `maren.vogt@…` is Maren Vogt. */
export const ACCOUNTS = accounts.map(account => ({
  ...account,
  role: account.role as Role,
  displayName: account.login
    .replace(/\.(\w+)@.*/, ' $1')
    .replace(/\b\w/g, initial => initial.toUpperCase()),
}));

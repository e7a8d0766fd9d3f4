import * as z from 'zod';
import { nameField } from './fields';
import type { Instant } from './time';
import { ROLES, type User } from './user';

export const PASSWORD_LENGTH = { least: 10, most: 1024 } as const;
export const CODE_DIGITS = 8;

export type Channel = 'mail' | 'sms';

export function channelOf(login: string): Channel {
  return login.includes('@') ? 'mail' : 'sms';
}

export function normaliseOrganisation(typed: string): string {
  return typed.trim().toLowerCase();
}

/** One spelling for each login, however it was typed or pasted from a list of contacts. */
function normaliseLogin(typed: string): string {
  const login = typed.replace(/[\s\u200b-\u200f\u202a-\u202e]/g, '');
  return channelOf(login) === 'mail'
    ? login.toLowerCase()
    : login
        .replace(/^00/, '+')
        .replace(/^(\+\d+)\(0\)/, '$1')
        .replace(/[()./\u2010-\u2015-]/g, '');
}

export const shortNameField = nameField
  .overwrite(normaliseOrganisation)
  .regex(
    /^[a-z0-9][a-z0-9-]{1,39}$/,
    'Use 2 to 40 letters, digits or hyphens.',
  );

const LOGIN_PATTERNS: Record<Channel, RegExp> = {
  mail: z.regexes.email,
  sms: /^\+[1-9]\d{6,14}$/,
};

const newLoginField = nameField
  .overwrite(normaliseLogin)
  .refine(
    login => LOGIN_PATTERNS[channelOf(login)].test(login),
    'Use an e-mail address, or a mobile number with its country code.',
  );

const newPasswordField = z
  .string()
  .min(PASSWORD_LENGTH.least)
  .max(PASSWORD_LENGTH.most);

/** Whom a request is about. Such an account need not exist. */
export const identitySchema = z.object({
  organisation: nameField.overwrite(normaliseOrganisation),
  login: nameField.overwrite(normaliseLogin),
});
export type Identity = z.output<typeof identitySchema>;

export const redeemCodeSchema = identitySchema.extend({
  code: nameField.overwrite(code => code.replace(/[\s-]/g, '')),
  password: newPasswordField,
});
export type RedeemCodeRequest = z.output<typeof redeemCodeSchema>;

export const changePasswordSchema = z.object({
  currentPassword: z.string().min(1).max(PASSWORD_LENGTH.most),
  newPassword: newPasswordField,
});
export type ChangePasswordRequest = z.output<typeof changePasswordSchema>;

export const newMemberSchema = z.object({
  displayName: nameField,
  login: newLoginField,
  role: z.enum(ROLES),
});
export type NewMember = z.output<typeof newMemberSchema>;

/** A user as their organisation's planners see them. */
export interface Member extends User {
  login: string;
  hasPassword: boolean;
  lastSyncAt?: Instant;
}

export interface IssuedCode {
  member: Member;
  expiresAt: Instant;
  /** Present when no message went out, so that whoever asked for the code can pass it on. */
  toPassOn?: { code: string; organisation: string };
}

export const CODE_SCREEN_PATH = 'welcome';

/** Links to the screen that takes a code, with all but the code filled in. */
export function invitationLinks(
  server: string,
  { organisation, login }: Identity,
) {
  const query = Object.entries({ server, organisation, login })
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
  return {
    browser: `${server}/${CODE_SCREEN_PATH}?${query}`,
    phone: `lintel://${CODE_SCREEN_PATH}?${query}`,
  };
}

import type {
  ChangePasswordRequest,
  Identity,
  RedeemCodeRequest,
} from '../../domain/account';
import { Refusal } from '../../domain/errors';
import type { LoginRequest } from '../../domain/protocol';
import type { Caller } from '../parts';
import { recordAudit } from '../queries/audit.queries';
import { findCodeHash, spendCodeTry } from '../queries/code.queries';
import {
  findMember,
  findMemberByLogin,
  toUser,
  updatePassword,
  type MemberRow,
} from '../queries/member.queries';
import type { AccountParts } from './accounts.types';
import { issueCode, messengerFor } from './codes';

/** What people do with their own account. */
export function createAuth(parts: AccountParts) {
  const { store, hasher, sessions, revocations, now } = parts;

  /** Hashing takes a while, in which the member may be deactivated or get a new password. */
  function isStillValid({ orgId, id, passwordHash }: MemberRow): boolean {
    const current = findMember(store, orgId, id);
    return current?.active === 1 && current.passwordHash === passwordHash;
  }

  function replacePassword(member: MemberRow, hash: string, caller?: Caller) {
    store.transaction(() => {
      const action = caller ? 'password_changed' : 'password_set';
      recordAudit(parts, member, action, member.id);
      revocations.record('oldPassword', {
        userId: member.id,
        keptSessionId: caller?.sessionId,
      });
      updatePassword(store, member.id, hash);
    });
  }

  async function signIn({ password, ...identity }: LoginRequest) {
    const member = findMemberByLogin(store, identity);
    const isRight = await hasher.verify(password, member?.passwordHash);
    if (!member || !isRight || !isStillValid(member)) {
      throw new Refusal('wrong_credentials');
    }
    return sessions.open(toUser(member));
  }

  function signOut({ sessionId }: Caller) {
    revocations.record('signOut', { sessionId });
  }

  async function changePassword(
    caller: Caller,
    { currentPassword, newPassword }: ChangePasswordRequest,
  ) {
    const member = findMember(store, caller.user.orgId, caller.user.id);
    const hash =
      (await hasher.verify(currentPassword, member?.passwordHash)) &&
      (await hasher.hash(newPassword));
    if (!member || !hash || !isStillValid(member)) {
      throw new Refusal('wrong_password');
    }
    replacePassword(member, hash, caller);
  }

  /** Without a channel it does nothing, so a stranger cannot void a code that a planner passed on. */
  async function sendCode(identity: Identity) {
    const member = findMemberByLogin(store, identity);
    if (member?.active && messengerFor(parts, member)) {
      await issueCode(parts, member, 'forgottenPassword');
    }
  }

  async function redeemCode({
    code,
    password,
    ...identity
  }: RedeemCodeRequest) {
    const member = findMemberByLogin(store, identity);
    const codeHash = member && spendCodeTry(store, member.id, now());
    const hash =
      (await hasher.verify(code, codeHash)) && (await hasher.hash(password));
    if (
      !member ||
      !hash ||
      !isStillValid(member) ||
      findCodeHash(store, member.id) !== codeHash
    ) {
      throw new Refusal('wrong_code');
    }
    replacePassword(member, hash);
  }

  return { signIn, signOut, changePassword, sendCode, redeemCode };
}

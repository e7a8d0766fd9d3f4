import { randomInt } from 'node:crypto';
import { CODE_DIGITS, channelOf, type IssuedCode } from '../../domain/account';
import { DAY, MINUTE, toInstant } from '../../domain/time';
import { codeMessage } from '../messaging/codeMessage';
import type { Message } from '../messaging/messenger';
import { replaceCode } from '../queries/code.queries';
import { toMember, type MemberRow } from '../queries/member.queries';
import { hasLostSession } from '../queries/session.queries';
import type { AccountParts } from './accounts.types';

const CODE_TRIES = 5;

const CODE_LIFETIMES = {
  /** Issued by a planner or the operator, perhaps before the person's first day. */
  invitation: { milliseconds: 7 * DAY, goodFor: '7 days' },
  forgottenPassword: { milliseconds: 30 * MINUTE, goodFor: '30 minutes' },
} as const;

/** None for someone who has lost a phone, since its finder may be reading their mail and SMS. */
export function messengerFor(
  { store, messengers }: AccountParts,
  { id, login }: MemberRow,
) {
  return hasLostSession(store, id) ? undefined : messengers[channelOf(login)];
}

async function deliver(
  parts: AccountParts,
  member: MemberRow,
  message: Message,
) {
  const messenger = messengerFor(parts, member);
  try {
    await messenger?.send(message);
    return messenger !== undefined;
  } catch (error) {
    // A mail server's own words can repeat the recipient, so only the kind of fault is logged.
    const { name, code = name } = error as NodeJS.ErrnoException;
    parts.log.error(
      { channel: channelOf(message.to), fault: code },
      'A code could not be sent',
    );
    return false;
  }
}

/** Replaces the member's code, and sends the new one where a channel reaches them. */
export async function issueCode(
  parts: AccountParts,
  member: MemberRow,
  purpose: keyof typeof CODE_LIFETIMES,
): Promise<IssuedCode> {
  const { store, hasher, now, publicUrl } = parts;
  const { organisation, login } = member;
  const { milliseconds, goodFor } = CODE_LIFETIMES[purpose];
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const expiresAt = now() + milliseconds;
  replaceCode(store, {
    userId: member.id,
    hash: await hasher.hash(code),
    expiresAt,
    tries: CODE_TRIES,
  });
  const wasSent = await deliver(
    parts,
    member,
    codeMessage({ organisation, login, code, goodFor, publicUrl }),
  );
  return {
    member: toMember(member),
    expiresAt: toInstant(expiresAt),
    toPassOn: wasSent ? undefined : { code, organisation },
  };
}

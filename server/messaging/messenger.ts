import type { Channel } from '../../domain/account';
import { SECOND } from '../../domain/time';

export interface Message {
  /** An e-mail address, or a mobile number with its country code. */
  to: string;
  subject: string;
  text: string;
}

export interface Messenger {
  /** Rejects unless the mail server or gateway has taken the message. */
  send(message: Message): Promise<void>;
}

export type Messengers = Partial<Record<Channel, Messenger>>;

/** A planner waits for the result, and is shown the code if sending fails. */
export const SEND_TIMEOUT_MS = 10 * SECOND;

import { EventEmitter, once } from 'node:events';
import type { Message } from '../../server/messaging/messenger';

export const codeIn = (text: string) => /\b\d{8}\b/.exec(text)![0];

/** A messenger that keeps what it is given. */
export function createMailbox() {
  const unread: Message[] = [];
  const arrivals = new EventEmitter();
  return {
    unread,
    async send(message: Message) {
      unread.push(message);
      arrivals.emit('message');
    },
    async nextCode() {
      if (unread.length === 0) {
        await once(arrivals, 'message');
      }
      return codeIn(unread.shift()!.text);
    },
  };
}

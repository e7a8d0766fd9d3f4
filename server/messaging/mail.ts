import { createTransport } from 'nodemailer';
import { isLoopback } from '../loopback';
import { SEND_TIMEOUT_MS, type Messenger } from './messenger';

export function createMailer(url: string, from: string): Messenger {
  const transport = createTransport(
    {
      url,
      requireTLS: !isLoopback(new URL(url).hostname),
      dnsTimeout: SEND_TIMEOUT_MS,
      connectionTimeout: SEND_TIMEOUT_MS,
      greetingTimeout: SEND_TIMEOUT_MS,
      socketTimeout: SEND_TIMEOUT_MS,
    },
    { from },
  );
  return {
    async send(message) {
      await transport.sendMail(message);
    },
  };
}

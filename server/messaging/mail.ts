import { createTransport } from 'nodemailer';
import { isLoopback } from '../loopback';
import { SEND_TIMEOUT_MS, type Messenger } from './messenger';

export function createMailer(smtpUrl: string, from: string): Messenger {
  const url = new URL(smtpUrl);
  const defaults = {
    requireTLS: !isLoopback(url.hostname),
    dnsTimeout: SEND_TIMEOUT_MS,
    connectionTimeout: SEND_TIMEOUT_MS,
    greetingTimeout: SEND_TIMEOUT_MS,
    socketTimeout: SEND_TIMEOUT_MS,
  };
  // Given a URL, nodemailer reads its options from the query.
  for (const [name, value] of Object.entries(defaults)) {
    url.searchParams.set(name, url.searchParams.get(name) ?? String(value));
  }
  const transport = createTransport(url.href, { from });
  return {
    async send(message) {
      await transport.sendMail(message);
    },
  };
}

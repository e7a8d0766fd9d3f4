import type { Messenger } from '../../server/messaging/messenger';

export const printingMailbox: Messenger = {
  async send({ to, subject, text }) {
    console.log(`\nTo: ${to}\nSubject: ${subject}\n\n${text}\n`);
  },
};

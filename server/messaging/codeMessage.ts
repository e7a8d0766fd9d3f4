import { invitationLinks, type Identity } from '../../domain/account';
import type { Message } from './messenger';

interface CodeNotice extends Identity {
  code: string;
  /** In words, such as "7 days". */
  goodFor: string;
  publicUrl?: string;
}

/** It holds no text that a user has typed, so nobody can send words of their own through it. */
export function codeMessage(notice: CodeNotice): Message {
  const { organisation, login, code, goodFor, publicUrl } = notice;
  const lines = [
    `Your Lintel code is ${code}`,
    `Use it within ${goodFor} to choose your password for the organisation "${organisation}".`,
  ];
  if (publicUrl) {
    const { browser, phone } = invitationLinks(publicUrl, notice);
    lines.push(`In a browser: ${browser}`, `In the app: ${phone}`);
  }
  return { to: login, subject: 'Your Lintel code', text: lines.join('\n\n') };
}

import { SEND_TIMEOUT_MS, type Messenger } from './messenger';

/** Posts `{to, text}` to the operator's own gateway. */
export function createSmsSender(gatewayUrl: string, token?: string): Messenger {
  return {
    async send({ to, text }) {
      const response = await fetch(gatewayUrl, {
        method: 'POST',
        headers: {
          'Content-Type': 'application/json',
          ...(token && { Authorization: `Bearer ${token}` }),
        },
        body: JSON.stringify({ to, text }),
        redirect: 'manual',
        signal: AbortSignal.timeout(SEND_TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (!response.ok) {
        throw Object.assign(new Error('The SMS gateway refused a message.'), {
          code: `HTTP ${response.status}`,
        });
      }
    },
  };
}

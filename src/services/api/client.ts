import type { SessionResponse } from '../../../domain/protocol';
import { Refusal } from '../../../domain/errors';
import { Failure, isRefusal } from '../failure';
import { sessionAnswer } from './answers';
import { send, type Call, type HttpHeaders, type Link } from './http';

export type Tokens = Omit<SessionResponse, 'user'>;

/** Requests in one user's name. `unauthenticated` means that only a new sign-in helps. */
export interface Client {
  link: Link;
  call<Answer>(call: Call<Answer>): Promise<Answer>;
  /** Makes a request with the access token, and once more with a new one if that is refused. */
  authorised<Result>(
    request: (headers: HttpHeaders) => Promise<Result>,
  ): Promise<Result>;
  readTokens(): Promise<Tokens>;
  replaceTokens(tokens: Tokens): Promise<void>;
}

export function createClient(
  link: Link,
  secretKey: string,
  onDeviceLost: () => void = () => {},
): Client {
  const { secrets } = link.device;
  const exclusively = link.lifetime.lock();
  let current: Tokens | undefined;

  async function readTokens(): Promise<Tokens> {
    if (!current) {
      // Android can lose its keystore. A new sign-in mends that.
      const stored = await secrets.getItem(secretKey).catch(() => null);
      current ??= stored ? JSON.parse(stored) : undefined;
    }
    if (!current) {
      throw new Refusal('unauthenticated');
    }
    return current;
  }

  /** Stored before first use, because that use ends the tokens before them. */
  async function keep({ accessToken, refreshToken }: Tokens): Promise<Tokens> {
    const tokens = { accessToken, refreshToken };
    await secrets.setItem(secretKey, JSON.stringify(tokens));
    current = tokens;
    return tokens;
  }

  /** Requests that were refused together share one refresh. */
  const renew = (refused: Tokens) =>
    exclusively(async () =>
      current === refused
        ? keep(
            await send(link, {
              method: 'POST',
              path: '/auth/refresh',
              body: JSON.stringify({ refreshToken: refused.refreshToken }),
              shape: sessionAnswer,
            }),
          )
        : readTokens(),
    );

  async function withTokens<Result>(
    request: (tokens: Tokens) => Promise<Result>,
  ): Promise<Result> {
    const tokens = await readTokens();
    for (const next of [async () => tokens, () => renew(tokens)]) {
      const candidate = await next();
      try {
        return await request(candidate);
      } catch (error) {
        if (!isRefusal(error, 'unauthenticated')) {
          throw error;
        }
      }
    }
    // The server has just renewed the session, so this refusal is no reason to pause.
    throw new Failure('unreachable');
  }

  const authorised: Client['authorised'] = request =>
    withTokens(({ accessToken }) =>
      request({ Authorization: `Bearer ${accessToken}` }),
    ).catch((error: unknown) => {
      if (isRefusal(error, 'device_lost')) {
        onDeviceLost();
      }
      throw error;
    });

  return {
    link,
    call: call => authorised(headers => send(link, call, headers)),
    authorised,
    readTokens,
    async replaceTokens(tokens) {
      await exclusively(() => keep(tokens));
    },
  };
}

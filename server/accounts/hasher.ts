import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import pLimit from 'p-limit';

export interface HashCost {
  N: number;
  r: number;
  p: number;
}

/** One of OWASP's settings for scrypt. It takes 32 MB. */
const STRONG_COST: HashCost = { N: 2 ** 15, r: 8, p: 3 };

/** Half of Node's thread pool, so that files and gzip never wait behind sign-ins. */
const HASHES_AT_ONCE = 2;

const SALT_BYTES = 16;
const KEY_BYTES = 32;

export type Hasher = ReturnType<typeof createHasher>;

/** Hashes passwords and one-time codes. A hash names its cost, so the cost can rise later. */
export function createHasher(cost = STRONG_COST) {
  const inTurn = pLimit(HASHES_AT_ONCE);

  function deriveKey(secret: string, salt: Buffer, { N, r, p }: HashCost) {
    const options = { N, r, p, maxmem: 256 * r * (N + p) };
    return inTurn(
      () =>
        new Promise<Buffer>((resolve, reject) =>
          scrypt(
            secret.normalize('NFKC'),
            salt,
            KEY_BYTES,
            options,
            (error, key) => (error ? reject(error) : resolve(key)),
          ),
        ),
    );
  }

  async function hash(secret: string): Promise<string> {
    const salt = randomBytes(SALT_BYTES);
    const key = await deriveKey(secret, salt, cost);
    const encoded = [salt, key].map(bytes => bytes.toString('base64'));
    return ['scrypt', cost.N, cost.r, cost.p, ...encoded].join('$');
  }

  /** Takes as long without a stored hash, so timing does not tell who has an account. */
  async function verify(secret: string, stored?: string | null) {
    if (!stored) {
      await hash(secret);
      return false;
    }
    const [, N, r, p, salt = '', key = ''] = stored.split('$');
    const derived = await deriveKey(secret, Buffer.from(salt, 'base64'), {
      N: Number(N),
      r: Number(r),
      p: Number(p),
    });
    return timingSafeEqual(derived, Buffer.from(key, 'base64'));
  }

  return { hash, verify };
}

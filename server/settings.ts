import { existsSync, readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import { pino, type DestinationStream } from 'pino';
import * as z from 'zod';
import type { CoreOptions } from './core';
import { isLoopback } from './loopback';
import { createMailer } from './messaging/mail';
import { createSmsSender } from './messaging/sms';

type Environment = NodeJS.ProcessEnv;

const wholeNumber = (least: number, most: number) =>
  z.coerce
    .number(`Use a whole number from ${least} to ${most}.`)
    .int()
    .min(least)
    .max(most);

const secureUrl = z
  .url({ protocol: /^https?$/, error: 'Use an https:// address.' })
  .transform(text => new URL(text))
  .refine(
    url => url.protocol === 'https:' || isLoopback(url.hostname),
    'Use an https:// address.',
  )
  .refine(
    url => !url.username && !url.password,
    'Leave out the user name and password.',
  );

const coreSettings = z.object({
  DATA_DIR: z.string().default('data'),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
  PUBLIC_URL: secureUrl
    .refine(
      url => url.href === `${url.origin}/`,
      'Use an address without a path.',
    )
    .optional(),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'Use an smtp:// or smtps:// address.' })
    .optional(),
  MAIL_FROM: z.string().includes('@', 'Use an e-mail address.').optional(),
  SMS_GATEWAY_URL: secureUrl.optional(),
  SMS_GATEWAY_TOKEN: z.string().optional(),
});

const networkSettings = z.object({
  PORT: wholeNumber(0, 65_535).default(8443),
  HOST: z.string().optional(),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  TLS_PROXIES: wholeNumber(0, 9).default(0),
});

export const SETTING_NAMES = Object.keys({
  ...coreSettings.shape,
  ...networkSettings.shape,
});

/** The environment, over the working directory's `.env` if there is one. */
export function loadEnvironment(): Environment {
  if (existsSync('.env')) {
    process.loadEnvFile();
  }
  return process.env;
}

/** An empty setting counts as absent. No error repeats a value, which may be a secret. */
function read<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
) {
  const result = schema.safeParse(
    Object.fromEntries(
      Object.entries(environment).filter(([, value]) => value),
    ),
  );
  if (result.success) {
    return result.data;
  }
  throw new Error(
    result.error.issues
      .map(({ path, message }) => `${path.join()}: ${message}`)
      .join('\n'),
  );
}

export function readCoreOptions(
  environment: Environment,
  logTo?: DestinationStream,
): CoreOptions {
  const settings = read(coreSettings, environment);
  const {
    SMTP_URL,
    MAIL_FROM = '',
    SMS_GATEWAY_URL,
    SMS_GATEWAY_TOKEN,
  } = settings;
  for (const needed of ['MAIL_FROM', 'PUBLIC_URL'] as const) {
    if (SMTP_URL && !settings[needed]) {
      throw new Error(`${needed}: Needed with SMTP_URL.`);
    }
  }
  if (SMS_GATEWAY_URL && !settings.PUBLIC_URL) {
    throw new Error('PUBLIC_URL: Needed with SMS_GATEWAY_URL.');
  }
  return {
    dataDir: settings.DATA_DIR,
    log: pino({ level: settings.LOG_LEVEL }, logTo),
    now: Date.now,
    publicUrl: settings.PUBLIC_URL?.origin,
    messengers: {
      mail: SMTP_URL ? createMailer(SMTP_URL, MAIL_FROM) : undefined,
      sms:
        SMS_GATEWAY_URL &&
        createSmsSender(SMS_GATEWAY_URL.href, SMS_GATEWAY_TOKEN),
    },
  };
}

/** Puts the setting's name before whatever goes wrong. */
export function blame<Result>(setting: string, attempt: () => Result): Result {
  try {
    return attempt();
  } catch (cause) {
    throw new Error(`${setting}: ${(cause as Error).message}`, { cause });
  }
}

function readCertificate(certFile?: string, keyFile?: string) {
  if (!certFile || !keyFile) {
    throw new Error('TLS_CERT_FILE and TLS_KEY_FILE: Set both.');
  }
  const tls = {
    cert: blame('TLS_CERT_FILE', () => readFileSync(certFile)),
    key: blame('TLS_KEY_FILE', () => readFileSync(keyFile)),
  };
  blame('TLS_CERT_FILE and TLS_KEY_FILE', () => createSecureContext(tls));
  return tls;
}

export function readNetworkOptions(environment: Environment) {
  const { PORT, HOST, TLS_CERT_FILE, TLS_KEY_FILE, TLS_PROXIES } = read(
    networkSettings,
    environment,
  );
  const common = { port: PORT, proxies: TLS_PROXIES };
  if (TLS_CERT_FILE || TLS_KEY_FILE) {
    return {
      ...common,
      host: HOST,
      tls: readCertificate(TLS_CERT_FILE, TLS_KEY_FILE),
    };
  }
  if (TLS_PROXIES > 0 || isLoopback(HOST ?? '')) {
    return { ...common, host: HOST ?? '127.0.0.1' };
  }
  throw new Error(
    'Lintel runs only on HTTPS. Set TLS_CERT_FILE and TLS_KEY_FILE, or TLS_PROXIES=1 if a proxy in front of it holds the certificate.',
  );
}

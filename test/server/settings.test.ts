import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import {
  readCoreOptions,
  readNetworkOptions,
  SETTING_NAMES,
} from '../../server/settings';

const example = parseEnv(readFileSync('.env.example', 'utf8'));

test('.env.example lists every setting, at its default', () => {
  expect(Object.keys(example).sort()).toEqual([...SETTING_NAMES].sort());
  const proxied = { TLS_PROXIES: '1' };
  expect(readNetworkOptions({ ...example, ...proxied })).toEqual(
    readNetworkOptions(proxied),
  );
  expect(readCoreOptions(example).dataDir).toBe(readCoreOptions({}).dataDir);
});

test.each([
  [{}, /TLS_CERT_FILE and TLS_KEY_FILE, or TLS_PROXIES/],
  [{ HOST: '0.0.0.0' }, /only on HTTPS/],
  [{ PORT: 'https' }, /^PORT: /],
  [{ PORT: '70000' }, /^PORT: /],
  [{ TLS_PROXIES: 'yes' }, /^TLS_PROXIES: /],
  [{ TLS_CERT_FILE: 'cert.pem' }, /TLS_KEY_FILE: Set both/],
  [
    { TLS_CERT_FILE: 'none.pem', TLS_KEY_FILE: 'none.pem' },
    /^TLS_CERT_FILE: ENOENT/,
  ],
  [
    { TLS_CERT_FILE: 'app.json', TLS_KEY_FILE: 'app.json' },
    /^TLS_CERT_FILE and TLS_KEY_FILE: /,
  ],
  [{ LOG_LEVEL: 'loud' }, /^LOG_LEVEL: /],
  [{ PUBLIC_URL: 'lintel.example.com' }, /^PUBLIC_URL: .*https/],
  [{ PUBLIC_URL: 'https://example.com/lintel' }, /^PUBLIC_URL: .*path/],
  [{ SMTP_URL: 'mail.example.com' }, /^SMTP_URL: /],
  [{ SMTP_URL: 'smtp://localhost' }, /^MAIL_FROM: /],
  [{ SMS_GATEWAY_URL: 'http://sms.example.com' }, /^SMS_GATEWAY_URL: .*https/],
  [{ SMS_GATEWAY_URL: 'http://localhost' }, /^PUBLIC_URL: /],
])('%j is refused by name', (settings, message) => {
  expect(() => [
    readCoreOptions(settings),
    readNetworkOptions(settings),
  ]).toThrow(message);
});

test.each([{ TLS_PROXIES: '1' }, { HOST: '127.0.0.1' }])(
  '%j gives plain HTTP on loopback only',
  settings => {
    const { host, tls } = readNetworkOptions(settings);
    expect([host, tls]).toEqual(['127.0.0.1', undefined]);
  },
);

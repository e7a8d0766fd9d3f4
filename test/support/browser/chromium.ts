import { hash, X509Certificate } from 'node:crypto';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { BrowserContextOptions, LaunchOptions } from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const SIZES = {
  phone: { width: 360, height: 740 },
  desk: { width: 1440, height: 900 },
};

export interface PageOptions extends BrowserContextOptions {
  size?: keyof typeof SIZES;
  timezone?: string;
}

/** Makes Chromium accept this one self-signed certificate. */
function trustFlag(certificate: string): string {
  const { publicKey } = new X509Certificate(certificate);
  const key = publicKey.export({ type: 'spki', format: 'der' });
  return `--ignore-certificate-errors-spki-list=${hash('sha256', key, 'base64')}`;
}

export function launchOptions(trustedCertificate?: string): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH?.split(delimiter)
      .flatMap(folder => NAMES.map(name => join(folder, name)))
      .find(existsSync);
  if (!executablePath) {
    throw new Error('Install Chromium, or set CHROMIUM_PATH to its program.');
  }
  return {
    executablePath,
    args: [
      '--use-fake-device-for-media-stream',
      ...(trustedCertificate ? [trustFlag(trustedCertificate)] : []),
    ],
  };
}

export function contextOptions({
  size = 'phone',
  timezone,
  ...rest
}: PageOptions): BrowserContextOptions {
  return {
    viewport: SIZES[size],
    hasTouch: size === 'phone',
    locale: 'en-GB',
    timezoneId: timezone,
    // Whatever is not listed is refused.
    permissions: ['camera'],
    ...rest,
  };
}

import { createInstance, type i18n } from 'i18next';
import * as de from './de';
import * as en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Each language under its own name, so that anyone can find theirs. */
export const LANGUAGES = { en: 'English', de: 'Deutsch' } as const;

export const LANGUAGE_SETTING = 'language';

/** The device's own tag is kept where it fits, since its region decides how dates are written. */
export function chooseLocale(
  deviceLanguages: readonly string[],
  chosen: string | null,
): string {
  const wanted = chosen ? [chosen] : Object.keys(LANGUAGES);
  const own = deviceLanguages
    // `Intl` refuses the `en-US@posix` that Chromium gives on a system with no locale.
    .map(tag => tag.replace(/@.*/, ''))
    .find(tag => wanted.includes(tag.split('-')[0] ?? tag));
  return own ?? chosen ?? 'en';
}

export function createI18n(locale: string): i18n {
  const instance = createInstance();
  void instance.init({
    lng: locale,
    fallbackLng: 'en',
    resources: {
      en: { translation: { ...en } },
      de: { translation: { ...de } },
    },
    initAsync: false,
    // React already shows every value as text.
    interpolation: { escapeValue: false },
  });
  return instance;
}

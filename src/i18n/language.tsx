import {
  createContext,
  useDeferredValue,
  useMemo,
  type ReactNode,
} from 'react';
import { useTranslation as useI18next } from 'react-i18next';
import type { i18n as I18n, TFunction } from 'i18next';
import { useProvided } from '../shared/hooks/useServices';
import { createFormats, type Formats } from './formats';

interface Language {
  t: TFunction;
  format: Formats;
  i18n: I18n;
}

const LanguageContext = createContext<Language | undefined>(undefined);

/** Looks a text without values up only once. */
function remembering(t: TFunction): TFunction {
  const texts: Record<string, string> = {};
  return ((key: never, values?: never) =>
    values ? t(key, values) : (texts[key] ??= t(key))) as TFunction;
}

/** react-i18next's own hook copies the i18n instance for each caller, a tenth of a row's cost. */
export function useTranslation(): Language {
  return useProvided(LanguageContext, 'language');
}

interface LanguageProviderProps {
  i18n: I18n;
  children: ReactNode;
}

export function LanguageProvider({ i18n, children }: LanguageProviderProps) {
  const { t } = useI18next(undefined, { i18n });
  const language = useMemo(
    () => ({ t: remembering(t), format: createFormats(i18n.language), i18n }),
    [t, i18n],
  );
  return <LanguageContext value={language}>{children}</LanguageContext>;
}

interface LateLanguageProps {
  isInView: boolean;
  children: ReactNode;
}

/** What is out of sight changes its language after the rest, in slices that a tap can interrupt. */
export function LateLanguage({ isInView, children }: LateLanguageProps) {
  const language = useTranslation();
  const late = useDeferredValue(language);
  return (
    <LanguageContext value={isInView ? language : late}>
      {children}
    </LanguageContext>
  );
}

import { useEffect } from 'react';
import { useTranslation } from '../../../../i18n/language';

/** Screen readers choose their voice by the page's language. */
export function PageLanguage() {
  const { language } = useTranslation().i18n;
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);
  return null;
}

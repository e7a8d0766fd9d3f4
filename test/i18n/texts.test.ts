import { chooseLocale, createI18n } from '../../src/i18n';
import * as de from '../../src/i18n/de';
import * as en from '../../src/i18n/en';
import { createFormats } from '../../src/i18n/formats';

/** Each text's key, with the values that it fills in. */
function outline(texts, path = '') {
  return Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string'
      ? `${path}${key} ${[...new Set(text.match(/(?<={{)(?!count)\w+/g))].sort()}`
      : outline(text, `${path}${key}.`),
  );
}

test('every text exists in both languages, with the same values', () => {
  expect(outline(de).sort()).toEqual(outline(en).sort());
});

test.each([
  [['fr-FR', 'de-AT', 'en-GB'], null, 'de-AT'],
  [['de-AT', 'en-GB'], 'en', 'en-GB'],
  [['en-GB'], 'de', 'de'],
  [['fr-FR'], null, 'en'],
  [['en-US@posix'], null, 'en-US'],
])(
  'a device in %j with the choice %s speaks %s',
  (languages, chosen, locale) => {
    expect(chooseLocale(languages, chosen)).toBe(locale);
  },
);

test('German has its own plurals, numbers and dates', () => {
  const { t } = createI18n('de-DE');
  expect([1, 12551].map(count => t('workList.count', { count }))).toEqual([
    '1 Auftrag',
    '12.551 Aufträge',
  ]);
  expect(createFormats('de-DE').date('2027-03-28')).toBe('28. März 2027');
});

import { i18n, languageOf } from '..';

const blanksIn = language =>
  Object.entries(i18n.getResourceBundle(language, 'translation'))
    .flatMap(([area, strings]) =>
      Object.entries(strings).map(
        ([key, text]) =>
          `${area}.${key} ${JSON.stringify(text)
            .match(/\{\{\w+\}\}/g)
            ?.sort()}`,
      ),
    )
    .sort();

it('has the same strings, with the same blanks, in both languages', () => {
  expect(blanksIn('id')).toEqual(blanksIn('en'));
});

it('has no blank named "count", for which i18next needs the Intl.PluralRules that Hermes lacks', () => {
  expect(blanksIn('en').filter(blanks => blanks.includes('{{count}}'))).toEqual([]);
});

it('defaults to Indonesian for "id" and Android’s older "in" only', () => {
  expect(['id', 'id-ID', 'in_ID', 'IN', 'en-ID', 'inh', 'ms-MY', ''].map(languageOf).join()).toBe(
    'id,id,id,id,en,en,en,en',
  );
});

import { i18n, selectLanguage } from '@/locales/i18n';
import { resources } from '@/locales/index';

function flattenCatalog(catalog, prefix = '') {
  return Object.entries(catalog).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[`${prefix}${key}`, value]]
      : flattenCatalog(value, `${prefix}${key}.`),
  );
}

/** Lists `{{name}}` placeholders and `<tag>` components. */
function listPlaceholders(text) {
  return [...new Set(text.match(/\{\{.+?\}\}|<\/?\w+ ?\/?>/g))].sort();
}

const listKeys = (catalog) =>
  flattenCatalog(catalog)
    .map(([key]) => key)
    .sort();

const catalogs = Object.keys(resources).flatMap((language) =>
  Object.keys(resources.en).map((namespace) => ({ language, namespace })),
);
const translations = catalogs.filter(({ language }) => language !== 'en');

describe.each(translations)('$language/$namespace', ({ language, namespace }) => {
  const source = resources.en[namespace];
  const translation = resources[language][namespace];

  it('has the same keys as English', () => {
    expect(listKeys(translation)).toEqual(listKeys(source));
  });

  it('has the same placeholders as English', () => {
    const getPlaceholdersByKey = (catalog) =>
      Object.fromEntries(
        flattenCatalog(catalog).map(([key, text]) => [key, listPlaceholders(text)]),
      );

    expect(getPlaceholdersByKey(translation)).toEqual(getPlaceholdersByKey(source));
  });
});

it.each(Object.keys(resources))('%s has no blank text', (language) => {
  const blankEntries = flattenCatalog(resources[language]).filter(([, text]) => !text.trim());

  expect(blankEntries).toEqual([]);
});

it('has a plural form for each singular form', () => {
  const keys = listKeys(resources.en);
  const singularKeys = keys.filter((key) => key.endsWith('_one'));

  expect(keys).toEqual(
    expect.arrayContaining(singularKeys.map((key) => key.replace(/_one$/, '_other'))),
  );
});

it('inserts user text without escaping or expanding it', () => {
  const name = '<b>Ana & {{count}} $t(appName)';

  expect(i18n.t('card.helpedBy', { name })).toBe(`helped by ${name}`);
});

describe('selectLanguage', () => {
  it('selects the first preferred language that has a catalog', () => {
    const locales = ['de', 'tr', 'es'].map((languageCode) => ({ languageCode }));

    expect(selectLanguage(locales)).toBe('tr');
  });

  it('falls back to English', () => {
    expect(selectLanguage([{ languageCode: 'de' }, { languageCode: null }])).toBe('en');
  });
});

import { LANGUAGES } from '../domain/settings';
import { RESOURCES } from './resources';

const PLURAL_SUFFIX = /_(one|two|few|many|other)$/;
const MAX_COUNT = 10_000;

function flattenTexts(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function getVariables(text = '') {
  return [...new Set(text.match(/{{.+?}}/g))].sort();
}

const englishTexts = new Map(flattenTexts(RESOURCES.en));

describe.each(LANGUAGES)('locale %s', (language) => {
  const texts = new Map(flattenTexts(RESOURCES[language]));

  test('has the English keys, in the plural forms that its language needs', () => {
    const pluralRules = new Intl.PluralRules(language);
    const categories = [
      ...new Set(Array.from({ length: MAX_COUNT }, (_, count) => pluralRules.select(count))),
    ];
    const expectedKeys = [...englishTexts.keys()].flatMap((key) =>
      PLURAL_SUFFIX.test(key)
        ? categories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
        : [key],
    );

    expect([...texts.keys()].sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  test('uses the interpolation variables of English', () => {
    const mismatches = [...texts].filter(
      ([key, text]) => getVariables(text).join() !== getVariables(englishTexts.get(key)).join(),
    );

    expect(mismatches).toEqual([]);
  });
});

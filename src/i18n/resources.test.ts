import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES } from '../domain/settings';
import { RESOURCES } from './resources';

const PLURAL_SUFFIX = /_(one|two|few|many|other)$/;
const MAX_COUNT = 10_000;
const SOURCE_DIRECTORY = path.resolve(__dirname, '..');
/** A dotted key in quotes or backticks. In a template it may contain `${...}` placeholders. */
const KEY_LITERAL = /(?<=['`])\w+\.(?:[\w.]|\$\{[^}]+\})+(?=['`])/g;

function flattenTexts(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function getVariables(text = '') {
  return [...new Set(text.match(/{{.+?}}/g))].sort();
}

function readSourceCode() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((filePath) => /(?<!\.test)\.tsx?$/.test(filePath))
    .map((filePath) => readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8'))
    .join('\n');
}

/** A placeholder in `keyLiteral` matches any name within one segment of a key. */
function createKeyPattern(keyLiteral) {
  return new RegExp(`^${keyLiteral.replaceAll('.', '\\.').replace(/\$\{[^}]+\}/g, '\\w+')}$`);
}

function findTexts(language, pattern) {
  return flattenTexts(RESOURCES[language]).filter(([, text]) => pattern.test(text));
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

  test('uses typographic quotation marks, apostrophes and ellipses', () => {
    expect(findTexts(language, /['"]|\.\.\./)).toEqual([]);
  });
});

test('every key is referenced in src', () => {
  const keyPatterns = readSourceCode().match(KEY_LITERAL).map(createKeyPattern);

  const unusedKeys = [...englishTexts.keys()]
    .map((key) => key.replace(PLURAL_SUFFIX, ''))
    .filter((key) => !keyPatterns.some((pattern) => pattern.test(key)));

  expect(unusedKeys).toEqual([]);
});

test('French has a no-break space before : ; ? ! and inside guillemets', () => {
  expect(findTexts('fr', /(?<!\u00a0)[:;?!»](?!\/\/)|«(?!\u00a0)/)).toEqual([]);
});

test('Chinese has no half-width punctuation beside a Han character', () => {
  expect(findTexts('zh', /\p{sc=Han}[,.:;?!()]|[,.:;?!()] ?\p{sc=Han}/u)).toEqual([]);
});

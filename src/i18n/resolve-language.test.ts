import { resolveLanguage, resolveLanguageTag } from './resolve-language';

test('prefers the chosen language to the system language', () => {
  expect(resolveLanguage('de', ['fr-FR'])).toBe('de');
});

test('follows the first supported system language', () => {
  expect(resolveLanguage('system', ['nl-NL', 'zh-Hans-CN', 'en-US'])).toBe('zh');
});

test('uses English when no system language is supported', () => {
  expect(resolveLanguage('system', ['ja-JP'])).toBe('en');
});

test('takes the region only from a device tag of the same language', () => {
  expect(resolveLanguageTag('de', ['en-US', 'de-AT-u-mu-celsius'])).toBe('de-AT');
  expect(resolveLanguageTag('fr', ['en-US'])).toBe('fr');
});

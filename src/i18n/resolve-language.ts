import { LANGUAGES, type Language, type Settings } from '../domain/settings';

const REGION_PATTERN = /^[a-z]+(?:-[a-z]{4})?-([a-z]{2}|\d{3})(?:-|$)/i;

function parseLanguage(languageTag: string): Language | undefined {
  const primarySubtag = languageTag.toLowerCase().split('-')[0];
  return LANGUAGES.find((language) => language === primarySubtag);
}

/** Resolves `system` to the first supported language of `languageTags`, or else English. */
export function resolveLanguage(setting: Settings['language'], languageTags: string[]): Language {
  if (setting !== 'system') return setting;
  return languageTags.map(parseLanguage).find((language) => language !== undefined) ?? 'en';
}

/** Returns the BCP 47 tag for dates: `language` with the region that the device uses for it. */
export function resolveLanguageTag(language: Language, languageTags: string[]): string {
  // A region such as TW would select Traditional characters beside the Simplified texts.
  if (language === 'zh') return 'zh-CN';
  const deviceTag = languageTags.find((languageTag) => parseLanguage(languageTag) === language);
  const region = deviceTag?.match(REGION_PATTERN)?.[1];
  return region === undefined ? language : `${language}-${region}`;
}

import type { Language } from '../domain/settings';
import type { en } from './locales/en';

/**
 * The plural suffix of English that `L` lacks. The Romance category `many` starts at one million,
 * which no count of the app reaches, so it has no key.
 */
type UnusedPluralKey<L extends Language> = L extends 'zh' ? `${string}_one` : never;

type Translation<Source, L extends Language> = {
  [Key in keyof Source as Exclude<Key, UnusedPluralKey<L>>]: Source[Key] extends string
    ? string
    : Translation<Source[Key], L>;
};

/** The keys of the English section `Name`, with the plural forms of language `L`. */
export type Section<L extends Language, Name extends keyof typeof en> = Translation<
  (typeof en)[Name],
  L
>;

import { z } from 'zod';

export const LANGUAGES = ['en', 'es', 'zh'] as const;
export type Language = (typeof LANGUAGES)[number];

export const languagePreferenceSchema = z.enum(['system', ...LANGUAGES]);
export type LanguagePreference = z.infer<typeof languagePreferenceSchema>;

/** `systemLanguageCodes` is the phone's list, most preferred first. */
export function resolveLanguage(preference: LanguagePreference, systemLanguageCodes: (string | null)[]): Language {
  const candidates = preference === 'system' ? systemLanguageCodes : [preference];
  return candidates.flatMap((code) => LANGUAGES.filter((language) => language === code))[0] ?? 'en';
}

export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

export type Localized<T> = Record<Language, T>;

/** Returns `preferred` if its translation is non-empty or both are empty, otherwise the other language. */
export function findFilledLanguage(
  translations: Localized<string | string[]>,
  preferred: Language,
): Language {
  const fallback = preferred === 'en' ? 'es' : 'en';
  return translations[preferred].length === 0 && translations[fallback].length > 0 ? fallback : preferred;
}

export function getLocalized<T extends string | string[]>(translations: Localized<T>, language: Language): T {
  return translations[findFilledLanguage(translations, language)];
}

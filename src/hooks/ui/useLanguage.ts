import { useTranslation } from 'react-i18next';
import { getLocalized, type Language, type Localized } from '@/core/text/language';

export function useLanguage(): Language {
  return useTranslation().i18n.language === 'es' ? 'es' : 'en';
}

/** Returns a function that picks the interface language from an exercise's translations. */
export function useLocalize() {
  const language = useLanguage();
  return <T extends string | string[]>(translations: Localized<T>) => getLocalized(translations, language);
}

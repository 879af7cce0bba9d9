import { createInstance, type PostProcessorModule } from 'i18next';
import type { Language } from '@/core/text/language';
import { en } from './en';
import { es } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

// i18next fills placeholders one at a time, so "{{to}}" in a user's text would capture a later value.
// A Unicode noncharacter masks the braces of each value until interpolation has finished.
const BRACE_MASK = '\ufdd0';

const unmaskBraces: PostProcessorModule = {
  type: 'postProcessor',
  name: 'unmaskBraces',
  process: (text) => text.replaceAll(BRACE_MASK, '{'),
};

export function createI18n(language: Language) {
  const i18n = createInstance().use(unmaskBraces);
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, es: { translation: es } },
    initAsync: false,
    interpolation: { escape: (value) => value.replaceAll('{', BRACE_MASK) },
    postProcess: unmaskBraces.name,
  });
  return i18n;
}

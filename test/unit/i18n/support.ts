import { createI18n } from '@/i18n/createI18n';

export const TRANSLATORS = { en: createI18n('en').t, es: createI18n('es').t };

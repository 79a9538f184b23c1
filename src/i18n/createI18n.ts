import { createInstance, type i18n as I18n } from 'i18next';
import { formatMoney } from '../domain/decimal';
import { formatDistance } from '../domain/numberRules';
import type { Language } from '../domain/settings';
import { formatDate } from './formatDate';
import { en } from './locales/en';
import { ptBR } from './locales/ptBR';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ptBR };
  }
}

const FALLBACK_LANGUAGE: Language = 'pt-BR';

/** Returns the first of the device's languages that the app has. */
export function resolveLanguage(languageTags: string[]): Language {
  const supportedTag = languageTags.find(tag => /^(pt|en)\b/.test(tag));
  return supportedTag?.startsWith('en') ? 'en' : FALLBACK_LANGUAGE;
}

/** Texts may format a value with `{{value, money}}`, `{{value, km}}` or `{{value, date}}`. */
export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: FALLBACK_LANGUAGE,
    resources: { 'pt-BR': { translation: ptBR }, en: { translation: en } },
    initAsync: false,
    // React escapes text, and the reports escape theirs where they build HTML.
    interpolation: { escapeValue: false },
  });
  i18n.services.formatter?.add('money', value => formatMoney(value));
  i18n.services.formatter?.add('km', value => formatDistance(value));
  i18n.services.formatter?.add('date', (value, lng) => formatDate(value, lng));
  return i18n;
}

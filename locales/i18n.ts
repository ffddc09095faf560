import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import type { Language } from '@/domain/language';
import { en } from './en';
import { es } from './es';
import { zh } from './zh';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, es: { translation: es }, zh: { translation: zh } },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would only corrupt users' names.
    interpolation: { escapeValue: false },
  });
  return instance;
}

// Hermes has no Intl.PluralRules.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/fr.js';
import { createInstance, type i18n } from 'i18next';

import { en } from './en';
import { fr } from './fr';
import type { Language } from '../api/generated';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { en: { translation: en }, fr: { translation: fr } },
    initAsync: false,
    // Text components render plain text, where HTML escaping would show as entities.
    interpolation: { escapeValue: false },
  });
  return instance;
}

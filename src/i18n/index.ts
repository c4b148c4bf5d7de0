import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import ja from '@/locales/ja.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ja };
  }
}

export const i18n = createInstance();

// Strings use `n` for numbers: i18next's `count` needs Intl.PluralRules, which Hermes lacks.
void i18n.use(initReactI18next).init({
  lng: 'ja',
  resources: { ja: { translation: ja } },
  interpolation: { escapeValue: false },
  initAsync: false,
});

/** Bound once: the language never changes, and `useTranslation` is costly in list rows. */
export const t = i18n.getFixedT('ja');

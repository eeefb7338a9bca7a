import { createInstance } from 'i18next';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Components use it through `useTranslation`; controllers call `i18n.t`. */
export const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React Native renders plain text, so HTML escaping would corrupt street names.
  interpolation: { escapeValue: false },
});

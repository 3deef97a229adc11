import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { isolated } from '@investor-network/contract/isolated';
import * as en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

// Hermes has no Intl.PluralRules. For a plain language code, i18next then applies the English rule.
void i18next.use(initReactI18next).init({
  lng: 'en',
  // Not copied, so that on the web a feature's text is loaded when it is first shown.
  resources: { en: { translation: en } },
  interpolation: { escape: isolated },
  initAsync: false,
});

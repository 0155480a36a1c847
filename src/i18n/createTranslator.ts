// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import {createInstance, type i18n} from 'i18next';
import type {LanguageCode} from '@ledger/types';
import {formatNumber} from '@utils/numberFormat';
import * as messages from './messages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: {[Group in keyof typeof messages]: (typeof messages)[Group]['en']}};
  }
}

export function createTranslator(language: LanguageCode): i18n {
  const translation = Object.fromEntries(
    Object.entries(messages).map(([group, languages]) => [group, languages[language]]),
  );
  const translator = createInstance();
  translator.init({
    lng: language,
    resources: {[language]: {translation}},
    initAsync: false,
    interpolation: {escapeValue: false},
  });
  // Replaces the Intl.NumberFormat formatter, which crosses JNI on Android.
  translator.services.formatter?.add('number', formatNumber);
  return translator;
}

import {findBestLanguageTag} from 'react-native-localize';
import {LANGUAGE_CODES, type LanguageCode} from '@ledger/types';

/** Returns the first supported language in the device's preference list, or English. */
export function getDeviceLanguage(): LanguageCode {
  return findBestLanguageTag(LANGUAGE_CODES)?.languageTag ?? 'en';
}

import {formatDateKey} from '@ledger/dates';
import type {LanguageCode} from '@ledger/types';
import type {Services} from '@services/Services';
import {createScenarioOverrides, createScenarioRepository} from './scenarios';
import {BrowserDatePicker} from './standIns/BrowserDatePicker';
import {createBrowserFileGateway} from './standIns/browserFileGateway';

function getBrowserLanguage(): LanguageCode {
  return navigator.language.startsWith('ja') ? 'ja' : 'en';
}

export async function createPreviewServices(query: URLSearchParams): Promise<Services> {
  const today = formatDateKey(new Date());
  return {
    repository: await createScenarioRepository(query, today, getBrowserLanguage()),
    fileGateway: createBrowserFileGateway(),
    DatePicker: BrowserDatePicker,
    clock: {getCurrentTime: () => new Date()},
    createId: () => crypto.randomUUID(),
    getDeviceLanguage: getBrowserLanguage,
    applyAppearance: appearance => {
      document.documentElement.style.colorScheme =
        appearance === 'system' ? 'light dark' : appearance;
    },
    ...createScenarioOverrides(query),
  };
}

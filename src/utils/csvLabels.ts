import type {TFunction} from 'i18next';
import type {CsvLabels} from '@ledger/csv/writeCsv';
import type {LanguageCode} from '@ledger/types';

export function createCsvLabels(language: LanguageCode, t: TFunction): CsvLabels {
  return {
    language,
    getHeader: column => t(`ledger.${column}`),
    getRaceTypeName: raceType => t(`ledger.raceTypes.${raceType}`),
  };
}

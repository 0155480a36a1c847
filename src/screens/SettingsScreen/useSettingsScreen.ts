import {faGaugeHigh} from '@fortawesome/free-solid-svg-icons/faGaugeHigh';
import {faYenSign} from '@fortawesome/free-solid-svg-icons/faYenSign';
import {useTranslation} from 'react-i18next';
import {useFormatter} from '@context/FormatterContext';
import {useDialogs} from '@hooks/useDialogs';
import {useFocusedLedger} from '@hooks/useFocusedLedger';
import {useSaveFile} from '@hooks/useSaveFile';
import {useUpdateSettings} from '@hooks/useUpdateSettings';
import {parseAmount} from '@ledger/amounts';
import {writeCsv} from '@ledger/csv/writeCsv';
import {MAX_CURRENCY_LABEL_LENGTH} from '@ledger/limits';
import {isWithinLength} from '@ledger/text';
import {APPEARANCES, LANGUAGE_PREFERENCES, WEEK_STARTS} from '@ledger/types';
import {createCsvLabels} from '@utils/csvLabels';

const DISPLAY_SETTING_VALUES = {
  language: LANGUAGE_PREFERENCES,
  appearance: APPEARANCES,
  weekStart: WEEK_STARTS,
};

export function useSettingsScreen() {
  const {t} = useTranslation();
  const {language} = useFormatter();
  const {ledger} = useFocusedLedger();
  const {settings} = ledger;
  const saveFile = useSaveFile();
  const {requestChoice, requestText} = useDialogs();
  const updateSettings = useUpdateSettings();

  async function editDisplaySetting(name: keyof typeof DISPLAY_SETTING_VALUES) {
    const selectedValue = await requestChoice({
      title: t(`settings.${name}`),
      values: DISPLAY_SETTING_VALUES[name],
      selectedValue: settings[name],
      getLabel: value => t(`settings.values.${value}`),
    });
    if (selectedValue) {
      await updateSettings({[name]: selectedValue});
    }
  }

  function validateCurrencyLabel(text: string): string | undefined {
    if (text.trim() === '') {
      return t('settings.currencyRequired');
    }
    return isWithinLength(text.trim(), MAX_CURRENCY_LABEL_LENGTH)
      ? undefined
      : t('common.tooLong', {maxLength: MAX_CURRENCY_LABEL_LENGTH});
  }

  async function editCurrencyLabel() {
    const text = await requestText({
      icon: faYenSign,
      title: t('settings.currencyLabel'),
      message: t('settings.currencyMessage'),
      label: t('settings.currencyLabel'),
      initialText: settings.currencyLabel,
      validateText: validateCurrencyLabel,
    });
    if (text !== undefined) {
      await updateSettings({currencyLabel: text.trim()});
    }
  }

  function validateLimit(text: string): string | undefined {
    const {error} = parseAmount(text);
    return error && t(`ledger.amountErrors.${error}`);
  }

  async function editMonthlyLimit() {
    const text = await requestText({
      icon: faGaugeHigh,
      title: t('limit.title'),
      message: t('limit.message'),
      label: t('limit.title'),
      initialText: String(settings.monthlyLimit ?? ''),
      placeholder: t('limit.none'),
      keyboardType: 'number-pad',
      validateText: validateLimit,
    });
    if (text !== undefined) {
      // A limit of 0 is a month without bets. Only a blank field removes the limit.
      await updateSettings({monthlyLimit: text.trim() === '' ? null : parseAmount(text).amount});
    }
  }

  /** A CSV file is not a backup, so it leaves lastExportAt unchanged. */
  function exportCsv() {
    return saveFile({
      baseName: 'ledger',
      extension: 'csv',
      writeTextParts: onProgress => writeCsv(ledger, createCsvLabels(language, t), onProgress),
    });
  }

  return {
    settings,
    venueCount: ledger.venues.length,
    exportCsv,
    editMonthlyLimit,
    editDisplaySetting,
    editCurrencyLabel,
  };
}

import {faYenSign} from '@fortawesome/free-solid-svg-icons/faYenSign';
import {useTranslation} from 'react-i18next';
import {useLedgerState} from '@context/LedgerStoreContext';
import {useDialogs} from '@hooks/useDialogs';
import {useUpdateSettings} from '@hooks/useUpdateSettings';
import {MAX_CURRENCY_LABEL_LENGTH} from '@ledger/limits';
import {isWithinLength} from '@ledger/text';
import {APPEARANCES, LANGUAGE_PREFERENCES, WEEK_STARTS} from '@ledger/types';

const DISPLAY_SETTING_VALUES = {
  language: LANGUAGE_PREFERENCES,
  appearance: APPEARANCES,
  weekStart: WEEK_STARTS,
};

export function useSettingsScreen() {
  const {t} = useTranslation();
  const settings = useLedgerState(state => state.ledger.settings);
  const venueCount = useLedgerState(state => state.ledger.venues.length);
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

  return {settings, venueCount, editDisplaySetting, editCurrencyLabel};
}

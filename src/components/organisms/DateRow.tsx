import {faCalendarDay} from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {useFormatter} from '@context/FormatterContext';
import {useServices} from '@context/ServicesContext';
import {useTheme} from '@context/ThemeContext';
import type {DateKey} from '@ledger/types';
import {ListRow} from '../molecules/ListRow';

interface DateRowProps {
  label: string;
  date: DateKey;
  dateLabel: string;
  onChange: (date: DateKey) => void;
}

/** A row that opens the system date picker. */
export function DateRow({label, date, dateLabel, onChange}: DateRowProps) {
  const {t} = useTranslation();
  const {DatePicker} = useServices();
  const {isDark} = useTheme();
  const {language} = useFormatter();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerVisible(true);
  }

  function confirmDate(pickedDate: DateKey) {
    setIsPickerVisible(false);
    onChange(pickedDate);
  }

  return (
    <>
      <ListRow icon={faCalendarDay} label={label} value={dateLabel} onPress={openPicker} />
      <DatePicker
        isVisible={isPickerVisible}
        date={date}
        language={language}
        isDark={isDark}
        confirmLabel={t('common.ok')}
        cancelLabel={t('common.cancel')}
        onConfirm={confirmDate}
        onCancel={() => setIsPickerVisible(false)}
      />
    </>
  );
}

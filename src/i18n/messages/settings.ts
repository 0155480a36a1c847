import {defineMessages} from '../defineMessages';

export const settings = defineMessages(
  {
    title: 'Settings',
    ledgerSection: 'Ledger',
    displaySection: 'Display',
    currencyLabel: 'Currency label',
    currencyMessage: 'Shown beside amounts, such as ¥ or 円. Amounts are not converted.',
    currencyRequired: 'Enter a label',
    language: 'Language',
    appearance: 'Appearance',
    weekStart: 'Week starts on',
    values: {
      system: 'System',
      en: 'English',
      ja: '日本語',
      light: 'Light',
      dark: 'Dark',
      sunday: 'Sunday',
      monday: 'Monday',
    },
  },
  {
    title: '設定',
    ledgerSection: '収支の記録',
    displaySection: '表示',
    currencyLabel: '通貨の表記',
    currencyMessage: '「¥」「円」など、金額に付ける表記です。金額は換算されません。',
    currencyRequired: '表記を入力してください',
    language: '言語',
    appearance: '外観',
    weekStart: '週の始まり',
    values: {
      system: '端末の設定',
      en: 'English',
      ja: '日本語',
      light: 'ライト',
      dark: 'ダーク',
      sunday: '日曜日',
      monday: '月曜日',
    },
  },
);

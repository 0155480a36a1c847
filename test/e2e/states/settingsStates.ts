import {
  fillField,
  importFixture,
  importText,
  pressButton,
  pressButtonContaining,
  pressRow,
  waitForDialog,
  waitForSheet,
} from './steps';

const openSettings = pressButton('settings.title');
const openVenues = pressRow('venues.title');

export const SETTINGS_STATES = [
  {name: 'launch', scenarios: ['loading', 'read-error'], steps: []},
  {name: 'render-failure', scenarios: ['render-error'], steps: [pressButton('entries.add')]},
  {name: 'settings', scenarios: ['sample', 'extreme', 'empty'], steps: [openSettings]},
  {name: 'settings-language', steps: [openSettings, pressRow('settings.language')]},
  {
    name: 'settings-currency-error',
    steps: [
      openSettings,
      pressRow('settings.currencyLabel'),
      fillField('settings.currencyLabel', ''),
      pressButton('common.save'),
    ],
  },
  {name: 'settings-limit', steps: [openSettings, pressRow('limit.title')]},
  {name: 'privacy', steps: [openSettings, pressRow('privacy.title')]},
  {name: 'settings-appearance', steps: [openSettings, pressRow('settings.appearance')]},
  {name: 'settings-week-start', steps: [openSettings, pressRow('settings.weekStart')]},
  {name: 'export-saved', steps: [openSettings, pressButton('backup.export')]},
  {
    name: 'export',
    scenarios: ['file-error', 'file-pending'],
    steps: [openSettings, pressButton('backup.export')],
  },
  {
    name: 'venues-merge',
    steps: [
      openSettings,
      openVenues,
      pressButtonContaining('venues.rename'),
      ({fillField, language}) => fillField('venues.name', {en: 'Kyoto', ja: '京都'}[language]),
      pressButton('common.save'),
    ],
  },
  {name: 'venues', scenarios: ['sample', 'extreme', 'empty'], steps: [openSettings, openVenues]},
  {
    name: 'venues-rename',
    steps: [openSettings, openVenues, pressButtonContaining('venues.rename')],
  },
  {
    name: 'import-summary',
    steps: [openSettings, importFixture('ledger-sample.json'), waitForSheet()],
  },
  {name: 'import-invalid', steps: [openSettings, importText('notes.json', '{}'), waitForDialog()]},
  {
    name: 'import-csv-preview',
    steps: [openSettings, importFixture('csv/jra-12-columns.csv'), waitForSheet()],
  },
  {
    name: 'import-csv-questions',
    steps: [
      openSettings,
      importText('bets.csv', 'Date,Stake,Payout\n1/2/2024,500,0'),
      waitForSheet(),
    ],
  },
  {
    name: 'import-csv-columns',
    steps: [openSettings, importText('bets.csv', 'When,Out,In\n2024/1/2,500,0'), waitForSheet()],
  },
  {
    name: 'import-csv-error',
    steps: [openSettings, importFixture('csv/invalid-amount.csv'), waitForDialog()],
  },
];

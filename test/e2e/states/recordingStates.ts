import {
  fillField,
  LONG_PRESS,
  openTab,
  pickDate,
  pressButton,
  pressButtonContaining,
  pressFirstEntry,
  pressRow,
  selectOption,
  waitForDialog,
} from './steps';

const openEditor = pressButton('entries.add');
const openEntries = openTab('entries.title');
const openMenu = pressButton('calendar.menu');
const openMonthPicker = ({page}) => page.getByRole('button', {name: /2026/}).first().click();
const setLimit = amount => [
  pressButton('settings.title'),
  pressRow('limit.title'),
  fillField('limit.title', amount),
  pressButton('common.save'),
  pressButton('common.back'),
];

export const RECORDING_STATES = [
  {name: 'calendar', scenarios: ['sample', 'extreme', 'empty'], steps: []},
  {
    name: 'calendar-six-weeks',
    scenarios: ['sample', 'extreme', 'empty'],
    time: '2026-08-31T12:00:00+09:00',
    steps: [],
  },
  {
    name: 'calendar-expanded',
    scenarios: ['sample', 'extreme'],
    steps: [pressRow('calendar.monthTotals')],
  },
  {name: 'calendar-day-without-entries', steps: [pressButton('calendar.nextMonth')]},
  {name: 'calendar-reminder', scenarios: ['reminder'], steps: []},
  {name: 'calendar-within-limit', steps: [...setLimit('100000'), pressRow('calendar.monthTotals')]},
  {name: 'calendar-over-limit', scenarios: ['sample', 'extreme'], steps: setLimit('20000')},
  {
    name: 'editor-over-limit',
    steps: [...setLimit('20000'), openEditor, fillField('ledger.bought', '3000')],
  },
  {name: 'calendar-menu', steps: [openMenu]},
  {name: 'calendar-month-picker', scenarios: ['sample', 'extreme'], steps: [openMonthPicker]},
  {
    name: 'calendar-day-sheet',
    scenarios: ['sample', 'extreme', 'empty'],
    steps: [pressButtonContaining('common.today', LONG_PRESS)],
  },
  {
    name: 'calendar-delete-day',
    steps: [openMenu, pressButton('calendar.deleteDay'), waitForDialog()],
  },
  {name: 'entries', scenarios: ['sample', 'extreme', 'empty'], steps: [openEntries]},
  {
    name: 'entries-delete',
    scenarios: ['sample', 'extreme'],
    steps: [openEntries, pressFirstEntry(LONG_PRESS)],
  },
  {name: 'editor-new', scenarios: ['sample', 'empty'], steps: [openEditor]},
  {
    name: 'editor-filled',
    steps: [openEditor, fillField('ledger.bought', '3000'), fillField('ledger.payout', '4500')],
  },
  {name: 'editor-edit', scenarios: ['sample', 'extreme'], steps: [openEntries, pressFirstEntry()]},
  {
    name: 'editor-memo',
    steps: [openEntries, pressFirstEntry(), fillField('ledger.memo', '◎7 ○3 ▲12 7→3-12')],
  },
  {name: 'editor-errors', scenarios: ['empty'], steps: [openEditor, pressButton('common.save')]},
  {
    name: 'editor-future-date',
    steps: [openEditor, pressRow('ledger.date'), pickDate('2027-01-05')],
  },
  {
    name: 'editor-future-confirmation',
    steps: [
      openEntries,
      pressFirstEntry(),
      pressRow('ledger.date'),
      pickDate('2027-01-05'),
      pressButton('common.save'),
    ],
  },
  {
    name: 'editor-discard',
    steps: [openEditor, fillField('ledger.bought', '500'), pressButton('common.close')],
  },
  {
    name: 'editor-save-failure',
    scenarios: ['write-error'],
    steps: [openEntries, pressFirstEntry(), pressButton('common.save'), waitForDialog()],
  },
  {
    name: 'editor-venue-list',
    steps: [openEditor, selectOption('ledger.raceTypes.boat'), pressButton('editor.allVenues')],
  },
  {
    name: 'editor-venue-search',
    scenarios: ['empty'],
    steps: [openEditor, fillField('ledger.venue', 'kyo')],
  },
  {
    name: 'editor-new-venue',
    scenarios: ['empty'],
    steps: [openEditor, fillField('ledger.venue', 'Longchamp')],
  },
  {
    name: 'editor-race-details',
    steps: [openEntries, pressFirstEntry(), pressRow('editor.raceDetails')],
  },
  {
    name: 'editor-saved-and-next',
    steps: [openEditor, fillField('ledger.bought', '1000'), pressButton('editor.saveAndNext')],
  },
  {
    name: 'entries-search',
    scenarios: ['sample', 'extreme'],
    steps: [openEntries, pressButton('entries.search'), fillField('entries.search', '◎')],
  },
  {
    name: 'entries-search-no-matches',
    steps: [openEntries, pressButton('entries.search'), fillField('entries.search', 'zzz')],
  },
];

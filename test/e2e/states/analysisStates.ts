import {
  fillField,
  importDailyProfits,
  openTab,
  pressButton,
  pressRow,
  scrollToText,
  selectOption,
  toggleOption,
} from './steps';

const openTotals = openTab('totals.title');
const openCharts = openTab('charts.title');
const openRankings = openTab('rankings.title');
const openInsights = [openTotals, pressButton('insights.title')];
const selectCumulative = selectOption('ledger.cumulative');
const chooseFilter = [
  openTotals,
  pressButton('filter.title'),
  toggleOption('ledger.raceTypes.horse'),
  toggleOption('ledger.raceTypes.boat'),
];
const applyFilter = [...chooseFilter, pressButton('filter.apply')];

export const CHART_EDGE_CASES = {
  'one-point': [1500],
  'all-zeros': [0, 0, 0],
  'only-losses': [-1200, -300, -4500, -800, -2000],
  'small-beside-large': [100, -30_000],
};

export const ANALYSIS_STATES = [
  {name: 'totals-month', scenarios: ['sample', 'extreme', 'empty'], steps: [openTotals]},
  {
    name: 'totals-entry',
    scenarios: ['sample', 'extreme'],
    steps: [openTotals, selectOption('ledger.units.entry')],
  },
  {name: 'totals-day', steps: [openTotals, selectOption('ledger.units.day')]},
  {name: 'totals-year', steps: [openTotals, selectOption('ledger.units.year')]},
  {name: 'charts-day', scenarios: ['sample', 'extreme', 'empty'], steps: [openCharts]},
  {name: 'charts-month', steps: [openCharts, selectOption('ledger.units.month')]},
  {
    name: 'charts-year-bought',
    steps: [openCharts, selectOption('ledger.units.year'), selectOption('ledger.bought')],
  },
  {
    name: 'charts-cumulative',
    scenarios: ['sample', 'extreme', 'large'],
    steps: [openCharts, selectCumulative],
  },
  {
    name: 'charts-fit-all',
    scenarios: ['sample', 'large'],
    steps: [openCharts, selectCumulative, toggleOption('charts.fitAll')],
  },
  ...Object.entries(CHART_EDGE_CASES).flatMap(([name, profits]) => [
    {
      name: `charts-${name}-bars`,
      scenarios: ['empty'],
      steps: [importDailyProfits(profits), openCharts],
    },
    {
      name: `charts-${name}-line`,
      scenarios: ['empty'],
      steps: [importDailyProfits(profits), openCharts, selectCumulative],
    },
  ]),
  {name: 'rankings-day', scenarios: ['sample', 'extreme', 'empty'], steps: [openRankings]},
  {
    name: 'rankings-venue',
    scenarios: ['sample', 'extreme'],
    steps: [openRankings, selectOption('rankings.dimensions.venue')],
  },
  {
    name: 'rankings-worst-months',
    steps: [
      openRankings,
      selectOption('rankings.dimensions.month'),
      selectOption('rankings.orders.worst'),
    ],
  },
  {name: 'rankings-bet-type', steps: [openRankings, selectOption('rankings.dimensions.betType')]},
  {
    name: 'rankings-no-bet-types',
    scenarios: ['empty'],
    steps: [importDailyProfits([100]), openRankings, selectOption('rankings.dimensions.betType')],
  },
  {name: 'insights', scenarios: ['sample', 'extreme', 'empty'], steps: openInsights},
  {
    name: 'insights-end',
    scenarios: ['sample', 'extreme'],
    steps: [...openInsights, scrollToText('insights.footnote')],
  },
  {
    name: 'insights-one-entry',
    scenarios: ['empty'],
    steps: [importDailyProfits([100]), ...openInsights],
  },
  {
    name: 'insights-explanation',
    scenarios: ['sample', 'extreme'],
    steps: [...openInsights, pressRow('insights.drawdown')],
  },
  {
    name: 'insights-entries',
    steps: [...openInsights, pressRow('insights.drawdown'), pressButton('charts.viewEntries')],
  },
  {name: 'filter-custom-period', steps: [...chooseFilter, selectOption('filter.periods.custom')]},
  {name: 'filter', scenarios: ['sample', 'extreme', 'empty'], steps: chooseFilter},
  {name: 'filtered-calendar', steps: [...applyFilter, openTab('calendar.title')]},
  {name: 'filtered-entries', steps: [...applyFilter, openTab('entries.title')]},
  {name: 'filtered-totals', steps: applyFilter},
  {name: 'filtered-charts', steps: [...applyFilter, openCharts]},
  {name: 'filtered-rankings', steps: [...applyFilter, openRankings]},
  {
    name: 'filtered-no-results',
    scenarios: ['empty'],
    steps: [
      importDailyProfits([100]),
      openCharts,
      pressButton('filter.title'),
      toggleOption('ledger.raceTypes.auto'),
      pressButton('filter.apply'),
    ],
  },
  {
    name: 'filtered-saved-entry',
    steps: [
      ...applyFilter,
      openTab('calendar.title'),
      pressButton('entries.add'),
      selectOption('ledger.raceTypes.keirin'),
      fillField('ledger.venue', 'Nara'),
      fillField('ledger.bought', '100'),
      pressButton('common.save'),
    ],
  },
];

import {openTab, selectOption} from './steps';

const openTotals = openTab('totals.title');

export const ANALYSIS_STATES = [
  {name: 'totals-month', scenarios: ['sample', 'extreme', 'empty'], steps: [openTotals]},
  {
    name: 'totals-entry',
    scenarios: ['sample', 'extreme'],
    steps: [openTotals, selectOption('ledger.units.entry')],
  },
  {name: 'totals-day', steps: [openTotals, selectOption('ledger.units.day')]},
  {name: 'totals-year', steps: [openTotals, selectOption('ledger.units.year')]},
];

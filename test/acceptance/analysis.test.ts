import {screen} from '@testing-library/react-native';
import {LineChart} from 'react-native-gifted-charts';
import {buildDailyEntries, buildEntry, MATSUDO, TODA} from '../support/builders';
import {
  applyFilter,
  fireLayout,
  openCharts,
  openTab,
  rotateDevice,
  selectOption,
} from '../support/interactions';
import {listColumnLabels, listRowTitles} from '../support/queries';
import {renderApp} from '../support/renderApp';

const getLineChartProps = () => screen.UNSAFE_getByType(LineChart).props;

describe('check 6: a boat filter excludes keirin', () => {
  beforeEach(async () => {
    await renderApp({
      entries: [
        buildEntry({venue: TODA, payout: 1400}),
        buildEntry({venue: MATSUDO, date: '2026-12-26'}),
      ],
    });
    await openTab('Totals');
    await applyFilter('Boat');
  });

  test('from Totals', () => {
    expect(listRowTitles()).toEqual(['December 2026, +¥400']);
  });

  test('from Charts', async () => {
    await openCharts();

    expect(listColumnLabels()).toEqual(['Sun, Dec 27, 2026, +¥400']);
  });

  test('from Rankings', async () => {
    await openTab('Rankings');
    await selectOption('Race type');

    expect(listRowTitles()).toEqual(['Rank 1, Boat, +¥400']);
  });
});

describe('check 7: rankings of 25 days', () => {
  // A permutation of 1 to 25.
  const profits = Array.from({length: 25}, (_profit, index) => ((index * 7) % 25) + 1);
  const listRankedProfits = () => listRowTitles().map(title => Number(title.split('+¥')[1]));

  beforeEach(async () => {
    await renderApp({entries: buildDailyEntries(profits)});
    await openTab('Rankings');
    await selectOption('Day');
  });

  test('Top lists the 20 highest in descending order', () => {
    expect(listRankedProfits()).toEqual([
      25, 24, 23, 22, 21, 20, 19, 18, 17, 16, 15, 14, 13, 12, 11, 10, 9, 8, 7, 6,
    ]);
  });

  test('Worst lists the 20 lowest in ascending order', async () => {
    await selectOption('Worst 20');

    expect(listRankedProfits()).toEqual([
      1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15, 16, 17, 18, 19, 20,
    ]);
  });
});

test('check 8: the cumulative chart by day shows 100, −200 and −150', async () => {
  await renderApp({entries: buildDailyEntries([100, -300, 50])});
  await openCharts();

  await selectOption('Day');
  await selectOption('Cumulative');

  expect(listColumnLabels()).toEqual([
    'Thu, Jan 1, 2026, +¥100',
    'Fri, Jan 2, 2026, −¥200',
    'Sat, Jan 3, 2026, −¥150',
  ]);
  expect(getLineChartProps().data).toEqual([{value: 100}, {value: -200}, {value: -150}]);
});

test('check 12: rotation redraws the chart and keeps its unit and metric', async () => {
  await renderApp({entries: buildDailyEntries([100, -300], '2026-01-31')});
  await openCharts();
  await selectOption('Month');
  await selectOption('Cumulative');

  await rotateDevice();
  await fireLayout(screen.getByTestId('chart'), 830, 260);

  expect(getLineChartProps().width).toBeGreaterThan(700);
  expect(screen.getByRole('radio', {name: 'Month'})).toBeChecked();
  expect(screen.getByRole('radio', {name: 'Cumulative'})).toBeChecked();
});

import {fireEvent, screen, within} from '@testing-library/react-native';
import {buildDailyEntries} from '../support/builders';
import {
  finishAnimations,
  fireAccessibilityAction,
  openCharts,
  openTab,
  pressButton,
  selectOption,
  toggleOption,
} from '../support/interactions';
import {listColumnLabels, listRowTitles} from '../support/queries';
import {renderApp} from '../support/renderApp';

async function openChartOf(profits, startDate?) {
  await renderApp({entries: buildDailyEntries(profits, startDate)});
  await openCharts();
}

const queryTick = label => screen.queryByText(label, {includeHiddenElements: true});

test('an empty ledger has nothing to show', async () => {
  await renderApp();

  await openTab('Charts');

  expect(screen.getByText('Nothing to show for this filter')).toBeOnTheScreen();
});

test.each([
  ['Month', 'Bought', ['December 2025, ¥2,300', 'January 2026, ¥1,000']],
  ['Month', 'Payout', ['December 2025, ¥2,100', 'January 2026, ¥1,050']],
  ['Year', 'Profit or loss', ['2025, −¥200', '2026, +¥50']],
  ['Year', 'Cumulative', ['2025, −¥200', '2026, −¥150']],
])('%s by %s has one column per period', async (unit, metric, expectedLabels) => {
  await openChartOf([100, -300, 50], '2025-12-30');

  await selectOption(unit);
  await selectOption(metric);

  expect(listColumnLabels()).toEqual(expectedLabels);
});

test('a tapped column shows its figures in the header', async () => {
  await openChartOf([100, -300, 50]);

  await pressButton(/^Fri, Jan 2/);

  expect(within(screen.getByTestId('chart-figures')).getByText('−¥300')).toBeOnTheScreen();
});

test('the header links to the entries of the tapped column', async () => {
  await openChartOf([100, -300, 50]);
  await pressButton(/^Fri, Jan 2/);

  await pressButton('View entries');

  expect(listRowTitles()).toEqual(['Tokyo, Horse, −¥300']);
});

describe('with one large win long ago', () => {
  beforeEach(() => openChartOf([1_000_000, ...Array(399).fill(-500)], '2025-01-01'));

  async function scrollToOldestPeriod() {
    fireEvent.scroll(screen.getByTestId('chart-tiles'), {
      nativeEvent: {
        contentOffset: {x: 20_000, y: 0},
        contentSize: {width: 20_300, height: 400},
        layoutMeasurement: {width: 300, height: 400},
      },
    });
    await finishAnimations();
  }

  test('the axis fits the newest periods', () => {
    expect(queryTick('−100')).toBeOnTheScreen();
    expect(queryTick('+1M')).not.toBeOnTheScreen();
  });

  test('the axis refits once scrolling stops', async () => {
    await scrollToOldestPeriod();

    expect(queryTick('+1M')).toBeOnTheScreen();
  });

  test('the year beside the axis follows the scroll position', async () => {
    await scrollToOldestPeriod();

    expect(screen.getByTestId('first-visible-year')).toHaveTextContent('2025');
  });

  test('Fit all includes the win', async () => {
    await selectOption('Cumulative');

    await toggleOption('Fit all');

    expect(queryTick('+1M')).toBeOnTheScreen();
  });
});

test('a screen reader can step through the points of Fit all', async () => {
  await openChartOf([100, -300, 50]);
  await selectOption('Cumulative');
  await toggleOption('Fit all');

  await fireAccessibilityAction(screen.getByRole('adjustable'), 'decrement');

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    text: 'Fri, Jan 2, 2026, −¥200',
  });
});

import {CHART_EDGE_CASES} from './states/analysisStates';
import {importDailyProfits} from './states/steps';
import {measureChart} from './support/chartMeasurement';
import {expect, test} from './support/fixtures';
import {createDriver, openPreview, rotatePage, scrollList} from './support/preview';

// A bar is never drawn shorter than 2 pixels.
const BAR_TOLERANCE_PIXELS = 2;
const POINT_TOLERANCE_PIXELS = 1;

async function openChart(page, profits, metricKey, startDate?) {
  await openPreview(page, {scenario: 'empty'});
  const driver = createDriver(page, 'en');
  await importDailyProfits(profits, startDate)(driver);
  await driver.openTab('charts.title');
  await driver.selectOption(metricKey);
  await page.getByTestId('chart-marks').first().waitFor();
}

async function expectMarks(page, expectedEdgeValues, tolerancePixels) {
  await expect(async () => {
    const {valuePerPixel, marks} = await page.evaluate(measureChart);
    expect(marks).toHaveLength(expectedEdgeValues.length);
    marks.forEach(({edgeValues, columnOffset}, markIndex) => {
      expect(Math.abs(columnOffset)).toBeLessThan(1);
      edgeValues.forEach((value, edgeIndex) => {
        const error = Math.abs(value - expectedEdgeValues[markIndex][edgeIndex]);
        expect(error / valuePerPixel).toBeLessThanOrEqual(tolerancePixels);
      });
    });
  }).toPass({timeout: 10_000});
}

function expectBars(page, values) {
  const edgeValues = values.map(value => [Math.min(value, 0), Math.max(value, 0)]);
  return expectMarks(page, edgeValues, BAR_TOLERANCE_PIXELS);
}

function expectPoints(page, values) {
  const edgeValues = values.map(value => [value]);
  return expectMarks(page, edgeValues, POINT_TOLERANCE_PIXELS);
}

test('check 8: the cumulative points are drawn at 100, −200 and −150', async ({page}) => {
  await openChart(page, [100, -300, 50], 'ledger.cumulative');

  await expectPoints(page, [100, -200, -150]);
});

test('check 12: rotation redraws the chart full screen with the same unit and metric', async ({
  page,
}) => {
  await openChart(page, [100, -300, 50], 'ledger.cumulative', '2026-01-31');
  await page.getByRole('radio', {name: 'Month'}).click();

  await rotatePage(page);

  await expectPoints(page, [100, -150]);
  expect((await page.getByTestId('chart').boundingBox()).width).toBeGreaterThan(800);
  await expect(page.getByRole('radio', {checked: true})).toHaveText(['Month', 'Cumulative']);
});

for (const [name, profits] of Object.entries(CHART_EDGE_CASES)) {
  test(`bars run from the zero line to their values: ${name}`, async ({page}) => {
    await openChart(page, profits, 'ledger.profit');

    await expectBars(page, profits);
  });
}

test('a line far below zero matches its axis', async ({page}) => {
  await openChart(page, [-500_000, 3000, -1000], 'ledger.cumulative');

  await expectPoints(page, [-500_000, -497_000, -498_000]);
});

test.describe('ten years of days', () => {
  const LIST_IDLE_TIMEOUT_MS = 1500;
  const openHistory = (page, dayCount, metricKey) =>
    openChart(page, Array(dayCount).fill(-100), metricKey, '2016-01-01');

  async function countChartNodes(page, dayCount, metricKey) {
    await openHistory(page, dayCount, metricKey);
    await page.waitForTimeout(LIST_IDLE_TIMEOUT_MS);
    return page.getByTestId('chart').locator('*').count();
  }

  for (const metricKey of ['ledger.profit', 'ledger.cumulative']) {
    test(`mount as many nodes as 100 days: ${metricKey}`, async ({page}) => {
      const shortHistoryCount = await countChartNodes(page, 100, metricKey);
      const longHistoryCount = await countChartNodes(page, 3650, metricKey);

      expect(longHistoryCount).toBeLessThanOrEqual(shortHistoryCount * 1.1);
    });
  }

  for (const isFitAll of [false, true]) {
    test(`draw no SVG wider than 1,000 in landscape, with Fit all ${isFitAll}`, async ({page}) => {
      await openHistory(page, 3650, 'ledger.cumulative');
      await rotatePage(page);
      await page.getByRole('checkbox', {name: 'Fit all'}).setChecked(isFitAll);

      const widths = await page
        .locator('svg')
        .evaluateAll(svgs => svgs.map(svg => svg.getBoundingClientRect().width));

      expect(Math.max(...widths)).toBeGreaterThan(300);
      expect(Math.max(...widths)).toBeLessThanOrEqual(1000);
    });
  }

  test('keep their scroll position across a rotation', async ({page}) => {
    await openHistory(page, 3650, 'ledger.profit');
    const tiles = page.getByTestId('chart-tiles');
    const columnWidth = (await tiles.getByRole('button').first().boundingBox()).width;
    await scrollList(tiles, 2000 * columnWidth, 'scrollLeft');
    await expect(page.getByTestId('first-visible-year')).toHaveText('2020');

    await rotatePage(page);

    await expect(tiles.getByRole('button', {name: 'Jul 7, 2020'})).toBeInViewport();
  });
});

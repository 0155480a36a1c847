import {expect, test} from './support/fixtures';
import {createDriver, openPreview} from './support/preview';

test.use({viewport: {width: 320, height: 568}});

test('selecting a chip that is cut off scrolls it into view', async ({page}) => {
  await openPreview(page, {scenario: 'sample'});
  await page.getByRole('tab', {name: 'Charts'}).click();
  const chip = page.getByRole('radio', {name: 'Cumulative'});

  // Unlike click(), dispatchEvent() does not scroll to the element itself.
  await chip.dispatchEvent('click');

  await expect(chip).toBeInViewport({ratio: 0.99});
});

test('totals that are too wide for columns get one line each', async ({page}) => {
  await openPreview(page, {scenario: 'large'});
  await page.getByRole('tab', {name: 'Totals'}).click();
  const metrics = page.getByLabel(/^Grand total/).getByLabel(/^(Bought|Payout|Return rate) /);

  const countLines = elements => new Set(elements.map(element => element.offsetTop)).size;

  await expect.poll(() => metrics.evaluateAll(countLines)).toBe(3);
});

test('a sheet indicates further content until it is scrolled to its end', async ({page}) => {
  await openPreview(page, {scenario: 'sample'});
  const driver = createDriver(page, 'en');
  await driver.openTab('totals.title');
  await page.getByRole('button', {name: 'Filter'}).click();
  await expect(page.getByTestId('overflow-indicator')).toBeVisible();

  await page.getByRole('checkbox').last().scrollIntoViewIfNeeded();

  await expect(page.getByTestId('overflow-indicator')).toBeHidden();
});

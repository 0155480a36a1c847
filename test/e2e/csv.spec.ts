import {expect, test} from './support/fixtures';
import {createDriver, openPreview} from './support/preview';

for (const [name, expectedTotals] of [
  ['jra-12-columns.csv', /¥5,300.*¥28,080.*1 day/],
  ['spreadsheet-japanese.csv', /¥5,800.*¥4,730.*2 days/],
]) {
  test(`${name} imports through the screens`, async ({page}) => {
    await openPreview(page, {scenario: 'empty'});
    const driver = createDriver(page, 'en');

    await driver.pressButton('settings.title');
    await driver.importFiles(`test/fixtures/csv/${name}`);
    await driver.pressSheetButton('backup.import');
    await driver.pressButton('common.done');
    await driver.pressButton('common.back');
    await driver.openTab('totals.title');

    await expect(page.getByLabel(/^Grand total/)).toHaveText(expectedTotals);
  });
}

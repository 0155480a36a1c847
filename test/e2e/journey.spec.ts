import {LOCALES} from './support/devices';
import {expect, test} from './support/fixtures';
import {createDriver, getEntryRows, importFiles, openPreview} from './support/preview';

const VENUE_NAMES = {en: 'Nakayama', ja: '中山'};

/** One statement per weekend of a year, each with a losing 1,000 yen bet at 京都. */
const STATEMENTS = Array.from({length: 48}, (_file, index) => {
  const date = `2025/${Math.floor(index / 4) + 1}/${(index % 4) * 7 + 1}`;
  const text = `日付,場名,レース,式別,馬／組番,購入金額,払戻／返還金額\n${date},京都,11,単勝,07,1000,0`;
  return {name: `${index}.csv`, mimeType: 'text/csv', buffer: Buffer.from(text)};
});

for (const [language, locale] of Object.entries(LOCALES)) {
  test.describe(language, () => {
    test.use({locale});

    test('a new user logs a race day, imports a year and finds the worst venue', async ({page}) => {
      await openPreview(page, {scenario: 'empty'});
      const driver = createDriver(page, language);
      const pressNamed = name => page.getByRole('button', {name}).click();

      await test.step('log two races', async () => {
        await driver.pressButton('entries.add');
        await page.getByRole('radio', {name: VENUE_NAMES[language]}).click();
        await pressNamed('+1,000');
        await driver.pressButton('editor.saveAndNext');
        await pressNamed('+500');
        await driver.pressButton('common.save');
      });

      await test.step('fix a missing payout', async () => {
        await pressNamed('−¥500');
        await driver.fillField('ledger.payout', '2400');
        await driver.pressButton('common.save');
      });

      await test.step('import a year of statements', async () => {
        await driver.pressButton('settings.title');
        await driver.importFiles(STATEMENTS);
        await driver.pressSheetButton('backup.import');
        await driver.pressButton('common.done');
        await driver.pressButton('common.back');
      });

      await driver.openTab('rankings.title');
      await driver.selectOption('rankings.dimensions.venue');
      await driver.selectOption('rankings.orders.worst');
      await expect(page.getByTestId('ranking-list').getByRole('button')).toHaveText([
        /京都.*−¥48,000/,
        /\+¥900/,
      ]);
    });

    test('a user with ten years of records fixes one and moves to a new phone', async ({page}) => {
      await openPreview(page, {scenario: 'large'});
      const driver = createDriver(page, language);
      const grandTotal = page.getByLabel(new RegExp(`^${driver.t('totals.grandTotal')}`));

      await test.step('find an entry and fix its amounts', async () => {
        await driver.openTab('entries.title');
        await driver.pressButton('entries.search');
        await driver.fillField('entries.search', VENUE_NAMES[language]);
        await expect(getEntryRows(page).filter({hasNotText: VENUE_NAMES[language]})).toHaveCount(0);
        await getEntryRows(page).first().click();
        await driver.fillField('ledger.payout', '123450');
        await driver.pressButton('common.save');
      });

      await driver.openTab('totals.title');
      const expectedTotal = await grandTotal.textContent();

      await test.step('export, then import into an empty app', async () => {
        await driver.pressButton('settings.title');
        const backupFile = await driver.exportBackup();
        await openPreview(page, {scenario: 'empty'});
        await importFiles(page, backupFile, driver.t('entries.importRecords'));
        await driver.pressButton('common.done');
      });

      await driver.openTab('totals.title');
      await expect(grandTotal).toHaveText(expectedTotal);
    });
  });
}

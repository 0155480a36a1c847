import {LONG_PRESS} from './states/steps';
import {expect, test} from './support/fixtures';
import {
  createDriver,
  exportBackup,
  importFiles,
  measureFirstVisibleRow,
  openPreview,
  scrollList,
  waitForAnimations,
} from './support/preview';

test.describe('a scrolled entry list', () => {
  const ROW_POSITION = {x: 120, y: 300};

  async function openScrolledList(page) {
    await openPreview(page, {scenario: 'large', count: '100000'});
    await page.getByRole('tab', {name: 'Entries'}).click();
    const list = page.getByTestId('entry-list');
    await scrollList(list, 9000);
    return list;
  }

  test('check 3: keeps its position after an edit', async ({page}) => {
    const list = await openScrolledList(page);
    const driver = createDriver(page, 'en');
    const expectedRow = await measureFirstVisibleRow(list);

    await list.click({position: ROW_POSITION});
    await driver.fillField('ledger.bought', '3001');
    await driver.fillField('ledger.payout', '0');
    await driver.pressButton('common.save');

    await expect(list.getByRole('button', {name: /−¥3,001/})).toBeInViewport();
    await expect(list).toHaveJSProperty('scrollTop', 9000);
    await expect.poll(() => measureFirstVisibleRow(list)).toEqual(expectedRow);
  });

  test('keeps its position after a deletion', async ({page}) => {
    const list = await openScrolledList(page);
    const textBeforeDeletion = await list.textContent();
    const expectedRow = await measureFirstVisibleRow(list);

    await list.click({position: ROW_POSITION, ...LONG_PRESS});
    await page.getByRole('button', {name: 'Delete'}).click();

    await expect(list).not.toHaveText(textBeforeDeletion);
    await expect(list).toHaveJSProperty('scrollTop', 9000);
    await expect.poll(() => measureFirstVisibleRow(list)).toEqual(expectedRow);
  });
});

test('check 9: an export restores every entry and venue on a fresh install', async ({page}) => {
  await openPreview(page, {scenario: 'sample'});
  await page.getByRole('button', {name: 'Settings'}).click();
  const originalFile = await exportBackup(page);
  const {entries, venues} = JSON.parse(originalFile.buffer);

  await openPreview(page, {scenario: 'empty'});
  await page.getByRole('button', {name: 'Settings'}).click();
  await importFiles(page, originalFile);

  await expect(page.getByLabel('Entries added 280')).toBeVisible();
  await expect(page.getByLabel('Dates skipped 0')).toBeVisible();
  await createDriver(page, 'en').pressButton('common.done');
  expect(JSON.parse((await exportBackup(page)).buffer)).toMatchObject({entries, venues});
});

test('the sample ledger gives its independently computed totals', async ({page}) => {
  await openPreview(page, {scenario: 'empty'});
  const driver = createDriver(page, 'en');

  await driver.pressButton('settings.title');
  await driver.importFiles('test/fixtures/ledger-sample.json');
  await driver.pressButton('common.done');
  await driver.pressButton('common.back');
  await driver.openTab('totals.title');

  await expect(page.getByLabel(/^Grand total/)).toHaveText(
    /¥658,400.*¥607,370.*92\.2%103 days34 wins67 losses2 draws/,
  );
});

test('an added entry survives a reload', async ({page}) => {
  await openPreview(page);
  const driver = createDriver(page, 'en');
  const addedRow = page.getByRole('button', {name: /^Longchamp.*−¥4,321/});
  await driver.pressButton('entries.add');
  await driver.fillField('ledger.venue', 'Longchamp');
  await driver.fillField('ledger.bought', '4321');
  await driver.pressButton('common.save');
  await addedRow.waitFor();

  await page.reload();

  await expect(addedRow).toBeVisible();
});

test('expanding the total bar scrolls the entries of the day into view', async ({page}) => {
  await page.setViewportSize({width: 320, height: 568});
  await openPreview(page, {scenario: 'sample'});

  await page.getByRole('button', {name: /^Month totals/}).click();

  await expect(page.getByRole('heading', {name: /Sunday, Dec 27/})).toBeInViewport({ratio: 0.9});
});

test('a swipe across the grid changes the month', async ({page}) => {
  await openPreview(page, {scenario: 'sample'});
  await waitForAnimations(page);

  await page.mouse.move(80, 330);
  await page.mouse.down();
  await page.mouse.move(300, 335, {steps: 10});
  await page.mouse.up();

  await expect(page.getByRole('button', {name: 'November 2026'})).toBeVisible();
});

test('a pause during a swipe is not a long press', async ({page}) => {
  await openPreview(page, {scenario: 'sample'});
  await waitForAnimations(page);

  await page.mouse.move(80, 330);
  await page.mouse.down();
  await page.mouse.move(110, 330);
  await page.waitForTimeout(LONG_PRESS.delay);
  await page.mouse.move(300, 335, {steps: 5});
  await page.mouse.up();

  await expect(page.getByText('November 2026')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('the memo bar leaves the cursor after the inserted key', async ({page}) => {
  await openPreview(page, {scenario: 'empty'});
  await page.getByRole('button', {name: 'Add entry'}).click();
  const memo = page.getByRole('textbox', {name: 'Memo'});
  await memo.fill('73');
  await memo.press('ArrowLeft');

  await page.getByRole('button', {name: 'Insert →'}).click();
  await page.keyboard.type('1');

  await expect(memo).toHaveValue('7→13');
});

import {LOCALES} from './support/devices';
import {expect, test} from './support/fixtures';
import {
  createDriver,
  measureFirstVisibleRow,
  openPreview,
  rotatePage,
  scrollList,
} from './support/preview';

async function expectRotationToKeepRow(list, offset) {
  await scrollList(list, offset);
  await expect.poll(() => measureFirstVisibleRow(list)).toBeDefined();
  const expectedRow = await measureFirstVisibleRow(list);

  await rotatePage(list.page());

  await expect.poll(() => measureFirstVisibleRow(list)).toEqual(expectedRow);
}

for (const [tabName, testId, offset] of [
  ['Entries', 'entry-list', 4010],
  ['Totals', 'totals-list', 4010],
  ['Rankings', 'ranking-list', 610],
]) {
  test(`rotation keeps the first visible row of ${tabName}`, async ({page}) => {
    await openPreview(page, {scenario: 'large'});
    await page.getByRole('tab', {name: tabName}).click();

    await expectRotationToKeepRow(page.getByTestId(testId), offset);
  });
}

for (const [language, locale] of Object.entries(LOCALES)) {
  test.describe(`${language}, after a scroll past unmeasured rows`, () => {
    test.use({locale});

    for (const [tabKey, testId, offset, fontScale] of [
      ['entries.title', 'entry-list', 20_010, '1'],
      ['entries.title', 'entry-list', 20_010, '1.3'],
      ['totals.title', 'totals-list', 5010, '1.3'],
    ]) {
      test(`rotation moves no row of ${testId} at font scale ${fontScale}`, async ({page}) => {
        await openPreview(page, {scenario: 'large', fontScale});
        await createDriver(page, language).openTab(tabKey);

        await expectRotationToKeepRow(page.getByTestId(testId), offset);
      });
    }
  });
}

for (const [orientation, viewport] of [
  ['portrait', {width: 390, height: 844}],
  ['landscape', {width: 844, height: 390}],
]) {
  test(`rotation from ${orientation} keeps the first visible row of Calendar`, async ({page}) => {
    await page.setViewportSize(viewport);
    await openPreview(page, {scenario: 'large', count: '100000'});

    await expectRotationToKeepRow(page.getByTestId('day-entry-list'), 610);
  });
}

test('rotation from a partly scrolled grid shows the first entry of the day', async ({page}) => {
  await openPreview(page, {scenario: 'extreme'});
  await scrollList(page.getByTestId('day-entry-list'), 200);

  await rotatePage(page);

  await expect(page.getByRole('heading', {name: /Sunday, Dec 27/})).toBeInViewport({ratio: 0.9});
});

import {expect, test} from './support/fixtures';
import {openPreview, rotatePage, scrollList} from './support/preview';

for (const [tabName, testId] of [
  ['Entries', 'entry-list'],
  ['Totals', 'totals-list'],
  ['Rankings', 'ranking-list'],
]) {
  test(`rotation keeps the first visible row of ${tabName}`, async ({page}) => {
    await openPreview(page, {scenario: 'large'});
    await page.getByRole('tab', {name: tabName}).click();
    const list = page.getByTestId(testId);
    const getFirstVisibleRow = () =>
      list.evaluate(element => {
        const getTop = row => row.getBoundingClientRect().top;
        const rows = [...element.querySelectorAll('button')].filter(
          row => getTop(row) >= getTop(element),
        );
        return rows.sort((left, right) => getTop(left) - getTop(right))[0]?.ariaLabel;
      });
    await scrollList(list, tabName === 'Rankings' ? 610 : 4010);
    await expect.poll(getFirstVisibleRow).toBeDefined();
    const expectedRow = await getFirstVisibleRow();

    await rotatePage(page);

    expect(await getFirstVisibleRow()).toBe(expectedRow);
  });
}

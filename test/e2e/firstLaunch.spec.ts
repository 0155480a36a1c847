import {expect, test} from './support/fixtures';
import {createDriver, openPreview, waitForAnimations} from './support/preview';

// The Japanese message has two lines, so it needs more height than the English one.
test.use({locale: 'ja-JP'});

for (const [weekCount, time] of [
  [5, '2026-12-27T12:00:00+09:00'],
  [6, '2027-01-09T12:00:00+09:00'],
]) {
  for (const [height, fontScale] of [
    [780, '1'],
    [844, '1'],
    [844, '1.3'],
  ]) {
    const condition = `${weekCount} weeks, height ${height}, font scale ${fontScale}`;

    test(`the add button does not cover the import link: ${condition}`, async ({page}) => {
      await page.setViewportSize({width: 390, height});
      await openPreview(page, {scenario: 'empty', insets: '47,0,34,0', fontScale}, time);
      await waitForAnimations(page);
      const {t} = createDriver(page, 'ja');

      const link = await page.getByRole('button', {name: t('entries.importRecords')}).boundingBox();
      const addButton = await page.getByRole('button', {name: t('entries.add')}).boundingBox();

      expect(link.y + link.height).toBeLessThanOrEqual(addButton.y);
    });
  }
}

import {APP_STATES, openState} from './states/appStates';
import {DEVICES, LOCALES} from './support/devices';
import {expect, test} from './support/fixtures';
import {findControlFaults, findLayoutFaults} from './support/pageAudit';
import {openPreview} from './support/preview';

const RESIZE_TIMEOUT_MS = 300;

async function emulateDevice(page, {viewport, insets, fontScale = '1'}) {
  await page.evaluate(
    query => {
      history.replaceState(null, '', `?fontScale=${query.fontScale}`);
      postMessage({insets: query.insets});
    },
    {insets, fontScale},
  );
  await page.setViewportSize(viewport);
  await page.waitForTimeout(RESIZE_TIMEOUT_MS);
}

async function findFaults(page) {
  return [...(await page.evaluate(findLayoutFaults)), ...(await page.evaluate(findControlFaults))];
}

for (const [language, locale] of Object.entries(LOCALES)) {
  test.describe(language, () => {
    test.use({locale});

    for (const state of APP_STATES) {
      test(`${state.name} has sound text and controls`, async ({page}) => {
        await openState(page, state, language, {fontScale: '1'});

        for (const device of DEVICES.filter(({isConstrained}) => isConstrained)) {
          await emulateDevice(page, device);
          await expect.poll(() => findFaults(page), {message: device.name}).toEqual([]);
        }
      });
    }
  });
}

test('the audit detects a truncated amount', async ({page}) => {
  await openPreview(page, {scenario: 'sample'});

  await page.addStyleTag({
    content:
      '[data-testid=amount] {max-width: 20px; overflow: hidden; white-space: nowrap !important}',
  });

  expect(await page.evaluate(findLayoutFaults)).toContainEqual(
    expect.stringMatching(/^Horizontal overflow: .*¥/),
  );
});

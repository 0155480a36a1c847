import {APP_STATES, openState} from './states/appStates';
import {DEVICES, LOCALES} from './support/devices';
import {test} from './support/fixtures';

const OUTPUT_DIRECTORY = 'build/screenshots';

const variants = DEVICES.flatMap(device =>
  Object.keys(LOCALES).flatMap(language =>
    ['light', 'dark'].map(colorScheme => ({device, language, colorScheme})),
  ),
);

for (const {device, language, colorScheme} of variants) {
  const variantName = `${device.name}-${language}-${colorScheme}`;

  test.describe(variantName, () => {
    test.use({
      viewport: device.viewport,
      locale: LOCALES[language],
      colorScheme,
      deviceScaleFactor: 2,
    });

    for (const state of APP_STATES) {
      test(state.name, async ({page}) => {
        await openState(page, state, language, {
          insets: device.insets,
          fontScale: device.fontScale ?? '1',
        });
        await page.screenshot({path: `${OUTPUT_DIRECTORY}/${variantName}/${state.name}.png`});
      });
    }
  });
}

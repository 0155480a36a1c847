import {APP_STATES, openState} from './states/appStates';
import {DEVICES, LOCALES} from './support/devices';
import {test} from './support/fixtures';

const OUTPUT_DIRECTORY = 'build/screenshots';
const THEME_CHANGE_TIMEOUT_MS = 300;

for (const {name, viewport, insets, fontScale = '1'} of DEVICES) {
  for (const [language, locale] of Object.entries(LOCALES)) {
    test.describe(`${name}-${language}`, () => {
      test.use({viewport, locale, colorScheme: 'light', deviceScaleFactor: 2});

      for (const state of APP_STATES) {
        test(state.name, async ({page}) => {
          const getPath = theme =>
            `${OUTPUT_DIRECTORY}/${name}-${language}-${theme}/${state.name}.png`;

          await openState(page, state, language, {insets, fontScale});
          await page.screenshot({path: getPath('light')});

          await page.emulateMedia({colorScheme: 'dark'});
          await page.waitForTimeout(THEME_CHANGE_TIMEOUT_MS);
          await page.screenshot({path: getPath('dark')});
        });
      }
    });
  }
}

import {test as baseTest, expect} from '@playwright/test';

const IGNORED_CONSOLE_ERRORS = [
  // The render-error scenario throws this on purpose.
  /Simulated render failure/,
  // Library code causes these on react-native-web only.
  /Accessing element\.ref was removed/,
  /Unknown event handler property/,
];

/** Playwright's `test`, which also fails on an uncaught exception or a console error. */
export const test = baseTest.extend({
  context: async ({context}, runTest) => {
    const errors: string[] = [];
    context.on('weberror', webError => {
      const error = webError.error();
      errors.push(error.stack || error.message);
    });
    context.on('console', message => {
      const isIgnored = IGNORED_CONSOLE_ERRORS.some(pattern => pattern.test(message.text()));
      if (message.type() === 'error' && !isIgnored) {
        errors.push(message.text());
      }
    });

    await runTest(context);

    expect(errors, 'page errors and console errors').toEqual([]);
  },
});

export {expect};

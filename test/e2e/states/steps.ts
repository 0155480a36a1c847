import {buildBackup, buildDailyEntries} from '../../support/builders';
import {getEntryRows} from '../support/preview';

// Each function returns a step: a function of the driver.

export const openTab = key => driver => driver.openTab(key);
export const pressButton = key => driver => driver.pressButton(key);
export const pressRow = key => driver => driver.pressRow(key);
export const selectOption = key => driver => driver.selectOption(key);
export const toggleOption = key => driver => driver.toggleOption(key);
export const fillField = (key, text) => driver => driver.fillField(key, text);
export const importFixture = name => driver => driver.importFiles(`test/fixtures/${name}`);

export const importText = (name, text) => driver =>
  driver.importFiles({name, mimeType: 'text/plain', buffer: Buffer.from(text)});

export const LONG_PRESS = {delay: 700};

export const pressFirstEntry = (options?) => driver =>
  getEntryRows(driver.page).first().click(options);

export const pressButtonContaining =
  (key, options?) =>
  ({page, t}) =>
    page
      .getByRole('button', {name: t(key, {name: ''}).trim()})
      .first()
      .click(options);

export const pickDate = date => async driver => {
  await driver.page.locator('input[type=date]').fill(date);
  await driver.pressButton('common.ok');
};

export const waitForSheet = () => driver => driver.page.getByRole('dialog').waitFor();
export const waitForDialog = () => driver => driver.page.getByRole('alertdialog').waitFor();

/** Imports one entry per profit, on consecutive days, and returns to the calendar. */
export const importDailyProfits = (profits, startDate?) => async driver => {
  const backup = buildBackup({entries: buildDailyEntries(profits, startDate)});
  await driver.pressButton('settings.title');
  await importText('ledger.json', JSON.stringify(backup))(driver);
  await driver.pressButton('common.done');
  await driver.pressButton('common.back');
};

export const scrollToText = key => driver =>
  driver.page.getByText(driver.t(key)).scrollIntoViewIfNeeded();

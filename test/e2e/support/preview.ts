import {expect, type Locator, type Page} from '@playwright/test';
import {readFileSync} from 'node:fs';
import {createTranslator} from '@i18n/createTranslator';

const ANIMATION_TIMEOUT_MS = 800;
const CURRENT_TIME = '2026-12-27T16:41:00+09:00';

/** Opens the preview with the clock set to `time`, and waits for the app's first frame. */
export async function openPreview(
  page: Page,
  query: Record<string, string> = {},
  time = CURRENT_TIME,
) {
  await page.clock.setSystemTime(time);
  await page.goto(`/?${new URLSearchParams(query)}`);
  await page.locator('[role=heading], [role=progressbar]').first().waitFor();
}

export async function importFiles(page: Page, files, buttonName = 'Import') {
  const fileChooserEvent = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: buttonName, exact: true}).click();
  const fileChooser = await fileChooserEvent;
  await fileChooser.setFiles(files);
}

export async function exportBackup(page: Page, buttonName = 'Export') {
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', {name: buttonName, exact: true}).click();
  const download = await downloadEvent;
  return {
    name: download.suggestedFilename(),
    mimeType: 'application/json',
    buffer: readFileSync(await download.path()),
  };
}

export function getEntryRows(page: Page) {
  return page.getByTestId('entry-list').getByRole('button');
}

/** Runs in the page. */
function isInMovingSheet(element) {
  for (let node = element.closest('[role=dialog]'); node; node = node.parentElement) {
    if (!new DOMMatrix(getComputedStyle(node).transform).isIdentity) {
      return true;
    }
  }
  return false;
}

/** Playwright takes a sheet that stalls during its animation as stable, and can miss the control. */
async function pressControl(control: Locator) {
  await control.waitFor();
  await expect.poll(() => control.evaluate(isInMovingSheet), {intervals: [50]}).toBe(false);
  await control.click();
}

/** Operates the app by translation key, so one sequence of steps serves both languages. */
export function createDriver(page: Page, language) {
  const {t} = createTranslator(language);
  const getControl = (role, key) => page.getByRole(role, {name: t(key), exact: true});
  return {
    page,
    language,
    t,
    openTab: key => getControl('tab', key).click(),
    pressButton: key => pressControl(getControl('button', key).first()),
    pressSheetButton: key =>
      pressControl(page.getByRole('dialog').locator(getControl('button', key))),
    /** Presses the first button whose name starts with the text of `key`. */
    pressRow: key =>
      page
        .getByRole('button', {name: new RegExp(`^${t(key)}`)})
        .first()
        .click(),
    selectOption: key => pressControl(getControl('radio', key)),
    toggleOption: key => pressControl(getControl('checkbox', key)),
    fillField: (key, text) => getControl('textbox', key).fill(text),
    exportBackup: () => exportBackup(page, t('backup.export')),
    importFiles: files => importFiles(page, files, t('backup.import')),
  };
}

/** Scrolls repeatedly, because a long list receives more rows each time that it reaches its end. */
export async function scrollList(list, offset, property = 'scrollTop') {
  const applyOffset = (element, [name, value]) => Object.assign(element, {[name]: value})[name];
  await expect.poll(() => list.evaluate(applyOffset, [property, offset])).toBe(offset);
  await waitForAnimations(list.page());
}

export function waitForAnimations(page: Page) {
  return page.waitForTimeout(ANIMATION_TIMEOUT_MS);
}

export async function rotatePage(page: Page) {
  const {width, height} = page.viewportSize();
  await page.setViewportSize({width: height, height: width});
  await waitForAnimations(page);
}

/** Returns the name of the first visible row and its distance from the top of `list`. */
export function measureFirstVisibleRow(list) {
  return list.evaluate(element => {
    const listTop = element.getBoundingClientRect().top;
    return [...element.querySelectorAll('button')]
      .map(row => ({name: row.ariaLabel, top: row.getBoundingClientRect().top - listTop}))
      .filter(row => row.top >= 0)
      .sort((left, right) => left.top - right.top)[0];
  });
}

import {act} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {buildEntry} from '../support/builders';
import {createFakeClock} from '../support/fakeClock';
import {
  addEntry,
  finishAnimations,
  openTab,
  pressButton,
  pressElement,
} from '../support/interactions';
import {getButton, getDayCell, listRowTitles} from '../support/queries';
import {renderApp} from '../support/renderApp';

const entries = [buildEntry({date: '2026-12-31'}), buildEntry({date: '2027-01-20'})];
const AFTER_MIDNIGHT = '2027-01-01T00:00:05';

const renderBeforeMidnight = (options?) =>
  renderApp({entries, clock: createFakeClock('2026-12-31T23:59:55'), ...options});

async function passMidnight(clock) {
  clock.setCurrentTime(AFTER_MIDNIGHT);
  await act(() => jest.advanceTimersByTimeAsync(10_000));
}

test('the open calendar moves to the new day', async () => {
  const {clock} = await renderBeforeMidnight();

  await passMidnight(clock);

  expect(getButton('Friday, Jan 1, Today')).toBeSelected();
});

test('a return to the foreground moves to the new day', async () => {
  const {clock} = await renderBeforeMidnight();
  const [, handleChange] = AppState.addEventListener.mock.lastCall;

  clock.setCurrentTime(AFTER_MIDNIGHT);
  act(() => handleChange('active'));
  await finishAnimations();

  expect(getButton('Friday, Jan 1, Today')).toBeSelected();
});

test('a day that the user selected stays selected', async () => {
  const {clock} = await renderBeforeMidnight();
  await pressElement(getDayCell('Dec 9'));

  await passMidnight(clock);

  expect(getDayCell('Dec 9')).toBeSelected();
});

test('a new entry gets the new local date', async () => {
  const {clock, listStoredEntries} = await renderBeforeMidnight();
  await passMidnight(clock);

  await addEntry({Bought: '100'});

  expect((await listStoredEntries())[2].date).toBe('2027-01-01');
});

test('an export is named after the new local date', async () => {
  const {clock, fileGateway} = await renderBeforeMidnight();
  await passMidnight(clock);

  await pressButton('Settings');
  await pressButton('Export');

  expect(fileGateway.savedFiles[0].name).toBe('ledger-20270101.json');
});

test('the period This month moves on', async () => {
  const {clock} = await renderBeforeMidnight({filter: {period: {kind: 'thisMonth'}}});
  await openTab('Totals');

  await passMidnight(clock);

  expect(listRowTitles()).toEqual(['January 2027, −¥1,000']);
});

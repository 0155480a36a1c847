import {screen} from '@testing-library/react-native';
import {buildDailyEntries} from '../support/builders';
import {pressButton} from '../support/interactions';
import {renderApp} from '../support/renderApp';

const queryReminder = () => screen.queryByText(/without a backup/);

const renderOverdueLedger = () =>
  renderApp({
    entries: buildDailyEntries(Array(20).fill(0)),
    settings: {unexportedSince: '2026-11-01T00:00:00.000Z'},
  });

test('one tap exports and removes the reminder', async () => {
  const {fileGateway} = await renderOverdueLedger();

  await pressButton('Export');

  expect(fileGateway.savedFiles).toHaveLength(1);
  expect(queryReminder()).not.toBeOnTheScreen();
});

test('a cancelled export leaves the reminder', async () => {
  const {fileGateway} = await renderOverdueLedger();
  fileGateway.showSaveDialog.mockResolvedValueOnce('cancelled');

  await pressButton('Export');

  expect(queryReminder()).toBeOnTheScreen();
});

test.each([
  ['2027-01-25T23:59:00', false],
  ['2027-01-26T00:01:00', true],
])('after a dismissal on December 27, showing at %s is %p', async (time, isShown) => {
  const {clock, restartApp} = await renderOverdueLedger();
  await pressButton('Hide for 30 days');

  clock.setCurrentTime(time);
  await restartApp();

  expect(queryReminder() !== null).toBe(isShown);
});

import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {buildEntry} from '../support/builders';
import {addEntry, pressButton} from '../support/interactions';
import {getButton, queryButton} from '../support/queries';
import {renderApp} from '../support/renderApp';

beforeEach(() => renderApp({entries: [buildEntry()]}));

test('a field error is announced', async () => {
  await addEntry({});

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Enter an amount');
});

test('a dialog is announced', async () => {
  await pressButton(/^Tokyo/);

  await pressButton('Delete');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Delete this entry?');
});

test('a sheet hides the screen behind it from screen readers', async () => {
  await pressButton('Menu');

  expect(queryButton('Settings')).not.toBeOnTheScreen();
});

test('the menu opens a day in Entries without a double tap', async () => {
  await pressButton('Menu');

  await pressButton('Open in Entries');

  expect(getButton('Remove Sun, Dec 27, 2026')).toBeOnTheScreen();
});

test('Settings has a heading for each section', async () => {
  await pressButton('Settings');

  expect(screen.getAllByRole('heading').map(heading => heading.props.children)).toEqual([
    'Settings',
    'Backup',
    'Ledger',
    'Display',
    'About',
  ]);
});

import {screen} from '@testing-library/react-native';
import {buildEntry} from '../support/builders';
import {
  fillField,
  openCharts,
  openTab,
  pressButton,
  pressElement,
  rotateDevice,
  toggleOption,
} from '../support/interactions';
import {getDayCell, getField} from '../support/queries';
import {renderApp} from '../support/renderApp';

beforeEach(() => renderApp({entries: [buildEntry()]}));

test('keeps the selected date', async () => {
  await pressElement(getDayCell('Dec 9'));

  await rotateDevice();

  expect(getDayCell('Dec 9')).toBeSelected();
});

test('keeps an input mounted with its text', async () => {
  await pressButton('Add entry');
  await fillField('Memo', '◎7');
  const memoInput = getField('Memo');

  await rotateDevice();

  expect(memoInput).toBeOnTheScreen();
  expect(memoInput).toHaveDisplayValue('◎7');
});

test('keeps an open sheet with its choices', async () => {
  await openTab('Totals');
  await pressButton('Filter');
  await toggleOption('Boat');

  await rotateDevice();

  expect(screen.getByRole('checkbox', {name: 'Boat'})).toBeChecked();
});

test('gives the full-screen chart a way back to the previous tab', async () => {
  await openTab('Totals');
  await openCharts();
  await rotateDevice();

  await pressButton('Back');

  expect(screen.getByRole('heading', {name: 'Totals'})).toBeOnTheScreen();
});

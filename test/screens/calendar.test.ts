import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {buildEntry, KYOTO, TODA} from '../support/builders';
import {
  finishAnimations,
  fireAccessibilityAction,
  longPressElement,
  pressButton,
  pressElement,
  selectOption,
} from '../support/interactions';
import {getButton, getDayCell, getMonthTotals, listRowTitles} from '../support/queries';
import {renderApp} from '../support/renderApp';

const entries = [
  buildEntry({date: '2026-11-03', bought: 700}),
  buildEntry({date: '2026-12-05', venue: TODA, payout: 124_456}),
  buildEntry({venue: KYOTO}),
  buildEntry(),
];

describe('a day', () => {
  test('lists its entries when tapped', async () => {
    await renderApp({entries});

    await pressElement(getDayCell('Dec 5'));

    expect(listRowTitles()).toEqual(['Toda, Boat, +¥123,456']);
  });

  test('abbreviates a large profit and keeps the full figure in its name', async () => {
    await renderApp({entries});

    expect(within(getButton('Saturday, Dec 5, +¥123,456')).getByText('+123k')).toBeOnTheScreen();
  });

  test('opens Entries narrowed to its date when double-tapped', async () => {
    await renderApp({entries});

    fireEvent.press(getDayCell('Dec 5'));
    fireEvent.press(getDayCell('Dec 5'));
    await finishAnimations();

    expect(getButton('Remove Sat, Dec 5, 2026')).toBeOnTheScreen();
    expect(listRowTitles()).toEqual(['Toda, Boat, +¥123,456']);
  });

  test('offers the double tap as an accessibility action', async () => {
    await renderApp({entries});

    await fireAccessibilityAction(getDayCell('Dec 5'), 'openEntries');

    expect(getButton('Remove Sat, Dec 5, 2026')).toBeOnTheScreen();
  });

  test('shows its entries in a sheet when long-pressed', async () => {
    await renderApp({entries});

    await longPressElement(getDayCell('Dec 5'));

    expect(within(screen.getByLabelText('Saturday, Dec 5')).getByText('Toda')).toBeOnTheScreen();
  });

  test('opens the editor from its sheet', async () => {
    await renderApp({entries});
    await fireAccessibilityAction(getDayCell('Dec 5'), 'showEntries');

    await pressButton(/^Toda/);

    expect(screen.getByText('Edit entry')).toBeOnTheScreen();
  });

  test('is the default date of a new entry once selected', async () => {
    await renderApp({entries});
    await pressElement(getDayCell('Dec 9'));

    await pressButton('Add entry');

    expect(getButton('Date, Wed, Dec 9')).toBeOnTheScreen();
  });
});

describe('the month', () => {
  test('changes with the arrow buttons', async () => {
    await renderApp({entries});

    await pressButton('Previous month');

    expect(getMonthTotals().getByText('−¥700')).toBeOnTheScreen();
  });

  test('advances on a swipe to the left', async () => {
    await renderApp({entries});

    act(() =>
      fireGestureHandler(getByGestureTestId('month-swipe'), [
        {state: State.BEGAN, translationX: 0},
        {state: State.ACTIVE, translationX: -40},
        {state: State.END, translationX: -120},
      ]),
    );
    await finishAnimations();

    expect(getButton('January 2027')).toBeOnTheScreen();
  });

  test('can be picked in another year', async () => {
    await renderApp({entries});

    await pressButton('December 2026');
    await pressButton('Previous year');
    await selectOption('March 2025');

    expect(getButton('March 2025')).toBeOnTheScreen();
  });

  test('returns to today from the picker', async () => {
    await renderApp({entries});
    await pressButton('Previous month');

    await pressButton('November 2026');
    await pressButton('Today');

    expect(getDayCell('Dec 27')).toBeSelected();
  });
});

test('the total bar shows the day counts only once expanded', async () => {
  await renderApp({entries});
  expect(screen.queryByLabelText('Wins 1')).not.toBeOnTheScreen();

  await pressButton(/^Month totals/);

  expect(screen.getByLabelText('Wins 1')).toBeOnTheScreen();
});

describe('deleting the selected day', () => {
  async function requestDayDeletion() {
    const app = await renderApp({entries});
    await pressButton('Menu');
    await pressButton('Delete all entries of the selected day');
    return app;
  }

  test('states how many entries it deletes', async () => {
    await requestDayDeletion();

    expect(screen.getByText('Delete 2 entries?')).toBeOnTheScreen();
  });

  test('removes only that day', async () => {
    const {listStoredEntries} = await requestDayDeletion();

    await pressButton('Delete');

    expect(await listStoredEntries()).toEqual(entries.slice(0, 2));
  });

  test('changes nothing when cancelled', async () => {
    const {listStoredEntries} = await requestDayDeletion();

    await pressButton('Cancel');

    expect(await listStoredEntries()).toEqual(entries);
  });
});

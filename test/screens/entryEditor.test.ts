import {act, fireEvent, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {buildEntry, KYOTO, TOKYO} from '../support/builders';
import {
  addEntry,
  fillEntryForm,
  fillField,
  finishAnimations,
  pickDate,
  pressButton,
  selectOption,
} from '../support/interactions';
import {getButton, getField, queryButton} from '../support/queries';
import {renderApp} from '../support/renderApp';

const VALID_FORM = {Venue: 'Tokyo', Bought: '1000'};

async function openNewEntry(options?) {
  const app = await renderApp(options);
  await pressButton('Add entry');
  return app;
}

describe('amounts', () => {
  test('show the profit as they are entered', async () => {
    await openNewEntry();

    await fillEntryForm({Bought: '800', Payout: '230'});

    expect(screen.getByText('−¥570')).toBeOnTheScreen();
  });

  test('gain separators when the field loses focus', async () => {
    const {user} = await openNewEntry();

    await user.type(getField('Bought'), '1234567');

    expect(getField('Bought')).toHaveDisplayValue('1,234,567');
  });

  test('take further digits after a quick amount', async () => {
    const {user} = await openNewEntry();
    await pressButton('+1,000');

    await user.type(getField('Bought'), '00');

    expect(getField('Bought')).toHaveDisplayValue('100,000');
  });

  test.each([
    ['12.5', 'Use whole yen, without decimals'],
    ['-300', 'An amount cannot be negative'],
    ['100000000', 'The maximum is 99,999,999'],
    ['1,5', 'Use digits only, such as 3,000'],
  ])('keep the text %s and show a message', async (text, expectedMessage) => {
    await openNewEntry();

    await fillField('Bought', text);

    expect(getField('Bought')).toHaveDisplayValue(text);
    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });
});

describe('the venue', () => {
  test('is required', async () => {
    await renderApp();

    await addEntry({Bought: '100'});

    expect(screen.getByText('Choose or enter a venue')).toBeOnTheScreen();
  });

  test('is cleared when the race type changes', async () => {
    await openNewEntry({entries: [buildEntry()]});
    await selectOption('Kyoto');

    await selectOption('Auto');

    expect(getField('Venue')).toHaveDisplayValue('');
  });

  test('is left out of the picker when hidden', async () => {
    await openNewEntry({venues: [TOKYO, {...KYOTO, hidden: true}]});

    expect(screen.queryByRole('radio', {name: 'Kyoto'})).not.toBeOnTheScreen();
  });

  test('is reused when the name of a hidden one is typed', async () => {
    const {listStoredEntries} = await renderApp({venues: [{...KYOTO, hidden: true}]});

    await addEntry({Venue: ' ＫＹＯＴＯ ', Bought: '100'});

    expect(await listStoredEntries()).toMatchObject([{venueId: KYOTO.id}]);
  });
});

describe('the memo', () => {
  test('receives a key of the memo bar at the cursor', async () => {
    await openNewEntry();
    await fillField('Memo', '73');
    fireEvent(getField('Memo'), 'focus');
    fireEvent(getField('Memo'), 'selectionChange', {nativeEvent: {selection: {start: 1, end: 1}}});

    await pressButton('Insert →');
    await pressButton('Insert ◎');

    expect(getField('Memo')).toHaveDisplayValue('7→◎3');
  });

  test('leaves Save reachable while focused', async () => {
    await openNewEntry();

    fireEvent(getField('Memo'), 'focus');

    expect(getButton('Save')).toBeOnTheScreen();
  });

  test('accepts 200 emoji', async () => {
    const {listStoredEntries} = await renderApp();

    await addEntry({...VALID_FORM, Memo: '🐎'.repeat(200)});

    expect(await listStoredEntries()).toHaveLength(1);
  });

  test('is rejected at 201 characters', async () => {
    await renderApp();

    await addEntry({...VALID_FORM, Memo: 'あ'.repeat(201)});

    expect(screen.getByText('Use 200 characters or fewer')).toBeOnTheScreen();
  });
});

describe('a future date', () => {
  test('shows a warning', async () => {
    await openNewEntry();

    await pickDate('2026-12-28');

    expect(screen.getByText('This date is in the future')).toBeOnTheScreen();
  });

  test('is stored only after confirmation', async () => {
    const {listStoredEntries} = await renderApp();
    await addEntry({...VALID_FORM, date: '2026-12-28'});
    expect(await listStoredEntries()).toEqual([]);

    await pressButton('Save');

    expect(await listStoredEntries()).toMatchObject([{date: '2026-12-28'}]);
  });
});

describe('closing', () => {
  test('needs no confirmation without changes', async () => {
    await openNewEntry();

    await pressButton('Close');

    expect(getButton('Add entry')).toBeOnTheScreen();
  });

  test('keeps the input when the user keeps editing', async () => {
    await openNewEntry();
    await fillField('Bought', '500');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(getField('Bought')).toHaveDisplayValue('500');
  });

  test('returns to the calendar when the user discards', async () => {
    await openNewEntry();
    await fillField('Bought', '500');

    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.getByText('No entries yet – tap + to add')).toBeOnTheScreen();
  });

  test('asks first on the hardware Back button', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openNewEntry();
    await fillField('Bought', '500');
    const [, handleBackPress] = addListener.mock.lastCall;

    act(() => {
      handleBackPress();
    });
    await finishAnimations();

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

test('a double tap on Save makes one entry', async () => {
  const {listStoredEntries} = await openNewEntry();
  await fillEntryForm(VALID_FORM);
  const saveButton = getButton('Save');

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await finishAnimations();

  expect(await listStoredEntries()).toHaveLength(1);
});

test('a new entry has no Delete button', async () => {
  await openNewEntry();

  expect(queryButton('Delete')).not.toBeOnTheScreen();
});

test('an existing entry can be deleted from the editor', async () => {
  await renderApp({entries: [buildEntry()]});
  await pressButton(/^Tokyo/);

  await pressButton('Delete');
  await pressButton('Delete');

  expect(screen.getByText('No entries yet – tap + to add')).toBeOnTheScreen();
});

import {fireEvent, screen, within} from '@testing-library/react-native';
import {buildEntry, TODA, TOKYO} from '../support/builders';
import {fillField, openTab, pressButton, selectOption} from '../support/interactions';
import {getButton, getField, listRowTitles} from '../support/queries';
import {renderApp} from '../support/renderApp';

const entries = [buildEntry(), buildEntry({venue: TODA, createdAt: '2026-02-01T00:00:00.000Z'})];

async function chooseRaceDetails(...optionNames) {
  await pressButton(/^Race and bet type/);
  for (const name of optionNames) {
    await selectOption(name);
  }
  await pressButton('Done');
}

test('a second losing 1,000 yen bet at the same venue takes three taps', async () => {
  const {listStoredEntries} = await renderApp({entries});

  await pressButton('Add entry');
  await pressButton('+1,000');
  await pressButton('Save');

  expect((await listStoredEntries()).slice(2)).toMatchObject([
    {date: '2026-12-27', raceType: 'boat', venueId: TODA.id, bought: 1000, payout: 0},
  ]);
});

describe('a new entry', () => {
  beforeEach(async () => {
    await renderApp({entries});
    await pressButton('Add entry');
  });

  test('adds quick amounts to the focused field', async () => {
    fireEvent(getField('Payout'), 'focus');

    await pressButton('+10,000');
    await pressButton('+500');

    expect(getField('Payout')).toHaveDisplayValue('10,500');
  });

  test('drops a bet type that the new race type does not offer', async () => {
    await chooseRaceDetails('3R', 'Win');

    await selectOption('Keirin');

    expect(getButton('Race and bet type, 3R')).toBeOnTheScreen();
  });

  describe('after Save and next', () => {
    async function saveRaceAndContinue(race = '5R') {
      await chooseRaceDetails(race, 'Trifecta');
      await fillField('Memo', '1-2-3');
      await pressButton('+500');
      await pressButton('Save and next');
    }

    test('confirms the save', async () => {
      await saveRaceAndContinue();

      expect(screen.getByText('Saved: Toda −¥500')).toBeOnTheScreen();
    });

    test('keeps the venue and clears the amounts and memo', async () => {
      await saveRaceAndContinue();

      expect(['Venue', 'Bought', 'Memo'].map(label => getField(label).props.value)).toEqual([
        'Toda',
        '',
        '',
      ]);
    });

    test.each([
      ['5R', '6R · Trifecta'],
      ['12R', 'Trifecta'],
    ])('advances %s to %s', async (race, expectedDetails) => {
      await saveRaceAndContinue(race);

      expect(getButton(`Race and bet type, ${expectedDetails}`)).toBeOnTheScreen();
    });

    test('closes without a question and shows the details in the row', async () => {
      await saveRaceAndContinue();

      await pressButton('Close');

      expect(listRowTitles()).toContain('Toda, Boat, 5R · Trifecta, −¥500');
    });
  });
});

describe('a suggested venue', () => {
  async function chooseSuggestion() {
    const app = await renderApp();
    await pressButton('Add entry');
    await pressButton('All venues');
    await selectOption('Saga');
    return app;
  }

  test('is not stored before Save', async () => {
    const {repository} = await chooseSuggestion();

    expect((await repository.list()).venues).toEqual([]);
  });

  test('makes a first entry with no typing', async () => {
    const {repository} = await chooseSuggestion();

    await pressButton('+100');
    await pressButton('Save');

    expect((await repository.list()).venues).toMatchObject([{raceType: 'horse', name: 'Saga'}]);
  });

  test('follows the used venues, even when only it starts with the typed text', async () => {
    await renderApp({entries: [buildEntry()], venues: [TOKYO]});
    await pressButton('Add entry');

    await fillField('Venue', 'kyo');

    const chips = screen.getAllByRole('radio', {name: /kyo/i});
    expect(chips.map(chip => within(chip).getByText(/kyo/i).props.children)).toEqual([
      'Tokyo',
      'Kyoto',
      'Chukyo',
    ]);
  });

  test('is found by its kana', async () => {
    await renderApp();
    await pressButton('Add entry');

    await fillField('Venue', 'そのだ');

    expect(screen.getByRole('radio', {name: 'Sonoda'})).toBeOnTheScreen();
  });
});

test('Rankings compares the entries that have a bet type', async () => {
  await renderApp({
    entries: [
      buildEntry(),
      buildEntry({betType: 'win', payout: 1500}),
      buildEntry({betType: 'trio'}),
    ],
  });
  await openTab('Rankings');

  await selectOption('Bet type');

  expect(listRowTitles()).toEqual(['Rank 1, Win, +¥500', 'Rank 2, Trio, −¥1,000']);
});

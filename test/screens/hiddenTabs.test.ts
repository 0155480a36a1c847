import * as summaries from '@ledger/summaries';
import {buildEntry} from '../support/builders';
import {addEntry, openTab} from '../support/interactions';
import {listRowTitles} from '../support/queries';
import {renderApp} from '../support/renderApp';

beforeEach(async () => {
  await renderApp({entries: [buildEntry()]});
  for (const tabName of ['Entries', 'Totals', 'Charts', 'Rankings', 'Calendar']) {
    await openTab(tabName);
  }
});

test('hidden tabs summarise nothing when an entry is saved', async () => {
  const summarizeMonths = jest.spyOn(summaries, 'summarizeMonths');

  await addEntry({Bought: '500'});
  expect(summarizeMonths).not.toHaveBeenCalled();

  await openTab('Totals');
  expect(summarizeMonths).toHaveBeenCalledTimes(1);
});

test('a hidden tab shows the change when it is opened', async () => {
  await addEntry({Bought: '500'});

  await openTab('Totals');

  expect(listRowTitles()).toEqual(['December 2026, −¥1,500']);
});

import fc from 'fast-check';
import {getFilterPredicate} from '@ledger/filter';
import {calculateGrandTotal, summarizeMonths} from '@ledger/summaries';
import {compareText} from '@ledger/text';
import {listVisibleFields} from '../../support/csv';
import {createFakeStorage} from '../../support/fakeStorage';
import {openStore} from '../../support/stores';
import {calculateModelTotal, commandArbitrary, createModel, runCommand} from './referenceModel';

const sortByMemo = entries =>
  [...entries].sort((left, right) => compareText(left.memo, right.memo));

function expectModelState(store, model) {
  const contents = store.getContents();
  const {ledger, today} = store.state.getState();
  const months = summarizeMonths(ledger.entriesByMonth, getFilterPredicate(ledger.filter, today));

  expect(sortByMemo(listVisibleFields(contents))).toEqual(sortByMemo(model.entries));
  expect(contents).toMatchObject({
    venues: model.venues,
    settings: model.settings,
    filter: model.filter,
  });
  expect(calculateGrandTotal(months)).toMatchObject(calculateModelTotal(model));
}

test.each([
  ['the restarted store', true],
  ['the running store and its caches', false],
])(
  'random actions match the model before and after each restart, continuing on %s',
  async (_name, usesRestartedStore) => {
    const property = fc.asyncProperty(
      fc.array(commandArbitrary, {minLength: 40, maxLength: 40}),
      async commands => {
        const storage = createFakeStorage();
        const model = createModel();
        let store = await openStore(storage);

        for (const command of commands) {
          await runCommand(store, model, command);
          const restartedStore = await openStore(storage);

          expectModelState(store, model);
          expect(restartedStore.getContents()).toEqual(store.getContents());
          store = usesRestartedStore ? restartedStore : store;
        }
      },
    );

    await fc.assert(property, {seed: 1, numRuns: 40});
  },
);

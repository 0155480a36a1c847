import {
  addEntries,
  createEntry,
  findEntry,
  removeEntriesOnDate,
  removeEntry,
} from '@ledger/entries';
import {planImport, type ImportPlan, type ImportSource} from '@ledger/importPlan';
import type {DateKey, Entry, EntryDraft, EntryReference, Ledger} from '@ledger/types';
import {findOrAddVenue} from '@ledger/venues';
import type {ActionContext} from './ActionContext';

export function createEntryActions(context: ActionContext) {
  const {repository, createId, getTimestamp, runAction, commitChange} = context;

  async function saveEntry(ledger: Ledger, draft: EntryDraft, original?: Entry): Promise<Entry> {
    const {venue, venues} = findOrAddVenue(
      ledger.venues,
      draft.raceType,
      draft.venueName,
      createId,
    );
    const timestamp = getTimestamp();
    const entry = createEntry(draft, {
      id: original?.id ?? createId(),
      venueId: venue.id,
      createdAt: original?.createdAt ?? timestamp,
      updatedAt: timestamp,
    });
    const otherEntries = original
      ? removeEntry(ledger.entriesByMonth, original)
      : ledger.entriesByMonth;
    const entriesByMonth = addEntries(otherEntries, [entry]);
    await commitChange({...ledger, venues, entriesByMonth}, documents =>
      repository.upsert([entry], documents),
    );
    return entry;
  }

  return {
    addEntry: (draft: EntryDraft): Promise<Entry> => runAction(ledger => saveEntry(ledger, draft)),

    updateEntry: (reference: EntryReference, draft: EntryDraft): Promise<Entry> =>
      runAction(ledger => {
        const original = findEntry(ledger.entriesByMonth, reference);
        if (!original) {
          throw new Error(`Unknown entry: id ${reference.id}, date ${reference.date}`);
        }
        return saveEntry(ledger, draft, original);
      }),

    deleteEntry: (reference: EntryReference): Promise<void> =>
      runAction(async ledger => {
        if (!findEntry(ledger.entriesByMonth, reference)) {
          return;
        }
        const entriesByMonth = removeEntry(ledger.entriesByMonth, reference);
        await commitChange({...ledger, entriesByMonth}, documents =>
          repository.deleteById(reference.id, documents),
        );
      }),

    deleteEntriesOnDate: (date: DateKey): Promise<void> =>
      runAction(ledger => {
        const entriesByMonth = removeEntriesOnDate(ledger.entriesByMonth, date);
        return commitChange({...ledger, entriesByMonth}, documents =>
          repository.deleteByDate(date, documents),
        );
      }),

    importEntries: (source: ImportSource): Promise<ImportPlan> =>
      runAction(async ledger => {
        const plan = await planImport(ledger, source, createId);
        if (plan.addedEntries.length > 0 || plan.addedVenues.length > 0) {
          const venues = [...ledger.venues, ...plan.addedVenues];
          const entriesByMonth = addEntries(ledger.entriesByMonth, plan.addedEntries);
          await commitChange({...ledger, venues, entriesByMonth}, documents =>
            repository.upsert(plan.addedEntries, documents),
          );
        }
        return plan;
      }),
  };
}

import fc from 'fast-check';
import {EMPTY_FILTER} from '@ledger/defaults';

// The model is plain arrays that identify a venue by race type and name, and an entry by its memo.
// Each command applies one store action to the store and the same change to the model.

const dateArbitrary = fc.constantFrom('2025-12-31', '2026-01-01', '2026-01-02', '2026-02-01');
const nameArbitrary = fc.constantFrom('A', 'B', 'C');
const raceTypeArbitrary = fc.constantFrom('horse', 'boat');
const draftArbitrary = fc.record({
  date: dateArbitrary,
  raceType: raceTypeArbitrary,
  venueName: nameArbitrary,
  bought: fc.integer({min: 1, max: 5}),
  payout: fc.nat(5),
  memo: fc.noShrink(fc.noBias(fc.uuid())),
});

const pickItem = (items, index) => items[index % items.length];
const isAtVenue = (entry, venue) =>
  entry.raceType === venue.raceType && entry.venueName === venue.name;
const findVenue = (venues, raceType, name) =>
  venues.find(venue => venue.raceType === raceType && venue.name === name);

function addModelVenue(model, {raceType, venueName}) {
  if (!findVenue(model.venues, raceType, venueName)) {
    model.venues.push({raceType, name: venueName, hidden: false});
  }
}

const COMMANDS = {
  async addEntry({actions}, model, {draft}) {
    await actions.addEntry(draft);
    addModelVenue(model, draft);
    model.entries.push(draft);
  },

  async updateEntry({actions}, model, {draft, entry}) {
    if (entry) {
      await actions.updateEntry(entry, draft);
      addModelVenue(model, draft);
      model.entries = model.entries.map(other => (other.memo === entry.memo ? draft : other));
    }
  },

  async deleteEntry({actions}, model, {entry}) {
    if (entry) {
      await actions.deleteEntry(entry);
      model.entries = model.entries.filter(other => other.memo !== entry.memo);
    }
  },

  async deleteEntriesOnDate({actions}, model, {draft}) {
    await actions.deleteEntriesOnDate(draft.date);
    model.entries = model.entries.filter(entry => entry.date !== draft.date);
  },

  /** The file reuses local ids, which the import must replace. */
  async importEntries({actions}, model, {draft, entry, venue}) {
    const {venueName, ...fields} = draft;
    const venueId = venue?.id ?? 'imported-venue';
    const createdAt = '2026-01-01T00:00:00Z';
    await actions.importEntries({
      venues: [{id: venueId, raceType: draft.raceType, name: venueName, hidden: false}],
      entries: [
        {...fields, id: entry?.id ?? 'imported-entry', venueId, createdAt, updatedAt: createdAt},
      ],
    });
    addModelVenue(model, draft);
    if (model.entries.every(other => other.date !== draft.date)) {
      model.entries.push(draft);
    }
  },

  async renameOrMergeVenue({actions, getContents}, model, {draft: {venueName}, venue}) {
    if (!venue || venue.name === venueName) {
      return;
    }
    const modelVenue = findVenue(model.venues, venue.raceType, venue.name);
    const target = findVenue(getContents().venues, venue.raceType, venueName);
    if (target) {
      await actions.mergeVenues(venue.id, target.id);
      model.venues = model.venues.filter(other => other !== modelVenue);
    } else {
      await actions.renameVenue(venue.id, venueName);
      modelVenue.name = venueName;
    }
    model.entries = model.entries.map(entry =>
      isAtVenue(entry, venue) ? {...entry, venueName} : entry,
    );
  },

  async setVenueHidden({actions}, model, {venue}) {
    if (venue) {
      await actions.setVenueHidden(venue.id, !venue.hidden);
      findVenue(model.venues, venue.raceType, venue.name).hidden = !venue.hidden;
    }
  },

  async setFilter({actions}, model, {draft}) {
    model.filter = {...EMPTY_FILTER, raceTypes: [draft.raceType]};
    await actions.setFilter(model.filter);
  },

  async updateSettings({actions}, model, {draft}) {
    model.settings.monthlyLimit = draft.payout;
    await actions.updateSettings({monthlyLimit: draft.payout});
  },

  async recordExport({actions, state}, model, {draft}) {
    model.settings.lastExportAt = `${draft.date}T00:00:00.000Z`;
    await actions.recordExport(state.getState().ledger, model.settings.lastExportAt);
  },
};

export const commandArbitrary = fc.record({
  name: fc.constantFrom('addEntry', 'addEntry', ...Object.keys(COMMANDS)),
  draft: draftArbitrary,
  index: fc.nat(),
});

export function createModel() {
  return {entries: [], venues: [], settings: {}, filter: EMPTY_FILTER};
}

export function runCommand(store, model, {name, draft, index}) {
  const {entries, venues} = store.getContents();
  return COMMANDS[name](store, model, {
    draft,
    entry: pickItem(entries, index),
    venue: pickItem(venues, index),
  });
}

export function calculateModelTotal({entries, filter: {raceTypes}}) {
  const profitByDate = {};
  for (const {date, raceType, bought, payout} of entries) {
    if (raceTypes.length === 0 || raceTypes.includes(raceType)) {
      profitByDate[date] = (profitByDate[date] ?? 0) + payout - bought;
    }
  }
  const profits = Object.values(profitByDate);
  return {
    profit: profits.reduce((sum, profit) => sum + profit, 0),
    days: profits.length,
    wins: profits.filter(profit => profit > 0).length,
    losses: profits.filter(profit => profit < 0).length,
  };
}

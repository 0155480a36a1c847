import type {FilterState, LedgerDocuments, Settings} from './types';

export const EMPTY_FILTER: FilterState = {period: {kind: 'all'}, raceTypes: [], venueIds: []};

export const DEFAULT_SETTINGS: Settings = {
  currencyLabel: '¥',
  lastExportAt: null,
  language: 'system',
  appearance: 'system',
  weekStart: 'sunday',
  monthlyLimit: null,
  unexportedSince: null,
  reminderDismissedAt: null,
};

export const DEFAULT_DOCUMENTS: LedgerDocuments = {
  venues: [],
  settings: DEFAULT_SETTINGS,
  filter: EMPTY_FILTER,
};

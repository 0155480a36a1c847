import {MAX_ENTRY_COUNT} from '@ledger/limits';
import type {DateKey, LanguageCode} from '@ledger/types';
import {createKeyValueStorage} from '@native/keyValueStorage';
import type {KeyValueStorage} from '@services/KeyValueStorage';
import type {LedgerRepository, StoredLedger} from '@services/LedgerRepository';
import type {Services} from '@services/Services';
import {createLedgerRepository} from '@storage/ledgerRepository';
import {createExtremeLedger} from './sampleData/extremeLedger';
import {generateLedger} from './sampleData/generateLedger';
import {createMemoryRepository} from './standIns/memoryRepository';
import {createMemoryStorage} from './standIns/memoryStorage';

const SAMPLE_OPTIONS = {entryCount: 280, dayCount: 456, seed: 3632};
const LARGE_OPTIONS = {entryCount: 10_000, dayCount: 3652, seed: 1};

/** Returns the real repository on `storage`, after writing the initial ledger if it has no keys. */
async function createSeededRepository(
  storage: KeyValueStorage,
  createInitialLedger: () => StoredLedger,
): Promise<LedgerRepository> {
  const repository = createLedgerRepository(storage);
  const keys = await storage.getAllKeys();
  if (keys.length === 0) {
    const {entries, ...documents} = createInitialLedger();
    await repository.list();
    await repository.replaceAll(entries, documents);
  }
  return repository;
}

function parseEntryCount(count: string | null): number {
  const entryCount = Number(count ?? LARGE_OPTIONS.entryCount);
  if (!Number.isInteger(entryCount) || entryCount < 0 || entryCount > MAX_ENTRY_COUNT) {
    throw new Error(`Invalid count: expected 0 to ${MAX_ENTRY_COUNT}, received ${count}`);
  }
  return entryCount;
}

function rejectOperation(): Promise<never> {
  return Promise.reject(new Error('Simulated device failure'));
}

function suspendOperation(): Promise<never> {
  return new Promise(() => {});
}

/** Selects by the `scenario` query parameter. Only the default, with no parameter, persists. */
export async function createScenarioRepository(
  query: URLSearchParams,
  endDate: DateKey,
  language: LanguageCode,
): Promise<LedgerRepository> {
  const scenario = query.get('scenario');
  const createSampleLedger = () => generateLedger({...SAMPLE_OPTIONS, endDate, language});

  switch (scenario) {
    case null:
      return createSeededRepository(createKeyValueStorage(), createSampleLedger);
    case 'sample':
    case 'file-error':
    case 'file-pending':
    case 'render-error':
      return createMemoryRepository(createSampleLedger());
    case 'reminder': {
      const ledger = createSampleLedger();
      const unexportedSince = ledger.entries[0]?.createdAt ?? null;
      return createMemoryRepository({...ledger, settings: {...ledger.settings, unexportedSince}});
    }
    case 'empty':
      return createMemoryRepository();
    case 'large': {
      const entryCount = parseEntryCount(query.get('count'));
      return createSeededRepository(createMemoryStorage(), () =>
        generateLedger({...LARGE_OPTIONS, entryCount, endDate, language}),
      );
    }
    case 'extreme':
      return createMemoryRepository(createExtremeLedger(endDate, language));
    case 'loading':
      return {...createMemoryRepository(), list: suspendOperation};
    case 'read-error':
      return {...createMemoryRepository(createSampleLedger()), list: rejectOperation};
    case 'write-error':
      return {
        ...createMemoryRepository(createSampleLedger()),
        upsert: rejectOperation,
        deleteById: rejectOperation,
        deleteByDate: rejectOperation,
        replaceAll: rejectOperation,
      };
    default:
      throw new Error(`Unknown scenario: ${scenario}. docs/development.md lists the scenarios.`);
  }
}

function throwRenderError(): never {
  throw new Error('Simulated render failure');
}

/** Returns the services, other than the repository, that the scenario makes fail or stall. */
export function createScenarioOverrides(query: URLSearchParams): Partial<Services> {
  switch (query.get('scenario')) {
    case 'file-error':
      return {fileGateway: {pickFiles: rejectOperation, prepareFile: rejectOperation}};
    case 'file-pending':
      return {fileGateway: {pickFiles: suspendOperation, prepareFile: suspendOperation}};
    case 'render-error':
      return {DatePicker: throwRenderError};
    default:
      return {};
  }
}

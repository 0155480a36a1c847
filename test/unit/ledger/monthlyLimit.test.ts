import {DEFAULT_SETTINGS} from '@ledger/defaults';
import {calculateLimitExcess, calculateLimitUsage} from '@ledger/monthlyLimit';
import {buildEntry, TODAY} from '../../support/builders';
import {buildLedger} from '../../support/stores';

const decemberEntry = buildEntry({bought: 7000});
const novemberEntry = buildEntry({date: '2026-11-30', bought: 12_000});
const ledger = buildLedger({
  entries: [decemberEntry, novemberEntry],
  settings: {...DEFAULT_SETTINGS, monthlyLimit: 10_000},
});

test.each([
  ['2026-12', 3000],
  ['2026-11', -2000],
  ['2026-10', 10_000],
])('%s has %i left', (month, remaining) => {
  expect(calculateLimitUsage(ledger, month)).toMatchObject({remaining});
});

test('there is no usage without a limit', () => {
  expect(calculateLimitUsage(buildLedger(), '2026-12')).toBeNull();
});

test.each([
  ['a new entry that reaches the limit', 0, {date: TODAY, bought: 3000}, undefined],
  ['a new entry that passes the limit', 100, {date: TODAY, bought: 3100}, undefined],
  ['an edit that replaces its own amount', 0, {date: TODAY, bought: 10_000}, decemberEntry],
  ['an entry moved in from another month', 9000, {date: TODAY, bought: 12_000}, novemberEntry],
  ['an edit that adds nothing to a passed month', 0, novemberEntry, novemberEntry],
])('%s has an excess of %i', (_name, expectedExcess, draft, original) => {
  expect(calculateLimitExcess(ledger, draft, original)).toBe(expectedExcess);
});

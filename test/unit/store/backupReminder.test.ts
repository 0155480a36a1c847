import {isBackupReminderDue} from '@ledger/backup/backupReminder';
import {buildDailyEntries, buildDraft} from '../../support/builders';
import {createFakeClock} from '../../support/fakeClock';
import {createSeededStorage, openStore} from '../../support/stores';

const EXPORT_TIME = new Date('2026-01-01T23:45:00').toISOString();

/** The last of the `entryCount` entries is an unexported change made late on January 1. */
async function openChangedLedger(entryCount = 20) {
  const clock = createFakeClock('2026-01-01T23:30:00');
  const storage = await createSeededStorage({
    entries: buildDailyEntries(Array(entryCount - 1).fill(0)),
  });
  const {state, actions} = await openStore(storage, {clock});
  await actions.addEntry(buildDraft());
  const getLedger = () => state.getState().ledger;
  return {clock, actions, getLedger, isDueOn: date => isBackupReminderDue(getLedger(), date)};
}

test.each([
  [20, '2026-01-30', false],
  [20, '2026-01-31', true],
  [19, '2026-06-01', false],
])('with %i entries, being due on %s is %p', async (entryCount, date, expected) => {
  expect((await openChangedLedger(entryCount)).isDueOn(date)).toBe(expected);
});

test('a later change does not postpone the reminder', async () => {
  const {clock, actions, isDueOn} = await openChangedLedger();

  clock.setCurrentTime('2026-01-25T12:00:00');
  await actions.addEntry(buildDraft());

  expect(isDueOn('2026-01-31')).toBe(true);
});

test('a ledger in which only settings changed since its export is never due', async () => {
  const {actions, getLedger, isDueOn} = await openChangedLedger();

  await actions.recordExport(getLedger(), EXPORT_TIME);
  await actions.updateSettings({appearance: 'dark'});

  expect(isDueOn('2027-01-01')).toBe(false);
});

test('a change made while the save dialog was open stays unexported', async () => {
  const {actions, getLedger, isDueOn} = await openChangedLedger();
  const exportedLedger = getLedger();

  await actions.addEntry(buildDraft());
  await actions.recordExport(exportedLedger, EXPORT_TIME);

  expect(isDueOn('2026-01-31')).toBe(true);
});

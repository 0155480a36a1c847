import {spawnSync} from 'node:child_process';
import {fileURLToPath} from 'node:url';

// A test cannot change the time zone of its process, so each zone is a separate Jest run.
const TIME_ZONES = ['Asia/Tokyo', 'America/Los_Angeles'];
const DATE_DEPENDENT_TESTS =
  '(dates|ledger.insights|backupReminder|spreadsheetForms|midnight|DatePicker)\\.test';
const jestPath = fileURLToPath(import.meta.resolve('jest/bin/jest'));

for (const timeZone of TIME_ZONES) {
  console.log(`\nDate-dependent tests in ${timeZone}`);
  const {status} = spawnSync(process.execPath, [jestPath, DATE_DEPENDENT_TESTS], {
    env: {...process.env, TZ: timeZone},
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exit(1);
  }
}

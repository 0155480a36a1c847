import type {TFunction} from 'i18next';
import {BackupError, type BackupProblem} from '@ledger/backup/BackupError';
import {EntryLimitError} from '@ledger/entries';
import {MAX_ENTRY_COUNT} from '@ledger/limits';
import {truncateText} from '@ledger/text';

const MAX_VALUE_LENGTH = 40;

export interface ErrorDescription {
  title: string;
  message: string;
}

export function describeEntryLimit(t: TFunction): ErrorDescription {
  return {
    title: t('failure.entryLimitTitle'),
    message: t('failure.entryLimitMessage', {maxCount: MAX_ENTRY_COUNT}),
  };
}

function describeBackupProblem(
  {code, record, field = '', value = ''}: BackupProblem,
  t: TFunction,
) {
  return t(`importing.problems.${code}`, {
    record: record ? t(`importing.records.${record.kind}`, {position: record.position}) : '',
    field,
    value: truncateText(value, MAX_VALUE_LENGTH),
  });
}

export function describeImportError(error: unknown, t: TFunction): ErrorDescription {
  if (error instanceof BackupError) {
    return {title: t('importing.invalidTitle'), message: describeBackupProblem(error.problem, t)};
  }
  if (error instanceof EntryLimitError) {
    return describeEntryLimit(t);
  }
  return {title: t('importing.unreadableTitle'), message: t('importing.unreadableMessage')};
}

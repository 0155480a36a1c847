import type {TFunction} from 'i18next';
import {BackupError, type BackupProblem} from '@ledger/backup/BackupError';
import {CsvError, type CsvProblem} from '@ledger/csv/CsvError';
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

function describeCsvLocation({fileName, line, column}: CsvProblem, t: TFunction): string {
  if (line === undefined) {
    return fileName;
  }
  return column
    ? t('csv.cellLocation', {fileName, line, column})
    : t('csv.rowLocation', {fileName, line});
}

function describeCsvProblem(problem: CsvProblem, t: TFunction): ErrorDescription {
  const {code, value = '', otherFileName = ''} = problem;
  const cause = t(`csv.problems.${code}`, {
    value: truncateText(value, MAX_VALUE_LENGTH),
    otherFileName,
  });
  const isOtherFormat = code === 'notTable' || code === 'workbook';
  return {
    title: t(isOtherFormat ? 'importing.invalidTitle' : 'csv.errorTitle'),
    message: `${describeCsvLocation(problem, t)}\n${cause}`,
  };
}

export function describeImportError(error: unknown, t: TFunction): ErrorDescription {
  if (error instanceof CsvError) {
    return describeCsvProblem(error.problem, t);
  }
  if (error instanceof BackupError) {
    return {title: t('importing.invalidTitle'), message: describeBackupProblem(error.problem, t)};
  }
  if (error instanceof EntryLimitError) {
    return describeEntryLimit(t);
  }
  return {title: t('importing.unreadableTitle'), message: t('importing.unreadableMessage')};
}

import {readPrefix, type ImportFile} from '../ImportFile';
import type {ImportSource} from '../importPlan';
import {BYTES_PER_MEBIBYTE, MAX_JSON_FILE_BYTES} from '../limits';
import {scaleProgress, type ProgressListener} from '../timeSlicing';
import {decodeBase64, decodeUtf8, type ByteString} from '../utf8';
import {BackupError} from './BackupError';
import {parseBackup} from './parseBackup';

const READ_BYTE_COUNT = BYTES_PER_MEBIBYTE;
const JSON_OBJECT_PREFIX = /^(?:\xEF\xBB\xBF)?\s*\{/;
const TRAILING_MULTIBYTE_SEQUENCE = /[\xC0-\xFF][\x80-\xBF]*$/;

function decodeText(bytes: ByteString): string {
  try {
    return decodeUtf8(bytes);
  } catch {
    throw new BackupError({code: 'notUtf8'});
  }
}

async function readText(file: ImportFile, onProgress: ProgressListener): Promise<string> {
  const textParts: string[] = [];
  // A read can end inside a character, so its last sequence is decoded with the next read.
  let pendingBytes = '';
  for (let offset = 0; offset < file.byteCount; offset += READ_BYTE_COUNT) {
    const bytes = pendingBytes + decodeBase64(await file.readBase64(offset, READ_BYTE_COUNT));
    pendingBytes = TRAILING_MULTIBYTE_SEQUENCE.exec(bytes.slice(-3))?.[0] ?? '';
    textParts.push(decodeText(bytes.slice(0, bytes.length - pendingBytes.length)));
    onProgress(offset / file.byteCount);
  }
  textParts.push(decodeText(pendingBytes));
  return textParts.join('');
}

/** Any other file is read as CSV. */
export async function isJsonFile(file: ImportFile): Promise<boolean> {
  return /\.json$/i.test(file.name) || JSON_OBJECT_PREFIX.test(await readPrefix(file));
}

/** Checks the size and first bytes of `file`, then reads and validates all of it. */
export async function readBackup(
  file: ImportFile,
  onProgress?: ProgressListener,
): Promise<ImportSource> {
  if (file.byteCount === 0) {
    throw new BackupError({code: 'empty'});
  }
  if (file.byteCount > MAX_JSON_FILE_BYTES) {
    throw new BackupError({code: 'tooLarge'});
  }
  if (!JSON_OBJECT_PREFIX.test(await readPrefix(file))) {
    throw new BackupError({code: 'notJson'});
  }
  const text = await readText(file, scaleProgress(onProgress, 0, 0.5));
  return parseBackup(text, scaleProgress(onProgress, 0.5, 1));
}

export const BYTES_PER_MEBIBYTE = 1024 * 1024;

export const MAX_AMOUNT = 99_999_999;
export const MAX_ENTRY_COUNT = 120_000;
export const MAX_JSON_FILE_BYTES = 128 * BYTES_PER_MEBIBYTE;
export const MAX_CSV_FILE_BYTES = 20 * BYTES_PER_MEBIBYTE;

// Text lengths are in code points.
export const MAX_MEMO_LENGTH = 200;
export const MAX_VENUE_NAME_LENGTH = 30;
export const MAX_CURRENCY_LABEL_LENGTH = 6;

export const MIN_YEAR = 1950;
export const MAX_YEAR = 2099;
export const MIN_DATE = `${MIN_YEAR}-01-01`;
export const MAX_DATE = `${MAX_YEAR}-12-31`;

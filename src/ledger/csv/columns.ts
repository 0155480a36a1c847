import {normalizeName} from '../text';

/** The recognised headers of each field, in the form that normalizeHeader returns. */
const HEADER_PATTERNS = {
  date: /^(?:日付|開催日|購入日|投票日|日時|年月日|日にち|(?:race)?date|datetime)$/,
  raceType: /^(?:競技|種別|種目|競技種別|ジャンル|racetype|sport)$/,
  venue:
    /^(?:場名?|場所|会場|開催(?:場|地|場所|場名)|(?:競馬|競艇|競輪|レース)場|venue|(?:race)?(?:track|course))$/,
  raceNumber: /^(?:レース(?:番号|no)?|r|race(?:number|no)?)$/,
  betType: /^(?:券種|式別|勝式|賭式|bettype)$/,
  bought: /^(?:(?:購入|投資)(?:額|金|金額)?|[賭掛]け?金|bought|stake|amountbought)$/,
  payout: /^(?:(?:払い?戻し?|回収)(?:額|金|金額)?|payout|winnings)$/,
  memo: /^(?:メモ|備考|コメント|買い目|memo|notes?|comments?)$/,
};

type CsvField = keyof typeof HEADER_PATTERNS;

/** In export order. */
export const CSV_FIELDS = Object.keys(HEADER_PATTERNS) as CsvField[];

export const REQUIRED_FIELDS = ['date', 'bought', 'payout'] as const;

export type ColumnIndexes = Readonly<Partial<Record<CsvField, number>>>;

/** Ignores letter case, width, separators and a unit in brackets, as in 購入金額（円）. */
export function normalizeHeader(header: string): string {
  return normalizeName(header).replace(/\(.*\)|\[.*\]|[-_.:]/g, '');
}

export function listFieldColumns(headers: readonly string[], field: CsvField): number[] {
  return headers.flatMap((header, index) =>
    HEADER_PATTERNS[field].test(normalizeHeader(header)) ? [index] : [],
  );
}

export function countRecognizedFields(cells: readonly string[]): number {
  const headers = cells.map(normalizeHeader);
  return CSV_FIELDS.filter(field => headers.some(header => HEADER_PATTERNS[field].test(header)))
    .length;
}

/** A required field that matches several columns stays unassigned, for the user to decide. */
export function recognizeColumns(headers: readonly string[]): ColumnIndexes {
  const columns: Partial<Record<CsvField, number>> = {};
  CSV_FIELDS.forEach(field => {
    const indexes = listFieldColumns(headers, field);
    const isAmbiguous = indexes.length > 1 && REQUIRED_FIELDS.some(required => required === field);
    columns[field] = isAmbiguous ? undefined : indexes[0];
  });
  return columns;
}

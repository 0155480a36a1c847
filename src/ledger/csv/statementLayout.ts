import type {RaceType} from '../types';
import {normalizeHeader} from './columns';

/** The column indexes of an operator's statement. No operator publishes its layout. */
export interface StatementLayout {
  readonly operatorName: string;
  readonly operatorRaceType: RaceType;
  readonly date: number;
  readonly bought: number;
  /** Holds refunds too when there is no `refund` column. */
  readonly payout: number;
  readonly refund?: number;
  readonly venue?: number;
  readonly raceNumber?: number;
  readonly betType?: number;
  readonly selection?: number;
  readonly outcome?: number;
}

/** Returns null when `headers` are not those of a JRA or TELEBOAT statement. */
export function recognizeStatement(headers: readonly string[]): StatementLayout | null {
  const normalizedHeaders = headers.map(normalizeHeader);
  function findColumn(...names: string[]): number | undefined {
    const index = normalizedHeaders.findIndex(header => names.includes(header));
    return index >= 0 ? index : undefined;
  }

  const isJra = findColumn('馬/組番', '的中/返還', '払戻/返還金額') !== undefined;
  const isTeleboat = findColumn('勝式') !== undefined && findColumn('払戻計') !== undefined;
  const date = findColumn('日付');
  const bought = findColumn('購入金額');
  const payout = findColumn('払戻/返還金額', '払戻金額', '払戻計');
  if (
    (!isJra && !isTeleboat) ||
    date === undefined ||
    bought === undefined ||
    payout === undefined
  ) {
    return null;
  }
  return {
    operatorName: isJra ? 'JRA' : 'TELEBOAT',
    operatorRaceType: isJra ? 'horse' : 'boat',
    date,
    bought,
    payout,
    refund: findColumn('返還金額'),
    venue: findColumn('場名', 'レース場'),
    raceNumber: findColumn('レース'),
    betType: findColumn('式別', '勝式'),
    selection: findColumn('馬/組番', '組番'),
    outcome: findColumn('的中/返還', '的中返還'),
  };
}

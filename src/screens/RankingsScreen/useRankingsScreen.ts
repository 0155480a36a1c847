import {useMemo, useState} from 'react';
import {useMonthSummaries} from '@hooks/useMonthSummaries';
import {buildRanking, type RankingDimension, type RankingOrder} from '@ledger/rankings';

export function useRankingsScreen() {
  const {ledger, months} = useMonthSummaries();
  const {venues} = ledger;
  const [dimension, setDimension] = useState<RankingDimension>('day');
  const [order, setOrder] = useState<RankingOrder>('top');
  const items = useMemo(
    () => buildRanking(months, venues, dimension, order),
    [months, venues, dimension, order],
  );

  return {venues, dimension, setDimension, order, setOrder, items, hasEntries: months.length > 0};
}

import {useMemo, useState} from 'react';
import {useMonthSummaries} from '@hooks/useMonthSummaries';
import {useRowLimit} from '@hooks/useRowLimit';
import {calculateGrandTotal} from '@ledger/summaries';
import {buildTotalsItems, type TotalsUnit} from './mappers';

export function useTotalsScreen() {
  const {ledger, months} = useMonthSummaries();
  const [unit, setUnit] = useState<TotalsUnit>('month');
  const listKey = JSON.stringify([unit, ledger.filter]);
  const grandTotal = useMemo(() => calculateGrandTotal(months), [months]);
  const maxRowCounts = {
    entry: grandTotal.entryCount,
    day: grandTotal.days,
    month: months.length,
    year: months.length,
  };
  const {rowLimit, raiseRowLimit} = useRowLimit(listKey, maxRowCounts[unit]);

  const items = useMemo(
    () => buildTotalsItems(months, ledger.venues, unit, rowLimit),
    [months, ledger.venues, unit, rowLimit],
  );

  return {unit, setUnit, listKey, items, raiseRowLimit, grandTotal};
}

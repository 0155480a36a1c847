import {useMemo, useState} from 'react';
import {useMonthSummaries} from '@hooks/useMonthSummaries';
import {useRowLimit} from '@hooks/useRowLimit';
import {calculateGrandTotal} from '@ledger/summaries';
import {buildTotalsItems, type TotalsUnit} from './mappers';

export function useTotalsScreen() {
  const {ledger, today, months} = useMonthSummaries();
  const [unit, setUnit] = useState<TotalsUnit>('month');
  const listKey = JSON.stringify([unit, ledger.filter]);
  const {rowLimit, raiseRowLimit} = useRowLimit(listKey);

  const items = useMemo(
    () => buildTotalsItems(months, ledger.venues, unit, rowLimit),
    [months, ledger.venues, unit, rowLimit],
  );
  const grandTotal = useMemo(() => calculateGrandTotal(months), [months]);

  return {today, unit, setUnit, listKey, items, raiseRowLimit, grandTotal};
}

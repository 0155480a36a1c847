import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatter} from '@context/FormatterContext';
import {useMonthSummaries} from '@hooks/useMonthSummaries';
import {calculateInsights} from '@ledger/insights/insights';
import {
  mapDrawdown,
  mapHitRate,
  mapRaceTypeRates,
  mapReturnRates,
  mapRun,
  mapWeekdays,
  mapYearsToDate,
} from './mappers';

/** Returns null when no entry matches the filter. */
export function useInsightsScreen() {
  const {t} = useTranslation();
  const wording = {...useFormatter(), t};
  const {ledger, today, months} = useMonthSummaries();
  const insights = useMemo(() => calculateInsights(ledger, months, today), [ledger, months, today]);
  if (!insights) {
    return null;
  }

  return {
    returnRates: mapReturnRates(insights, ledger, wording),
    tiles: [
      mapHitRate(insights, wording),
      mapDrawdown(insights, wording),
      mapRun(insights, 'wins', wording),
      mapRun(insights, 'losses', wording),
    ],
    raceTypeRates: mapRaceTypeRates(insights, wording),
    weekdays: mapWeekdays(insights, wording),
    years: mapYearsToDate(insights, ledger, wording),
  };
}

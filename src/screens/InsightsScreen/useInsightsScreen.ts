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
  const formatter = {...useFormatter(), t};
  const {ledger, today, months} = useMonthSummaries();
  const insights = useMemo(() => calculateInsights(ledger, months, today), [ledger, months, today]);
  if (!insights) {
    return null;
  }

  return {
    returnRates: mapReturnRates(insights, ledger, formatter),
    tiles: [
      mapHitRate(insights, formatter),
      mapDrawdown(insights, formatter),
      mapRun(insights, 'wins', formatter),
      mapRun(insights, 'losses', formatter),
    ],
    raceTypeRates: mapRaceTypeRates(insights, formatter),
    weekdays: mapWeekdays(insights, formatter),
    years: mapYearsToDate(insights, ledger, formatter),
  };
}

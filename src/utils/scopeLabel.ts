import type {TFunction} from 'i18next';
import {formatBetType} from '@ledger/betTypes';
import type {EntryScope} from '@ledger/entryScope';
import type {Venue} from '@ledger/types';
import {indexVenuesById} from '@ledger/venues';
import type {Formatter} from './formatter';

export function formatScopeLabel(
  scope: EntryScope,
  venues: readonly Venue[],
  t: TFunction,
  formatter: Formatter,
): string {
  switch (scope.kind) {
    case 'period':
      return formatter.formatPeriodLabel(scope.key);
    case 'dateRange':
      return formatter.formatDateRange(scope.range, true);
    case 'weekday':
      return formatter.formatWeekday(scope.weekday, 'long');
    case 'hits':
    case 'bestEntry':
      return t(`insights.${scope.kind}`);
    case 'raceType':
      return t(`ledger.raceTypes.${scope.raceType}`);
    case 'venue':
      // A scope can outlive its venue, which a merge removes.
      return indexVenuesById(venues).get(scope.venueId)?.name ?? t('ledger.venue');
    case 'betType':
      return formatBetType(scope.betType, scope.namingRaceTypes, formatter.language);
  }
}

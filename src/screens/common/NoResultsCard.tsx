import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {useTranslation} from 'react-i18next';
import {EmptyCard} from '@components/molecules/EmptyCard';
import {useEntryCommands} from '@hooks/useEntryCommands';
import {useFilterCommands} from '@hooks/useFilterCommands';
import {useFocusedLedger} from '@hooks/useFocusedLedger';

interface NoResultsCardProps {
  icon: IconDefinition;
  /** Replaces the title when the ledger has no entries at all. */
  emptyLedgerTitle?: string;
}

/** Says that no entry matches, and offers the next step. */
export function NoResultsCard({icon, emptyLedgerTitle}: NoResultsCardProps) {
  const {t} = useTranslation();
  const {ledger, today} = useFocusedLedger();
  const {addEntry} = useEntryCommands();
  const {openFilterSheet} = useFilterCommands();
  const message =
    ledger.entriesByMonth.size === 0
      ? {
          title: emptyLedgerTitle ?? t('entries.noMatches'),
          link: {label: t('entries.add'), onPress: () => addEntry(today)},
        }
      : {
          title: t('entries.noMatches'),
          link: {label: t('filter.change'), onPress: openFilterSheet},
        };

  return <EmptyCard icon={icon} {...message} />;
}

import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {Card} from '@components/atoms/Card';
import {StatusMessage} from '@components/molecules/StatusMessage';
import {GAP, GUTTER} from '@constants/metrics';
import {useEntryCommands} from '@hooks/useEntryCommands';
import {useFilterCommands} from '@hooks/useFilterCommands';
import {useFocusedLedger} from '@hooks/useFocusedLedger';

interface NoResultsCardProps {
  icon: IconDefinition;
  /** Replaces the title when the ledger has no entries at all. */
  emptyLedgerTitle?: string;
}

/** Fills the space of a list or chart that has nothing to show, and offers the next step. */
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

  return (
    <Card style={styles.card}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <StatusMessage icon={icon} {...message} />
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1, marginHorizontal: GUTTER, marginBottom: GAP},
  content: {flexGrow: 1, justifyContent: 'center'},
});

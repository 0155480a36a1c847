import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {ProfitText} from '@components/atoms/ProfitText';
import {CardSegment} from '@components/molecules/CardSegment';
import {EntryRow, type EntryHandlers} from '@components/molecules/EntryRow';
import {Sheet} from '@components/organisms/overlays/Sheet';
import {useFormatter} from '@context/FormatterContext';
import type {DaySummary} from '@ledger/summaries';
import type {Venue} from '@ledger/types';
import {getVenue} from '@ledger/venues';

interface DayEntriesSheetProps extends EntryHandlers {
  day: DaySummary;
  venues: readonly Venue[];
  onAdd: () => void;
}

export function DayEntriesSheet({
  day: {total, entries},
  venues,
  onAdd,
  ...handlers
}: DayEntriesSheetProps) {
  const {t} = useTranslation();
  const {formatDateLabel} = useFormatter();
  const hasEntries = entries.length > 0;

  return (
    <Sheet
      title={formatDateLabel(total.key, 'long')}
      accessory={hasEntries && <ProfitText profit={total.profit} variant="subheading" />}
      buttons={[{icon: faPlus, label: t('entries.add'), onPress: onAdd}]}>
      {hasEntries ? (
        <View style={styles.rows}>
          {entries.map((entry, index) => (
            <CardSegment key={entry.id} isFirst={index === 0} isLast={false}>
              <EntryRow
                entry={entry}
                venueName={getVenue(venues, entry.venueId).name}
                {...handlers}
              />
            </CardSegment>
          ))}
        </View>
      ) : (
        <AppText color="textMuted">{t('calendar.noEntriesOnDay')}</AppText>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: {marginHorizontal: -14},
});

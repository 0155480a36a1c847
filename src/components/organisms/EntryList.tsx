import {FlashList, type FlashListProps, type FlashListRef} from '@shopify/flash-list';
import {useCallback, useMemo, type Ref} from 'react';
import {StyleSheet, View} from 'react-native';
import {GAP, GUTTER} from '@constants/metrics';
import {useFormatter} from '@context/FormatterContext';
import type {DaySummary} from '@ledger/summaries';
import type {DateKey, Entry, Venue} from '@ledger/types';
import {getVenue} from '@ledger/venues';
import {ADD_BUTTON_CLEARANCE} from '../molecules/AddEntryButton';
import {CardSegment} from '../molecules/CardSegment';
import {DayHeader} from '../molecules/DayHeader';
import {EntryRow, type EntryHandlers} from '../molecules/EntryRow';

/**
 * All items of one type must have one height. FlashList estimates unmeasured items from the latest
 * heights of their type, so a varying height moves the rows on each layout, such as a rotation.
 */
type EntryListItem =
  | {type: 'header'; key: DateKey; profit: number}
  | {
      type: 'entry';
      key: string;
      entry: Entry;
      venueName: string;
      isFirst: boolean;
      isLast: boolean;
    }
  | {type: 'spacer'; key: DateKey};

export type EntryListRef = FlashListRef<EntryListItem>;

interface EntryListProps
  extends
    EntryHandlers,
    Pick<
      FlashListProps<EntryListItem>,
      'ListHeaderComponent' | 'ListEmptyComponent' | 'onEndReached' | 'onScroll' | 'testID'
    > {
  days: readonly DaySummary[];
  venues: readonly Venue[];
  dateStyle: 'short' | 'long';
  ref?: Ref<EntryListRef>;
}

function buildDayItems({total, entries}: DaySummary, venues: readonly Venue[]): EntryListItem[] {
  return [
    {type: 'header', key: total.key, profit: total.profit},
    ...entries.map((entry, index) => ({
      type: 'entry' as const,
      key: entry.id,
      entry,
      venueName: getVenue(venues, entry.venueId).name,
      isFirst: index === 0,
      isLast: index === entries.length - 1,
    })),
    {type: 'spacer', key: total.key},
  ];
}

const getItemKey = (item: EntryListItem) => `${item.type}:${item.key}`;
const getItemType = (item: EntryListItem) => item.type;

/** A virtualised list of entries under date headers. */
export function EntryList({
  days,
  venues,
  dateStyle,
  onEdit,
  onDelete,
  ...listProps
}: EntryListProps) {
  const {formatDateLabel} = useFormatter();
  const items = useMemo(() => days.flatMap(day => buildDayItems(day, venues)), [days, venues]);

  const renderItem = useCallback(
    ({item}: {item: EntryListItem}) => {
      switch (item.type) {
        case 'header':
          return <DayHeader label={formatDateLabel(item.key, dateStyle)} profit={item.profit} />;
        case 'entry':
          return (
            <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
              <EntryRow
                entry={item.entry}
                venueName={item.venueName}
                onEdit={onEdit}
                onDelete={onDelete}
              />
            </CardSegment>
          );
        case 'spacer':
          return <View style={styles.spacer} />;
      }
    },
    [formatDateLabel, dateStyle, onEdit, onDelete],
  );

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      // Anchoring to a row would hide a new entry above it, or follow an entry to its new date.
      maintainVisibleContentPosition={{disabled: true}}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: GUTTER, paddingBottom: ADD_BUTTON_CLEARANCE},
  spacer: {height: GAP},
});

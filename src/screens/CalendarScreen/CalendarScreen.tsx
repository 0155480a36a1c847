import {useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {AddEntryButton} from '@components/molecules/AddEntryButton';
import {EntryList, type EntryListRef} from '@components/organisms/EntryList';
import {ScreenLayout} from '@components/templates/ScreenLayout';
import {GAP, GUTTER} from '@constants/metrics';
import {useWindowLayout} from '@context/useWindowLayout';
import {useEntryCommands} from '@hooks/useEntryCommands';
import {ActiveFilterChips} from '../common/ActiveFilterChips';
import {BackupReminder} from './partials/BackupReminder';
import {CalendarHeader} from './partials/CalendarHeader';
import {EmptyDay} from './partials/EmptyDay';
import {MonthGrid} from './partials/MonthGrid';
import {MonthTotalsBar} from './partials/MonthTotalsBar';
import {useCalendarScreen} from './useCalendarScreen';
import {useEntriesOffset} from './useEntriesOffset';
import {useTotalsExpansion} from './useTotalsExpansion';

export function CalendarScreen() {
  const {isLandscape, isTall} = useWindowLayout();
  const calendar = useCalendarScreen();
  const {ledger, selectedDate, summary} = calendar;
  const {addEntry, editEntry, deleteEntry} = useEntryCommands();
  const listRef = useRef<EntryListRef>(null);
  const {isExpanded, toggleExpansion} = useTotalsExpansion(listRef);
  const handleScroll = useEntriesOffset(listRef, isLandscape);

  const emptyDay = <EmptyDay date={selectedDate} ledger={ledger} />;
  // Below the grid, the first message would be off the screen or under the add button.
  const startsWithMessage = !isTall && ledger.entriesByMonth.size === 0;

  const monthGrid = (
    <MonthGrid
      summary={summary}
      weekStart={ledger.settings.weekStart}
      today={calendar.today}
      selectedDate={selectedDate}
      onTap={calendar.handleDayTap}
      onLongPress={calendar.handleDayLongPress}
      onOpenEntries={calendar.openDayEntries}
      onSwipe={calendar.changeMonth}
    />
  );

  return (
    <ScreenLayout hasTabBar>
      <View style={[styles.fill, isLandscape && styles.panes]}>
        <View style={isLandscape && styles.gridPane}>
          <CalendarHeader
            month={calendar.month}
            onChangeMonth={calendar.changeMonth}
            onOpenMonthPicker={calendar.openMonthPicker}
            onOpenMenu={calendar.openMenu}
          />
          {isLandscape && (
            <ScrollView contentContainerStyle={styles.gridContent}>{monthGrid}</ScrollView>
          )}
        </View>
        <View style={[styles.fill, isLandscape && styles.entriesPane]}>
          <ActiveFilterChips />
          <ScrollView
            alwaysBounceVertical={false}
            style={styles.totalsViewport}
            contentContainerStyle={styles.totals}>
            <MonthTotalsBar
              total={summary.total}
              limitUsage={calendar.limitUsage}
              today={calendar.today}
              isExpanded={isExpanded}
              onPress={toggleExpansion}
            />
          </ScrollView>
          <EntryList
            ref={listRef}
            testID="day-entry-list"
            days={calendar.selectedDays}
            venues={ledger.venues}
            dateStyle="long"
            onEdit={editEntry}
            onDelete={deleteEntry}
            onScroll={handleScroll}
            ListHeaderComponent={
              <>
                {calendar.isBackupDue && <BackupReminder />}
                {startsWithMessage && emptyDay}
                {!isLandscape && monthGrid}
              </>
            }
            ListEmptyComponent={startsWithMessage ? null : emptyDay}
          />
          <AddEntryButton onPress={() => addEntry(selectedDate)} />
        </View>
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  panes: {flexDirection: 'row'},
  gridPane: {flex: 1.04},
  gridContent: {paddingLeft: GAP},
  entriesPane: {paddingTop: GAP},
  // Leaves room for entries when large text or long amounts make the bar tall.
  totalsViewport: {flexGrow: 0, flexShrink: 0, maxHeight: '66%'},
  totals: {paddingHorizontal: GUTTER, paddingBottom: GAP},
});

import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {AppText} from '@components/atoms/AppText';
import {Card} from '@components/atoms/Card';
import {GAP} from '@constants/metrics';
import {useFormatter} from '@context/FormatterContext';
import {useElementSize} from '@context/useElementSize';
import {useWindowLayout} from '@context/useWindowLayout';
import {buildMonthGrid, listWeekdays} from '@ledger/dates';
import {listDayTotals, type MonthSummary} from '@ledger/summaries';
import type {DateKey, WeekStart} from '@ledger/types';
import {useMonthSwipe} from '../useMonthSwipe';
import {DayCell, type DayHandlers} from './DayCell';

const WEEK_HEIGHTS = {regular: 47, short: 43};

// The widest figure of a cell, −99,999, fits when the grid is this many times the font size.
const GRID_WIDTH_PER_FONT_SIZE = 34;
const DEFAULT_PROFIT_FONT_SIZE = 10;
const MAX_PROFIT_FONT_SIZE = 13;

interface MonthGridProps extends DayHandlers {
  summary: MonthSummary;
  weekStart: WeekStart;
  today: DateKey;
  selectedDate: DateKey;
  onSwipe: (monthCount: number) => void;
}

export function MonthGrid(props: MonthGridProps) {
  const {summary, weekStart, today, selectedDate, onSwipe, onLongPress, ...dayHandlers} = props;
  const {formatWeekday} = useFormatter();
  const {isShort} = useWindowLayout();
  const {size, onLayout} = useElementSize();
  const month = summary.total.key;
  const weeks = useMemo(() => buildMonthGrid(month, weekStart), [month, weekStart]);
  const profitByDate = new Map(listDayTotals(summary).map(total => [total.key, total.profit]));
  const profitFontSize = size
    ? Math.min(size.width / GRID_WIDTH_PER_FONT_SIZE, MAX_PROFIT_FONT_SIZE)
    : DEFAULT_PROFIT_FONT_SIZE;

  const {swipeGesture, handleLongPress} = useMonthSwipe(onSwipe, onLongPress);

  return (
    <GestureDetector gesture={swipeGesture}>
      <Card onLayout={onLayout} style={styles.card}>
        <View aria-hidden style={styles.week}>
          {listWeekdays(weekStart).map(weekday => (
            <AppText key={weekday} variant="label" color="textMuted" style={styles.weekday}>
              {formatWeekday(weekday, 'short')}
            </AppText>
          ))}
        </View>
        {weeks.map((dates, weekIndex) => (
          <View
            key={weekIndex}
            style={[styles.week, {minHeight: WEEK_HEIGHTS[isShort ? 'short' : 'regular']}]}>
            {dates.map((date, columnIndex) => (
              <View key={columnIndex} style={styles.column}>
                {date && (
                  <DayCell
                    date={date}
                    profit={profitByDate.get(date)}
                    profitFontSize={profitFontSize}
                    isToday={date === today}
                    isSelected={date === selectedDate}
                    onLongPress={handleLongPress}
                    {...dayHandlers}
                  />
                )}
              </View>
            ))}
          </View>
        ))}
      </Card>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  card: {marginBottom: GAP, padding: 6},
  week: {flexDirection: 'row'},
  weekday: {flex: 1, paddingVertical: 5, textAlign: 'center'},
  column: {flex: 1},
});

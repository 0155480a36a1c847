import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AmountText} from '@components/atoms/AmountText';
import {AppPressable} from '@components/atoms/AppPressable';
import {RADIUS} from '@constants/metrics';
import {useFormatter} from '@context/FormatterContext';
import {createThemedStyles, useTheme} from '@context/ThemeContext';
import {getDayOfMonth} from '@ledger/dates';
import type {DateKey} from '@ledger/types';
import {joinPhrases} from '@utils/descriptions';
import {getProfitColors} from '@utils/profitColors';
import {formatCellProfit} from '../mappers';

export interface DayHandlers {
  onTap: (date: DateKey) => void;
  onLongPress: (date: DateKey) => void;
  onOpenEntries: (date: DateKey) => void;
}

interface DayCellProps extends DayHandlers {
  date: DateKey;
  /** Undefined when the day has no entries. */
  profit: number | undefined;
  profitFontSize: number;
  isToday: boolean;
  isSelected: boolean;
}

export const DayCell = memo(function DayCell(props: DayCellProps) {
  const {date, profit, profitFontSize, isToday, isSelected, onTap, onLongPress, onOpenEntries} =
    props;
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const {language, formatDateLabel, formatSignedMoney} = useFormatter();
  const hasEntries = profit !== undefined;
  const profitColors = getProfitColors(profit ?? 0);

  return (
    <AppPressable
      aria-label={joinPhrases([
        formatDateLabel(date, 'long'),
        isToday ? t('common.today') : undefined,
        hasEntries ? formatSignedMoney(profit) : undefined,
      ])}
      aria-selected={isSelected}
      accessibilityActions={[
        {name: 'showEntries', label: t('calendar.showDayEntries')},
        {name: 'openEntries', label: t('calendar.openInEntries')},
      ]}
      onAccessibilityAction={({nativeEvent}) =>
        nativeEvent.actionName === 'showEntries' ? onLongPress(date) : onOpenEntries(date)
      }
      onLongPress={() => onLongPress(date)}
      onPress={() => onTap(date)}
      style={[styles.cell, hasEntries && {backgroundColor: colors[profitColors.tint]}]}>
      {isSelected && <View style={styles.selectionRing} />}
      <View style={[styles.dayNumber, isToday && styles.today]}>
        <AmountText
          variant={isToday ? 'captionStrong' : 'control'}
          color={isToday ? 'onSelected' : 'text'}
          style={!isToday && styles.regularDay}>
          {String(getDayOfMonth(date))}
        </AmountText>
      </View>
      {hasEntries && (
        <AmountText
          variant="label"
          color={profitColors.text}
          allowFontScaling={false}
          style={[styles.profit, {fontSize: profitFontSize}]}>
          {formatCellProfit(profit, language)}
        </AmountText>
      )}
    </AppPressable>
  );
});

const useStyles = createThemedStyles(colors => ({
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    margin: 1,
    paddingTop: 3,
    borderRadius: RADIUS.tile,
  },
  selectionRing: {
    position: 'absolute',
    inset: -1,
    borderWidth: 2,
    borderColor: colors.selected,
    borderRadius: RADIUS.tile + 1,
  },
  dayNumber: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 22,
    minHeight: 22,
    paddingHorizontal: 2,
  },
  today: {borderRadius: RADIUS.pill, backgroundColor: colors.selected},
  regularDay: {fontWeight: '500'},
  profit: {letterSpacing: -0.3},
}));

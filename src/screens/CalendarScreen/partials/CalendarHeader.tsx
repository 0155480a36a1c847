import {faChevronLeft} from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {faEllipsisVertical} from '@fortawesome/free-solid-svg-icons/faEllipsisVertical';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppPressable} from '@components/atoms/AppPressable';
import {AppText} from '@components/atoms/AppText';
import {IconButton} from '@components/atoms/IconButton';
import {ScreenHeader} from '@components/molecules/ScreenHeader';
import {TOUCH_TARGET} from '@constants/metrics';
import {useFormatter} from '@context/FormatterContext';
import {useWindowLayout} from '@context/useWindowLayout';
import {getMonthKey} from '@ledger/dates';
import {MAX_DATE, MIN_DATE} from '@ledger/limits';
import type {MonthKey} from '@ledger/types';
import {SettingsButton} from '../../common/SettingsButton';

interface CalendarHeaderProps {
  month: MonthKey;
  onChangeMonth: (monthCount: number) => void;
  onOpenMonthPicker: () => void;
  onOpenMenu: () => void;
}

export function CalendarHeader({
  month,
  onChangeMonth,
  onOpenMonthPicker,
  onOpenMenu,
}: CalendarHeaderProps) {
  const {t} = useTranslation();
  const {formatMonthLabel} = useFormatter();
  const {isCompact, isLandscape} = useWindowLayout();

  const monthSelector = (
    <View style={styles.monthSelector}>
      <IconButton
        icon={faChevronLeft}
        label={t('calendar.previousMonth')}
        disabled={month === getMonthKey(MIN_DATE)}
        onPress={() => onChangeMonth(-1)}
      />
      <AppPressable
        aria-label={formatMonthLabel(month, 'long')}
        accessibilityHint={t('calendar.chooseMonth')}
        onPress={onOpenMonthPicker}
        style={styles.title}>
        <AppText role="heading" variant={isCompact ? 'subheading' : 'heading'} numberOfLines={1}>
          {formatMonthLabel(month, isCompact || isLandscape ? 'short' : 'long')}
        </AppText>
      </AppPressable>
      <IconButton
        icon={faChevronRight}
        label={t('calendar.nextMonth')}
        disabled={month === getMonthKey(MAX_DATE)}
        onPress={() => onChangeMonth(1)}
      />
    </View>
  );

  return (
    <ScreenHeader leading={monthSelector}>
      <IconButton icon={faEllipsisVertical} label={t('calendar.menu')} onPress={onOpenMenu} />
      <SettingsButton />
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  monthSelector: {flex: 1, flexDirection: 'row', alignItems: 'center'},
  // A fixed width keeps the next-month button under the finger as the title changes.
  title: {
    flex: 1,
    maxWidth: 190,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

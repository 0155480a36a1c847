import {faChevronDown} from '@fortawesome/free-solid-svg-icons/faChevronDown';
import {faChevronUp} from '@fortawesome/free-solid-svg-icons/faChevronUp';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppPressable} from '@components/atoms/AppPressable';
import {AppText} from '@components/atoms/AppText';
import {Card} from '@components/atoms/Card';
import {Collapsible} from '@components/atoms/Collapsible';
import {Divider} from '@components/atoms/Divider';
import {Icon} from '@components/atoms/Icon';
import {ProfitText} from '@components/atoms/ProfitText';
import {AmountMetrics} from '@components/molecules/AmountMetrics';
import {MetricRow} from '@components/molecules/MetricRow';
import {useFormatter} from '@context/FormatterContext';
import {useWindowLayout} from '@context/useWindowLayout';
import type {Aggregate} from '@ledger/aggregate';
import {getMonthFraction, getMonthKey} from '@ledger/dates';
import type {LimitUsage} from '@ledger/monthlyLimit';
import type {DateKey} from '@ledger/types';
import {describeAmounts, joinPhrases} from '@utils/descriptions';
import {getLimitLabels} from '../mappers';
import {LimitMeter} from './LimitMeter';

const DAY_COUNT_FIELDS = ['days', 'wins', 'losses', 'draws'] as const;

interface MonthTotalsBarProps {
  total: Aggregate;
  limitUsage: LimitUsage | null;
  today: DateKey;
  isExpanded: boolean;
  onPress: () => void;
}

export function MonthTotalsBar({
  total,
  limitUsage,
  today,
  isExpanded,
  onPress,
}: MonthTotalsBarProps) {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {isShort} = useWindowLayout();
  const dayCounts = DAY_COUNT_FIELDS.map(field => ({
    label: t(`ledger.${field}`),
    value: String(total[field]),
  }));
  const showsLimit = limitUsage !== null && (isExpanded || limitUsage.remaining < 0);
  const description = joinPhrases([
    t('calendar.monthTotals'),
    describeAmounts(total, t, formatter),
    ...(isExpanded ? dayCounts.map(({label, value}) => `${label} ${value}`) : []),
    ...(showsLimit ? getLimitLabels(limitUsage, t, formatter) : []),
  ]);

  return (
    <AppPressable aria-label={description} aria-expanded={isExpanded} onPress={onPress}>
      <Card variant="hero">
        <View style={styles.titleRow}>
          <AppText variant="overline" color="onBrandMuted" style={styles.title}>
            {t('ledger.profit')}
          </AppText>
          {isShort && <ProfitText profit={total.profit} variant="heading" isOnBrand />}
          <Icon icon={isExpanded ? faChevronUp : faChevronDown} color="onBrandMuted" size={15} />
        </View>
        <View style={styles.figures}>
          {!isShort && <ProfitText profit={total.profit} variant="display" isOnBrand />}
          <AmountMetrics total={total} isOnBrand />
        </View>
        <Collapsible isExpanded={isExpanded}>
          <View style={styles.details}>
            <Divider color="brandTrack" />
            <MetricRow metrics={dayCounts} isOnBrand />
          </View>
        </Collapsible>
        {limitUsage && (
          <Collapsible isExpanded={showsLimit}>
            <LimitMeter
              usage={limitUsage}
              todayFraction={getMonthKey(today) === total.key ? getMonthFraction(today) : undefined}
            />
          </Collapsible>
        )}
      </Card>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  title: {flexGrow: 1},
  figures: {gap: 4},
  details: {gap: 10, paddingTop: 10},
});

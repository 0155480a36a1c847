import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Card} from '@components/atoms/Card';
import {ProfitText} from '@components/atoms/ProfitText';
import {AmountMetrics} from '@components/molecules/AmountMetrics';
import {useFormatter} from '@context/FormatterContext';
import {useTheme} from '@context/ThemeContext';
import type {Aggregate} from '@ledger/aggregate';
import {describeAmounts, joinPhrases} from '@utils/descriptions';

export function GrandTotalCard({total}: {total: Aggregate}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const formatter = useFormatter();
  const dayCountLabel = t('ledger.dayCount', {count: total.days});
  const outcomes = [
    {count: total.wins, color: 'profitOnBrand', label: t('totals.winCount', {count: total.wins})},
    {
      count: total.losses,
      color: 'lossOnBrand',
      label: t('totals.lossCount', {count: total.losses}),
    },
    {count: total.draws, color: 'onBrandMuted', label: t('totals.drawCount', {count: total.draws})},
  ] as const;
  const description = joinPhrases([
    t('totals.grandTotal'),
    describeAmounts(total, t, formatter),
    dayCountLabel,
    ...outcomes.map(outcome => outcome.label),
  ]);

  return (
    <Card variant="hero" accessible aria-label={description} style={styles.card}>
      <View style={styles.line}>
        <AppText variant="overline" color="onBrandMuted">
          {t('totals.grandTotal')}
        </AppText>
        <ProfitText profit={total.profit} variant="heading" isOnBrand />
      </View>
      <AmountMetrics total={total} isOnBrand />
      {total.days > 0 && (
        <View style={styles.outcomeBar}>
          {outcomes
            .filter(outcome => outcome.count > 0)
            .map(({count, color}) => (
              <View
                key={color}
                style={[styles.outcomeSegment, {flex: count, backgroundColor: colors[color]}]}
              />
            ))}
        </View>
      )}
      <View style={styles.line}>
        <AppText variant="captionStrong" color="onBrand" style={styles.dayCount}>
          {dayCountLabel}
        </AppText>
        {outcomes.map(({color, label}) => (
          <AppText key={color} variant="caption" color={color}>
            {label}
          </AppText>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 8},
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 10,
  },
  outcomeBar: {flexDirection: 'row', gap: 2},
  outcomeSegment: {minWidth: 6, height: 6, borderRadius: 3},
  dayCount: {flexGrow: 1},
});

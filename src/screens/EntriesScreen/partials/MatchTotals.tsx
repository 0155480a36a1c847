import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Card} from '@components/atoms/Card';
import {ProfitText} from '@components/atoms/ProfitText';
import {AmountMetrics} from '@components/molecules/AmountMetrics';
import {GAP} from '@constants/metrics';
import type {Aggregate} from '@ledger/aggregate';

export function MatchTotals({total}: {total: Aggregate}) {
  const {t} = useTranslation();
  return (
    <Card variant="hero" testID="match-totals" style={styles.card}>
      <View accessible aria-live="polite" style={styles.headline}>
        <AppText variant="overline" color="onBrandMuted">
          {t('filter.matchCount', {count: total.entryCount})}
        </AppText>
        <ProfitText profit={total.profit} variant="heading" isOnBrand />
      </View>
      <AmountMetrics total={total} isOnBrand />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 6, marginBottom: GAP},
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: GAP,
  },
});

import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Meter} from '@components/atoms/Meter';
import {useFormatter} from '@context/FormatterContext';
import type {LimitUsage} from '@ledger/monthlyLimit';
import {getLimitLabels} from '../mappers';

interface LimitMeterProps {
  usage: LimitUsage;
  /** The position of today in the month. Undefined for any other month. */
  todayFraction: number | undefined;
}

export function LimitMeter({usage, todayFraction}: LimitMeterProps) {
  const {t} = useTranslation();
  const [limitLabel, remainingLabel] = getLimitLabels(usage, t, useFormatter());
  const isPassed = usage.remaining < 0;

  return (
    <View style={styles.container}>
      <View style={styles.labels}>
        <AppText variant="caption" color="onBrandMuted">
          {limitLabel}
        </AppText>
        <AppText variant="captionStrong" color={isPassed ? 'lossOnBrand' : 'onBrand'}>
          {remainingLabel}
        </AppText>
      </View>
      <Meter
        fraction={usage.bought / Math.max(usage.limit, 1)}
        markerFraction={todayFraction}
        color={isPassed ? 'lossOnBrand' : 'accent'}
        isOnBrand
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: 7, paddingTop: 10, paddingBottom: 4},
  labels: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8},
});

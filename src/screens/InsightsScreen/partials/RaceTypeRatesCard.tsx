import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {IconTile} from '@components/atoms/IconTile';
import {Meter} from '@components/atoms/Meter';
import {TitledCard} from '@components/molecules/TitledCard';
import {GAP, TOUCH_TARGET} from '@constants/metrics';
import {RACE_TYPE_ICONS} from '@constants/raceTypeIcons';
import type {mapRaceTypeRates} from '../mappers';
import {FigureButton} from './FigureButton';
import {FigureValue} from './FigureValue';

const MIN_FULL_SCALE_RATE = 120;

export function RaceTypeRatesCard({rates}: {rates: ReturnType<typeof mapRaceTypeRates>}) {
  const {t} = useTranslation();
  const fullScaleRate = Math.max(MIN_FULL_SCALE_RATE, ...rates.map(rate => rate.returnRate));

  return (
    <TitledCard title={t('insights.byRaceType')}>
      {rates.map(({raceType, returnRate, usualRate, figure}) => (
        <FigureButton key={raceType} figure={figure} style={styles.row}>
          <IconTile icon={RACE_TYPE_ICONS[raceType]} tone={raceType} />
          <View style={styles.details}>
            <View style={styles.line}>
              <AppText variant="bodyStrong">{figure.title}</AppText>
              <FigureValue figure={figure} variant="bodyStrong" />
            </View>
            <Meter
              fraction={returnRate / fullScaleRate}
              markerFraction={usualRate / fullScaleRate}
              color={raceType}
            />
            <View style={styles.line}>
              <AppText variant="caption" color="textMuted">
                {figure.basis}
              </AppText>
              <AppText variant="caption" color="textMuted">
                {t('insights.usualRate', {usualRate})}
              </AppText>
            </View>
          </View>
        </FigureButton>
      ))}
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: GAP, minHeight: TOUCH_TARGET},
  details: {flex: 1, gap: 3},
  line: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8},
});

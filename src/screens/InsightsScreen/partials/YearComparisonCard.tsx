import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Divider} from '@components/atoms/Divider';
import {AmountMetrics} from '@components/molecules/AmountMetrics';
import {TitledCard} from '@components/molecules/TitledCard';
import {TOUCH_TARGET} from '@constants/metrics';
import type {mapYearsToDate} from '../mappers';
import {FigureButton} from './FigureButton';
import {FigureValue} from './FigureValue';

export function YearComparisonCard({years}: {years: ReturnType<typeof mapYearsToDate>}) {
  const {t} = useTranslation();
  return (
    <TitledCard title={t('insights.yearComparison')}>
      {years.map(({total, figure}, index) => (
        <Fragment key={total.key}>
          {index > 0 && <Divider />}
          <FigureButton figure={figure} style={styles.year}>
            <View style={styles.headline}>
              <View style={styles.labels}>
                <AppText variant="bodyStrong">{figure.title}</AppText>
                <AppText
                  variant="caption"
                  color="textMuted">{`${figure.dates} · ${figure.basis}`}</AppText>
              </View>
              <FigureValue figure={figure} variant="subheading" />
            </View>
            {total.entryCount > 0 && <AmountMetrics total={total} />}
          </FigureButton>
        </Fragment>
      ))}
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  year: {gap: 6, justifyContent: 'center', minHeight: TOUCH_TARGET},
  headline: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8},
  labels: {flexShrink: 1},
});

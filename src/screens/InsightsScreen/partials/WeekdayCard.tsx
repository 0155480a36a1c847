import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {TitledCard} from '@components/molecules/TitledCard';
import {AxisLabel} from '@components/organisms/charts/AxisLabel';
import {BarMarks} from '@components/organisms/charts/BarMarks';
import {DEFAULT_AXIS_WIDTH, ValueAxis} from '@components/organisms/charts/ValueAxis';
import {useElementSize} from '@context/useElementSize';
import {calculateChartScale} from '@ledger/chartScale';
import {MIN_SAMPLE_SIZE, type mapWeekdays} from '../mappers';
import {FigureButton} from './FigureButton';

const PLOT_HEIGHT = 160;
const MAX_SECTION_COUNT = 5;

export function WeekdayCard({weekdays}: {weekdays: ReturnType<typeof mapWeekdays>}) {
  const {t} = useTranslation();
  const {size, onLayout} = useElementSize();
  const profits = weekdays.map(({total}) => total.profit);
  const geometry = {
    scale: calculateChartScale(profits, 'bar', MAX_SECTION_COUNT),
    height: PLOT_HEIGHT,
  };

  if (weekdays.filter(({total}) => total.days > 0).length < MIN_SAMPLE_SIZE) {
    return (
      <TitledCard title={t('insights.byWeekday')}>
        <AppText variant="detail" color="textMuted">
          {t('insights.tooFewWeekdays')}
        </AppText>
      </TitledCard>
    );
  }
  return (
    <TitledCard title={t('insights.byWeekday')}>
      <View style={styles.chart}>
        <ValueAxis geometry={geometry} axisWidth={DEFAULT_AXIS_WIDTH} isSigned />
        <View aria-hidden style={styles.dayCountLabel}>
          <AxisLabel>{t('ledger.days')}</AxisLabel>
        </View>
        <View onLayout={onLayout} style={styles.columns}>
          {size && (
            <BarMarks
              values={profits}
              geometry={geometry}
              columnWidth={size.width / weekdays.length}
              isSigned
            />
          )}
          {weekdays.map(({label, total, figure}) => (
            <FigureButton key={label} figure={figure} style={styles.column}>
              <AxisLabel isEmphasized>{label}</AxisLabel>
              <AxisLabel>{String(total.days)}</AxisLabel>
            </FigureButton>
          ))}
        </View>
      </View>
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  chart: {flexDirection: 'row', marginLeft: -12},
  dayCountLabel: {
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    width: DEFAULT_AXIS_WIDTH,
    paddingRight: 6,
  },
  columns: {flex: 1, flexDirection: 'row'},
  column: {flex: 1, alignItems: 'center', paddingTop: PLOT_HEIGHT},
});

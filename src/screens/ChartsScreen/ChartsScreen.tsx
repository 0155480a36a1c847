import {faChartSimple} from '@fortawesome/free-solid-svg-icons/faChartSimple';
import {ScreenLayout} from '@components/templates/ScreenLayout';
import {useWindowLayout} from '@context/useWindowLayout';
import {NoResultsCard} from '../common/NoResultsCard';
import {ChartCard} from './partials/ChartCard';
import {ChartControls} from './partials/ChartControls';
import {useChartsScreen} from './useChartsScreen';

export function ChartsScreen() {
  const {isLandscape} = useWindowLayout();
  const chart = useChartsScreen();

  return (
    <ScreenLayout
      hasTabBar={!isLandscape}
      background={isLandscape && chart.selectedPoint ? 'surface' : 'background'}>
      <ChartControls chart={chart} />
      {chart.selectedPoint ? (
        <ChartCard chart={chart} selectedPoint={chart.selectedPoint} />
      ) : (
        <NoResultsCard icon={faChartSimple} />
      )}
    </ScreenLayout>
  );
}

import {faLightbulb} from '@fortawesome/free-solid-svg-icons/faLightbulb';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {BackButton} from '@components/molecules/BackButton';
import {ScreenHeader} from '@components/molecules/ScreenHeader';
import {Pane, Panes} from '@components/templates/Panes';
import {ScreenLayout} from '@components/templates/ScreenLayout';
import {GUTTER} from '@constants/metrics';
import {useRootNavigation} from '@hooks/useRootNavigation';
import {ActiveFilterChips} from '../common/ActiveFilterChips';
import {FilterButton} from '../common/FilterButton';
import {NoResultsCard} from '../common/NoResultsCard';
import {FigureTiles} from './partials/FigureTiles';
import {RaceTypeRatesCard} from './partials/RaceTypeRatesCard';
import {ReturnRatesCard} from './partials/ReturnRatesCard';
import {WeekdayCard} from './partials/WeekdayCard';
import {YearComparisonCard} from './partials/YearComparisonCard';
import {useInsightsScreen} from './useInsightsScreen';

export function InsightsScreen() {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const insights = useInsightsScreen();

  return (
    <ScreenLayout>
      <ScreenHeader
        title={t('insights.title')}
        leading={<BackButton onPress={navigation.goBack} />}>
        <FilterButton />
      </ScreenHeader>
      <ActiveFilterChips />
      {insights ? (
        <ScrollView>
          <Panes>
            <Pane>
              <ReturnRatesCard {...insights.returnRates} />
              <FigureTiles figures={insights.tiles} />
              <RaceTypeRatesCard rates={insights.raceTypeRates} />
            </Pane>
            <Pane>
              <WeekdayCard weekdays={insights.weekdays} />
              <YearComparisonCard years={insights.years} />
              <AppText variant="caption" color="textMuted" style={styles.footnote}>
                {t('insights.footnote')}
              </AppText>
            </Pane>
          </Panes>
        </ScrollView>
      ) : (
        <NoResultsCard icon={faLightbulb} emptyLedgerTitle={t('totals.empty')} />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  footnote: {marginHorizontal: GUTTER, textAlign: 'center'},
});

import {faCalendarDays} from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import {faChartSimple} from '@fortawesome/free-solid-svg-icons/faChartSimple';
import {faListUl} from '@fortawesome/free-solid-svg-icons/faListUl';
import {faTableList} from '@fortawesome/free-solid-svg-icons/faTableList';
import {faTrophy} from '@fortawesome/free-solid-svg-icons/faTrophy';
import {CalendarScreen} from '@screens/CalendarScreen/CalendarScreen';
import {ChartsScreen} from '@screens/ChartsScreen/ChartsScreen';
import {EntriesScreen} from '@screens/EntriesScreen/EntriesScreen';
import {RankingsScreen} from '@screens/RankingsScreen/RankingsScreen';
import {TotalsScreen} from '@screens/TotalsScreen/TotalsScreen';

export const TABS = [
  {name: 'Calendar', component: CalendarScreen, icon: faCalendarDays, labelKey: 'calendar.title'},
  {name: 'Entries', component: EntriesScreen, icon: faListUl, labelKey: 'entries.title'},
  {name: 'Totals', component: TotalsScreen, icon: faTableList, labelKey: 'totals.title'},
  {name: 'Charts', component: ChartsScreen, icon: faChartSimple, labelKey: 'charts.title'},
  {name: 'Rankings', component: RankingsScreen, icon: faTrophy, labelKey: 'rankings.title'},
] as const;

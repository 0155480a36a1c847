import {faCalendarDays} from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import {faListUl} from '@fortawesome/free-solid-svg-icons/faListUl';
import {faTableList} from '@fortawesome/free-solid-svg-icons/faTableList';
import {CalendarScreen} from '@screens/CalendarScreen/CalendarScreen';
import {EntriesScreen} from '@screens/EntriesScreen/EntriesScreen';
import {TotalsScreen} from '@screens/TotalsScreen/TotalsScreen';

export const TABS = [
  {name: 'Calendar', component: CalendarScreen, icon: faCalendarDays, labelKey: 'calendar.title'},
  {name: 'Entries', component: EntriesScreen, icon: faListUl, labelKey: 'entries.title'},
  {name: 'Totals', component: TotalsScreen, icon: faTableList, labelKey: 'totals.title'},
] as const;

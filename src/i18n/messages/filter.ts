import {defineMessages} from '../defineMessages';

export const filter = defineMessages(
  {
    title: 'Filter',
    period: 'Period',
    periods: {all: 'All time', thisYear: 'This year', thisMonth: 'This month', custom: 'Custom'},
    startDate: 'From',
    endDate: 'To',
    apply: 'Apply',
    clear: 'Clear',
    change: 'Change filter',
    venuesOf: '{{raceType}} venues',
    matchCount_one: '{{count, number}} entry matches',
    matchCount_other: '{{count, number}} entries match',
    hidesSavedEntry: 'Saved, but the filter hides this entry',
  },
  {
    title: '絞り込み',
    period: '期間',
    periods: {all: '全期間', thisYear: '今年', thisMonth: '今月', custom: '期間を指定'},
    startDate: '開始日',
    endDate: '終了日',
    apply: '適用',
    clear: 'クリア',
    change: '条件を変更',
    venuesOf: '{{raceType}}の開催場',
    matchCount_other: '該当 {{count, number}}件',
    hidesSavedEntry: '保存しました。絞り込み中のため表示されません',
  },
);

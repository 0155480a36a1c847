import {defineMessages} from '../defineMessages';

export const filter = defineMessages(
  {
    title: 'Filter',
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
    apply: '適用',
    clear: 'クリア',
    change: '条件を変更',
    venuesOf: '{{raceType}}の開催場',
    matchCount_other: '該当 {{count, number}}件',
    hidesSavedEntry: '保存しました。絞り込み中のため表示されません',
  },
);

import {defineMessages} from '../defineMessages';

export const charts = defineMessages(
  {
    title: 'Charts',
    cumulativeTo: 'Up to {{period}}',
    fitAll: 'Fit all',
    viewEntries: 'View entries',
  },
  {title: 'グラフ', cumulativeTo: '{{period}}まで', fitAll: '全体表示', viewEntries: '記録を見る'},
);

import {defineMessages} from '../defineMessages';

export const rankings = defineMessages(
  {
    title: 'Rankings',
    order: 'Order',
    rank: 'Rank {{rank, number}}',
    orders: {top: 'Top 20', worst: 'Worst 20'},
    dimensions: {day: 'Day', month: 'Month', raceType: 'Race type', venue: 'Venue'},
  },
  {
    title: 'ランキング',
    order: '並び順',
    rank: '{{rank, number}}位',
    orders: {top: 'ベスト20', worst: 'ワースト20'},
    dimensions: {day: '日別', month: '月別', raceType: '競技別', venue: '開催場別'},
  },
);

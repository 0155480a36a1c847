import {defineMessages} from '../defineMessages';

export const rankings = defineMessages(
  {
    title: 'Rankings',
    order: 'Order',
    rank: 'Rank {{rank, number}}',
    orders: {top: 'Top 20', worst: 'Worst 20'},
    dimensions: {
      day: 'Day',
      month: 'Month',
      raceType: 'Race type',
      venue: 'Venue',
      betType: 'Bet type',
    },
    noBetTypes: 'No bet types yet',
    noBetTypesMessage: 'Choose a bet type on an entry to compare them here.',
  },
  {
    title: 'ランキング',
    order: '並び順',
    rank: '{{rank, number}}位',
    orders: {top: 'ベスト20', worst: 'ワースト20'},
    dimensions: {
      day: '日別',
      month: '月別',
      raceType: '競技別',
      venue: '開催場別',
      betType: '券種別',
    },
    noBetTypes: '券種のある記録がありません',
    noBetTypesMessage: '記録に券種を設定すると、ここで比較できます。',
  },
);

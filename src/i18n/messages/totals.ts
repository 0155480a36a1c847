import {defineMessages} from '../defineMessages';

export const totals = defineMessages(
  {
    title: 'Totals',
    unit: 'Unit',
    profitColumn: 'Profit/loss',
    returnRateColumn: 'Return',
    grandTotal: 'Grand total',
    empty: 'No entries yet',
    winCount_one: '{{count, number}} win',
    winCount_other: '{{count, number}} wins',
    lossCount_one: '{{count, number}} loss',
    lossCount_other: '{{count, number}} losses',
    drawCount_one: '{{count, number}} draw',
    drawCount_other: '{{count, number}} draws',
  },
  {
    title: '集計',
    unit: '表示単位',
    profitColumn: '収支',
    returnRateColumn: '回収率',
    grandTotal: '総合計',
    empty: 'まだ記録がありません',
    winCount_other: '{{count, number}}勝',
    lossCount_other: '{{count, number}}敗',
    drawCount_other: '{{count, number}}分け',
  },
);

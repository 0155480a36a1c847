import {defineMessages} from '../defineMessages';

export const insights = defineMessages(
  {
    title: 'Insights',
    footnote: 'Tap a figure to see what it means. Past results do not predict future ones.',
    tooLittleData: 'Too little data',
    none: 'None',
    dayBasis_one: '{{count, number}} active day',
    dayBasis_other: '{{count, number}} active days',
    returnRateExplanation: 'Your payout as a share of what you bought, so 100% is breaking even.',
    withoutBest: 'Without best entry',
    withoutBestExplanation:
      'Your return rate with the most profitable entry left out, which shows how much rests on one result.',
    bestEntry: 'Best entry',
    bestEntryDetail: 'Best entry: {{venue}}, {{date}} · {{profit}}',
    hitRate: 'Hit rate',
    hits: 'With a payout',
    hitCount_one: '{{hitCount, number}} of {{count, number}} entry',
    hitCount_other: '{{hitCount, number}} of {{count, number}} entries',
    hitRateExplanation:
      'The share of entries that had any payout, even one below the amount bought.',
    drawdown: 'Largest fall from a peak',
    drawdownExplanation:
      'The most that your running total, counted by day from 0, has dropped below an earlier high.',
    runs: {wins: 'Longest winning run', losses: 'Longest losing run'},
    runExplanations: {
      wins: 'The most days in a row with a profit, counting only days with entries; a draw ends a run.',
      losses:
        'The most days in a row with a loss, counting only days with entries; a draw ends a run.',
    },
    byRaceType: 'Return rate by race type',
    usualRate: 'usual {{usualRate, number}}%',
    raceTypeExplanation:
      'Your return rate for this race type, whose operators pay out about {{usualRate, number}}% of all bets.',
    byWeekday: 'Profit or loss by weekday',
    weekdayExplanation: 'Your profit or loss added up over all entries on this day of the week.',
    tooFewWeekdays: 'Too little data: this needs entries on two different weekdays.',
    yearComparison: 'This year and last year',
    yearExplanation:
      'Your profit or loss from January 1 to today’s date in that year, whatever period the filter has.',
  },
  {
    title: '分析',
    footnote:
      '数値をタップすると説明が表示されます。過去の成績は今後の結果を示すものではありません。',
    tooLittleData: 'データ不足',
    none: 'なし',
    dayBasis_other: '対象 {{count, number}}日',
    returnRateExplanation: '購入金額に対する払戻金額の割合で、100%なら収支は±0です。',
    withoutBest: '最高収支の1件を除く',
    withoutBestExplanation:
      '最も収支のよかった1件を除いた回収率で、成績が1回の結果にどれだけ左右されているかがわかります。',
    bestEntry: '最高収支',
    bestEntryDetail: '最高収支：{{date}} {{venue}} {{profit}}',
    hitRate: '的中率',
    hits: '払戻あり',
    hitCount_other: '{{count, number}}件中 {{hitCount, number}}件',
    hitRateExplanation: '払戻があった記録の割合で、トリガミも的中に数えます。',
    drawdown: '最大下落幅',
    drawdownExplanation:
      '0から始まる日ごとの累計収支が、それまでの最高値から最も大きく下がった幅です。',
    runs: {wins: '最長連勝', losses: '最長連敗'},
    runExplanations: {
      wins: '記録のある日だけを数えて、プラス収支が続いた最長の日数です（引き分けで途切れます）。',
      losses:
        '記録のある日だけを数えて、マイナス収支が続いた最長の日数です（引き分けで途切れます）。',
    },
    byRaceType: '競技別の回収率',
    usualRate: '払戻率の目安 {{usualRate, number}}%',
    raceTypeExplanation:
      '売上の約{{usualRate, number}}%が払い戻されるこの競技での、あなたの回収率です。',
    byWeekday: '曜日別の収支',
    weekdayExplanation: 'この曜日の記録をすべて合計した収支です。',
    tooFewWeekdays: 'データ不足です。2つ以上の曜日の記録が必要です。',
    yearComparison: '前年同期との比較',
    yearExplanation:
      '絞り込みの期間にかかわらず、その年の1月1日から今日と同じ日付までを合計した収支です。',
  },
);

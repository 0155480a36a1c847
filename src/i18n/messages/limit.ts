import {defineMessages} from '../defineMessages';

export const limit = defineMessages(
  {
    title: 'Monthly limit',
    none: 'None',
    message:
      'The most you mean to buy in a month. It never blocks an entry. Leave it blank for no limit.',
    amount: 'Monthly limit {{amount}}',
    remaining: '{{amount}} left',
    excess: '{{amount}} over',
    entryWarning: 'With this entry, {{month}} is {{amount}} over your monthly limit.',
  },
  {
    title: '月の購入上限',
    none: 'なし',
    message: '1か月の購入金額の上限です。超えても記録はできます。空欄にすると上限なしになります。',
    amount: '月の購入上限 {{amount}}',
    remaining: '残り {{amount}}',
    excess: '{{amount}} 超過',
    entryWarning: 'この記録で{{month}}の購入上限を{{amount}}超えます。',
  },
);

import {defineMessages} from '../defineMessages';

export const failure = defineMessages(
  {
    loading: 'Opening your ledger',
    loadTitle: 'Your ledger could not be opened',
    renderTitle: 'Something went wrong',
    nothingChanged: 'Nothing on this phone has been changed.',
    saveStoredData: 'Save a copy of the stored data',
    writeTitle: 'Could not save',
    writeMessage: 'Your ledger is as it was. Check that this phone has free space, then retry.',
    entryLimitTitle: 'Too many entries',
    entryLimitMessage: 'A ledger holds up to {{maxCount, number}} entries. Nothing has been added.',
  },
  {
    loading: '記録を開いています',
    loadTitle: '記録を開けませんでした',
    renderTitle: '問題が発生しました',
    nothingChanged: '端末内のデータは変更されていません。',
    saveStoredData: '保存データのコピーを書き出す',
    writeTitle: '保存できませんでした',
    writeMessage: '記録は変更されていません。端末の空き容量を確認して、もう一度お試しください。',
    entryLimitTitle: '記録件数の上限を超えます',
    entryLimitMessage: '保存できる記録は{{maxCount, number}}件までです。記録は追加されていません。',
  },
);

import {defineMessages} from '../defineMessages';

export const backup = defineMessages(
  {
    title: 'Backup',
    neverExported: 'Not exported yet',
    exportedToday: 'Last export today',
    exportedDaysAgo_one: 'Last export yesterday',
    exportedDaysAgo_other: 'Last export {{count, number}} days ago',
    storedCount_one: '{{count, number}} entry, kept on this phone',
    storedCount_other: '{{count, number}} entries, kept on this phone',
    export: 'Export',
    import: 'Import',
    preparing: 'Preparing the file…',
    saved: 'Exported {{fileName}}',
    failedTitle: 'The file could not be saved',
    failedMessage: 'Check that there is free space, or choose another location.',
  },
  {
    title: 'バックアップ',
    neverExported: 'まだ書き出していません',
    exportedToday: '前回の書き出し：今日',
    exportedDaysAgo_other: '前回の書き出し：{{count, number}}日前',
    storedCount_other: '{{count, number}}件の記録をこの端末に保存中',
    export: '書き出す',
    import: '読み込む',
    preparing: 'ファイルを準備しています…',
    saved: '{{fileName}} を書き出しました',
    failedTitle: 'ファイルを保存できませんでした',
    failedMessage: '空き容量を確認するか、別の保存先を選んでください。',
  },
);

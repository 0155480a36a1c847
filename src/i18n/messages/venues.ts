import {defineMessages} from '../defineMessages';

export const venues = defineMessages(
  {
    title: 'Manage venues',
    description:
      'Tap a venue to rename it. A hidden venue leaves the picker and keeps its entries.',
    empty: 'No venues yet',
    emptyMessage: 'A venue appears here once you save an entry for it.',
    hidden: 'Hidden',
    rename: 'Rename {{name}}',
    showInPicker: 'Show {{name}} in the picker',
    renameTitle: 'Rename venue',
    name: 'Venue name',
    nameRequired: 'Enter a name',
    mergeTitle: 'Merge these venues?',
    mergeMessage:
      '{{target}} already exists. All entries of {{source}} will move to it. This cannot be undone.',
    merge: 'Merge',
    merging: 'Merging…',
  },
  {
    title: '開催場の管理',
    description:
      'タップで名前を変更できます。非表示にした開催場は入力候補に出なくなりますが、記録は残ります。',
    empty: '開催場はまだありません',
    emptyMessage: '記録を保存すると、ここに表示されます。',
    hidden: '非表示',
    rename: '{{name}}の名前を変更',
    showInPicker: '{{name}}を入力候補に表示',
    renameTitle: '名前を変更',
    name: '開催場名',
    nameRequired: '名前を入力してください',
    mergeTitle: '統合しますか？',
    mergeMessage:
      '「{{target}}」はすでにあります。「{{source}}」の記録をすべて移動します。この操作は取り消せません。',
    merge: '統合',
    merging: '統合しています…',
  },
);

import {defineMessages} from '../defineMessages';

export const entries = defineMessages(
  {
    title: 'Entries',
    add: 'Add entry',
    empty: 'No entries yet – tap + to add',
    noMatches: 'Nothing to show for this filter',
    search: 'Search',
    searchPlaceholder: 'Memo or venue',
    noSearchMatches: 'No entries match “{{query}}”',
    noSearchMatchesMessage: 'Try fewer words, or part of a venue name.',
    importRecords: 'Import records',
    showAll: 'Show all entries',
    deleteTitle: 'Delete this entry?',
    deleteMessage: '{{venue}} on {{date}} ({{profit}}) will be deleted. This cannot be undone.',
  },
  {
    title: '一覧',
    add: '記録を追加',
    empty: 'まだ記録がありません\n＋をタップして追加',
    noMatches: 'この条件の記録はありません',
    search: '検索',
    searchPlaceholder: 'メモ・開催場',
    noSearchMatches: '「{{query}}」に一致する記録はありません',
    noSearchMatchesMessage: 'キーワードを減らすか、開催場名の一部でお試しください。',
    importRecords: '記録を読み込む',
    showAll: 'すべての記録を表示',
    deleteTitle: '記録を削除しますか？',
    deleteMessage: '{{date}} {{venue}}\n収支 {{profit}}\nこの操作は取り消せません。',
  },
);

import {defineMessages} from '../defineMessages';

export const common = defineMessages(
  {
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    delete: 'Delete',
    done: 'Done',
    ok: 'OK',
    remove: 'Remove {{name}}',
    retry: 'Retry',
    save: 'Save',
    today: 'Today',
    tooLong: 'Use {{maxLength, number}} characters or fewer',
  },
  {
    back: '戻る',
    cancel: 'キャンセル',
    close: '閉じる',
    delete: '削除',
    done: '完了',
    ok: 'OK',
    remove: '{{name}}を解除',
    retry: '再試行',
    save: '保存',
    today: '今日',
    tooLong: '{{maxLength, number}}文字以内で入力してください',
  },
);

import {defineMessages} from '../defineMessages';

export const privacy = defineMessages(
  {
    title: 'Privacy and licences',
    version: 'Version {{version}}',
    policyTitle: 'Your ledger stays with you',
    policy: {
      collection:
        'Homestretch has no account, advertising or analytics, and never connects to the internet.',
      files:
        'It opens only the files that you pick. An export is not encrypted and goes only where you send it. Your phone’s own backup may include the ledger.',
      deletion: 'Removing the app deletes the ledger from this phone, so export first.',
    },
    fontsAndIcons: 'Fonts and icons',
    software: 'Open-source software',
    softwareMessage:
      'Built with {{names}} and other open-source software, each under its own licence.',
  },
  {
    title: 'プライバシーとライセンス',
    version: 'バージョン {{version}}',
    policyTitle: '記録は端末の中に保存されます',
    policy: {
      collection:
        'アカウント登録、広告、利用状況の収集はありません。インターネットにも接続しません。',
      files:
        '開くのは選択したファイルだけです。書き出したファイルは暗号化されず、指定した場所にだけ保存されます。端末のバックアップ機能に記録が含まれる場合があります。',
      deletion: 'アプリを削除すると端末内の記録も消えます。先に書き出してください。',
    },
    fontsAndIcons: 'フォントとアイコン',
    software: 'オープンソースソフトウェア',
    softwareMessage: '{{names}} などを、それぞれのライセンスに基づいて使用しています。',
  },
);

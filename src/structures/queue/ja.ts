import type { Translation } from '@/i18n/message';

import type { en } from './en';

const check = 'キューが空ならば 中止';

export const ja: Translation<typeof en> = {
  name: 'キュー',
  summary: '先に入れたものから取り出す',
  emptyHint: '値を追加して始めましょう',
  buttons: { enqueue: 'エンキュー', dequeue: 'デキュー', front: '先頭を参照' },
  say: {
    empty: '**キューは空です。**先に値をエンキューしてください。',
    full: '**キューは満杯です**（上限%{limit}個）。デキューすると空きができます。',
    arrive: '**%{value} が来ました。**rear を次の空きへ進めます。',
    joined: '**%{value} を末尾に追加しました。**%{ahead} の後ろで順番を待ちます。',
    joinedFirst: '**%{value} を追加しました。**今は先頭でも末尾でもあります。',
    leave: '**いちばん長く待った %{value}** から出ていきます。',
    newFront: '**front を %{next} の位置へ進めます。**値は動かしません。',
    dequeued: '**%{value} を取り出しました。**front が進むだけで、値をずらす必要はありません。',
    dequeuedLast: '**%{value} を取り出しました。**キューは空になりました。',
    look: '**front が指す位置**を見ます。',
    peeked: '**先頭は %{value} です。**値は取り出しません。',
    wayIn: '入口',
    wayOut: '出口',
    outputs: '取り出した値',
    frontItem: '%{value}、キューの先頭',
    item: '%{value}、先頭から%{place}番目',
    rearItem: '%{value}、先頭から%{place}番目、キューの末尾',
  },
  code: {
    enqueue: {
      check: 'キューが満杯ならば 中止',
      advance: 'rear ← (rear + 1) mod 12',
      store: 'queue[rear] ← 値',
    },
    dequeue: { check, read: '値 ← queue[front]', advance: 'front ← (front + 1) mod 12', answer: '値を返す' },
    front: { check, answer: 'queue[front] を返す' },
  },
  examples: {
    firstFirst: {
      title: '先入れ先出し',
      watch: '7 は入口から入り、出口からは最初に来た 12 が出ていきます。',
    },
    order: { title: '順序を保つ', watch: '1、2、3 の順に入れると、1、2、3 の順に出てきます。' },
    turns: {
      title: 'ラウンドロビン',
      watch: '少し実行しては末尾に並び直します。2回交代すると、次は 3 の番です。',
    },
    worst: { title: '最悪の場合：末尾の値', watch: '末尾の 9 は、前の3個がすべて出るまで待ちます。' },
  },
};

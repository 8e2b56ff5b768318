import type { Translation } from '@/i18n/message';

import type { en } from './en';

const readTop = { check: 'スタックが空ならば 中止', read: '値 ← stack[top]' };

export const ja: Translation<typeof en> = {
  name: 'スタック',
  summary: '後に入れたものから取り出す',
  emptyHint: '値を追加して始めましょう',
  buttons: { push: 'プッシュ', pop: 'ポップ', peek: '参照' },
  say: {
    empty: '**スタックは空です。**先に値をプッシュしてください。',
    full: '**スタックは満杯です**（上限%{limit}個）。ポップすると空きができます。',
    makeRoom: '**top を添字 %{index} へ進めます。**',
    pushed: '**%{value} を %{below} の上に積みました。**次に取り出されるのはこの値です。',
    pushedFirst: '**%{value} を底に積みました。**今はここが頂上です。',
    take: '**頂上の %{value}** から取り出します。',
    popped: '**最後に積んだ %{value} を取り出しました。**頂上は %{below} に戻ります。',
    poppedLast: '**%{value} を取り出しました。**スタックは空になりました。',
    look: '**頂上（添字 %{index}）を見ます。**',
    peeked: '**頂上は %{value} です。**値は取り出しません。',
    outputs: '取り出した値',
    item: '%{value}、添字 %{index}',
    topItem: '%{value}、添字 %{index}、スタックの頂上',
  },
  code: {
    push: { check: 'スタックが満杯ならば 中止', raise: 'top ← top + 1', store: 'stack[top] ← 値' },
    pop: { ...readTop, lower: 'top ← top − 1', answer: '値を返す' },
    peek: { ...readTop, answer: '値を返す' },
  },
  examples: {
    lastFirst: { title: '後入れ先出し', watch: '最後に積んだ 7 が、最初に取り出されます。' },
    reverse: { title: '順序を逆にする', watch: '1、2、3 の順に積むと、3、2、1 の順に出てきます。' },
    polish: {
      title: '逆ポーランド表記法',
      watch: '3 4 + 2 × では、演算子ごとに2つ取り出して結果を積みます。答えは 14 です。',
    },
    worst: { title: '最悪の場合：底の値', watch: '底の 9 を取り出すには、先に上の4個をすべてポップします。' },
  },
};

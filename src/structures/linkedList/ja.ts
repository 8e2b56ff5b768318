import type { Translation } from '@/i18n/message';

import type { en } from './en';

const relink = {
  create: 'node ← 新しいノード(値)',
  point: 'node.next ← prev.next',
  swing: 'prev.next ← node',
};

export const ja: Translation<typeof en> = {
  name: '連結リスト',
  summary: 'ノードをポインタでつなぐ',
  emptyHint: '値を追加して始めましょう',
  buttons: {
    insertHead: '先頭に\n挿入',
    insertTail: '末尾に\n挿入',
    insertAt: '添字で\n挿入',
    deleteValue: '値を\n削除',
    search: '探索',
  },
  say: {
    empty: '**リストは空です。**先に値を挿入してください。',
    full: '**リストは満杯です**（上限%{limit}個）。値を削除すると空きができます。',
    pass: '**ポインタをたどり、添字 %{index} の %{node} へ進みます。**途中は飛ばせません。',
    reachPrev: '**添字 %{index} の %{node} で止まります。**この直後に挿入します。',
    reachTail: '**%{node} の次は null** なので、ここが末尾です。',
    create: '**%{value} のノードを作ります。**まだつながっていません。',
    pointAtNext: '後ろを見失わないよう、**先に %{value} を %{next} につなぎます。**',
    pointAtNull: '後ろにノードはないので、**%{value} の次を null にします。**',
    swing: '**次に %{prev} のポインタを %{value} へ書き換えます。**',
    newHead: '**%{value} が先頭になりました。**リストをたどる必要はありません。',
    newTail: '**%{value} が末尾になりました。**末尾までたどる分、手間がかかります。',
    inserted: '**%{value} が添字 %{index} に入りました。**設定したポインタは2つだけです。',
    differs: '**%{node} は %{value} ではない**ので、次へ進みます。',
    found: '**%{value} が見つかりました。**先頭から数えた添字は %{index} です。',
    missing: 'null に着きました。**%{value} はリストにありません。**',
    bypass: '%{value} を飛ばして、**%{prev} のポインタを %{next} へ書き換えます。**',
    deleted: '**%{value} を削除しました。**もうどこからも指されていません。',
    node: '%{value}、添字 %{index}、次は %{next}',
    lastNode: '%{value}、添字 %{index}、末尾、次は null',
  },
  code: {
    insertHead: { create: relink.create, point: 'node.next ← head', swing: 'head ← node' },
    insertTail: {
      start: 'prev ← 先頭のノード（空なら head）',
      loop: 'prev.next が null でない間',
      walk: '  prev ← prev.next',
      ...relink,
    },
    insertAt: {
      start: 'prev ← 先頭のノード（i = 0 なら head）',
      loop: 'i − 1 回繰り返す',
      walk: '  prev ← prev.next',
      ...relink,
    },
    deleteValue: {
      start: 'prev ← head',
      loop: '先頭から順に、各 node について',
      compare: '  node.value = 値 ならば',
      bypass: '    prev.next ← node.next',
      free: '    node を解放して終了',
      walk: '  prev ← node',
      missing: '「見つからない」と知らせる',
    },
    search: {
      start: 'node ← head',
      loop: 'node が null でない間',
      compare: '  node.value = 値 ならば node を返す',
      walk: '  node ← node.next',
      missing: '「見つからない」を返す',
    },
  },
  examples: {
    relink: {
      title: '途中に挿入する',
      watch: '順番が大切です。20 を 27 につないでから、14 のポインタを書き換えます。',
    },
    bypass: { title: '飛ばして削除する', watch: 'ポインタを1つ書き換えて 27 を飛ばすだけで、削除できます。' },
    ends: {
      title: '先頭と末尾の違い',
      watch: '先頭にはすぐ挿入できますが、末尾に挿入するには全ノードをたどります。',
    },
    worst: { title: '最悪の場合：値がない', watch: '99 がないと分かるのは、8個すべてを調べた後です。' },
  },
};

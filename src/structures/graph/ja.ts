import type { Translation } from '@/i18n/message';

import type { en } from './en';

const scan = 'a のリストから b を探す';
const loop = 'a のリストの各 b について';

export const ja: Translation<typeof en> = {
  name: 'グラフ',
  summary: '頂点と辺でつながりを表す',
  emptyHint: '頂点を追加して始めましょう',
  companion: 'BFS / DFS',
  buttons: {
    addNode: '頂点を\n追加',
    addEdge: '辺を\n追加',
    removeNode: '頂点を\n削除',
    removeEdge: '辺を\n削除',
    showNeighbours: '隣接\n頂点',
  },
  say: {
    empty: '**グラフは空です。**先に頂点を追加してください。',
    full: '**グラフは満杯です**（上限%{limit}個）。頂点を削除すると空きができます。',
    pickNode: 'グラフにある頂点を選んでください。',
    added: '**頂点 %{node} を追加しました。**辺はまだありません。ドラッグで動かせます。',
    selfLoop: '**%{a} を自分自身とは結べません。**別々の頂点を選んでください。',
    scan: '%{a} に隣接する頂点の中から、**%{b} を探します。**',
    duplicate: '**%{a} と %{b} はすでに結ばれています。**辺に向きはありません。',
    joined: '**%{a} と %{b} を辺で結びました。**互いの隣接リストに入ります。',
    noEdge: '**%{a} と %{b} の間に辺がない**ので、削除できません。',
    foundEdge: '**辺 %{a}–%{b} が見つかりました。**',
    parted: '**辺 %{a}–%{b} を削除しました。**頂点はどちらも残ります。',
    edgesFirst: '**%{a} には辺が%{count}本あります。**頂点より先に、辺を削除します。',
    noEdges: '**%{a} には辺がない**ので、そのまま削除できます。',
    cut: '**辺 %{a}–%{b}** を、両方の隣接リストから削除します。',
    removed: '**頂点 %{a} と、その辺%{count}本を削除しました。**',
    removedLone: '**頂点 %{a} を削除しました。**ほかの頂点は変わりません。',
    openRow: '**%{a} につながる辺**を順にたどります。',
    reach: '**%{a} と %{b} の間に辺がある**ので、%{b} は %{a} に隣接しています。',
    neighbours: '**%{a} に隣接する頂点は %{neighbours} です。**次数は %{count} です。',
    alone: '**%{a} に隣接する頂点はありません。**次数は 0 です。',
    row: '隣接リスト',
    edges: '辺 %{count}本',
    node: '頂点 %{a}、%{neighbours} に隣接',
    loneNode: '頂点 %{a}、辺なし',
  },
  code: {
    addNode: { name: '名前 ← 未使用の最初の文字', add: 'その名前で空のリストを作る' },
    addEdge: {
      loop: 'a = b ならば 中止',
      scan,
      refuse: '見つかれば 中止',
      link: 'a と b を互いのリストに追加する',
    },
    removeEdge: { scan, refuse: '見つからなければ 中止', unlink: 'a と b を互いのリストから外す' },
    removeNode: { loop, unlink: '  b のリストから a を外す', remove: 'a とそのリストを削除する' },
    showNeighbours: { loop, visit: '  b を出力する', degree: '次数 ← a のリストの長さ' },
  },
  examples: {
    neighbours: {
      title: '隣接する頂点',
      watch: 'B に隣接する頂点は3つです。D へはたどり着けますが、隣接はしていません。',
    },
    bothWays: { title: '辺に向きはない', watch: 'A と D を辺で結ぶと、D の隣接リストにも A が現れます。' },
    bridge: { title: '橋を切る', watch: '辺 B–C は唯一の通り道です。削除するとグラフが2つに分かれます。' },
    worst: {
      title: '最悪の場合：完全グラフ',
      watch: 'A はほかのすべての頂点と隣接しているので、先に5本の辺を削除します。',
    },
  },
};

import type { Translation } from '@/i18n/message';

import type { en } from './en';

const siftDown = {
  pick: '  c ← 上に来るべき方の子',
  compare: '  a[i] と a[c] の順序が正しければ 終了',
  swap: '  a[i] と a[c] を交換し、i ← c',
};
const done = 'ヒープの条件が成り立つ';

export const ja: Translation<typeof en> = {
  name: 'ヒープ',
  summary: '最小値や最大値がいつも根に',
  emptyHint: '値を追加して始めましょう',
  companion: 'ヒープソート',
  buttons: { insert: '挿入', extractTop: '根を取り出す', setMode: 'ヒープの種類', min: '最小', max: '最大' },
  say: {
    empty: '**ヒープは空です。**先に値を挿入してください。',
    full: '**ヒープは満杯です**（上限%{limit}個）。根を取り出すと空きができます。',
    first: 'ヒープが空だったので、**%{value} が根になりました。**',
    append: '木に隙間を作らないよう、**%{value} を末尾（添字 %{index}）に置きます。**',
    minRises: '**%{value} は親の %{parent} より小さい**ので、上へ移動します。',
    maxRises: '**%{value} は親の %{parent} より大きい**ので、上へ移動します。',
    minRests: '**%{value} は親の %{parent} 以上**なので、ここで止まります。',
    maxRests: '**%{value} は親の %{parent} 以下**なので、ここで止まります。',
    swap: '**%{rising} と %{sinking} を交換します**（添字 %{child} と %{parent}）。',
    stayed: '**%{value} を添字 %{index} に追加しました。**交換は不要です。',
    climbed: '%{count}回の交換で、**%{value} が添字 %{index} まで上がりました。**',
    reachedRoot: '%{count}回の交換で、**%{value} が根まで上がりました。**',
    minTake: '**根の %{value} を取り出します。**最小値はいつも根にあります。',
    maxTake: '**根の %{value} を取り出します。**最大値はいつも根にあります。',
    tookLast: '**%{value} を取り出しました。**ヒープは空になりました。',
    fillRoot: '木に隙間を作らないよう、**末尾の %{last} を根へ移します。**',
    minChild: '子の %{left} と %{right} を比べ、**小さい方の %{child} を選びます。**',
    maxChild: '子の %{left} と %{right} を比べ、**大きい方の %{child} を選びます。**',
    tie: '**子はどちらも %{child}** なので、左の子を選びます。',
    minSinks: '**%{value} は子の %{child} より大きい**ので、下へ移動します。',
    maxSinks: '**%{value} は子の %{child} より小さい**ので、下へ移動します。',
    minStays: '**%{value} は子の %{child} 以下**なので、ここで止まります。',
    maxStays: '**%{value} は子の %{child} 以上**なので、ここで止まります。',
    minExtracted: '**%{value} を取り出しました。**残りの最小値 %{root} が根になりました。',
    maxExtracted: '**%{value} を取り出しました。**残りの最大値 %{root} が根になりました。',
    minRule: '**最小ヒープに切り替えます。**親の値が子の値以下になるようにします。',
    maxRule: '**最大ヒープに切り替えます。**親の値が子の値以上になるようにします。',
    repair: '根へ向かって順に、**添字 %{index} の %{value} を調べます。**',
    minRebuilt: '**最小ヒープに再構成しました。**根は最小値の %{root} です。',
    maxRebuilt: '**最大ヒープに再構成しました。**根は最大値の %{root} です。',
    array: '配列',
    outputs: '取り出した値',
    root: '%{value}、添字 0、根',
    leftChild: '%{value}、添字 %{index}、%{parent} の左の子',
    rightChild: '%{value}、添字 %{index}、%{parent} の右の子',
  },
  code: {
    insert: {
      append: 'i ← n; a[i] ← 値; n ← n + 1',
      loop: 'i に親 p がある間',
      compare: '  a[p] と a[i] の順序が正しければ 終了',
      swap: '  a[i] と a[p] を交換し、i ← p',
      done,
    },
    extractTop: {
      take: 'top ← a[0]',
      fill: '末尾の値を a[0] へ移し、i ← 0',
      loop: 'i に子がある間',
      ...siftDown,
      done: 'top を返す',
    },
    setMode: { rule: '最小と最大を切り替える', loop: '最後の親から順に、各 i で繰り返す', ...siftDown, done },
  },
  examples: {
    upHeap: { title: 'アップヒープ', watch: '末尾に置いた 4 が 8 と入れ替わり、3 の下で止まります。' },
    downHeap: {
      title: 'ダウンヒープ',
      watch: '3 を取り出すと 12 が根へ移り、小さい方の子と交換しながら下がります。',
    },
    sort: { title: 'ヒープで整列する', watch: '根を取り出し続けると、2、4、7、9 と昇順に並びます。' },
    rebuild: { title: '最小から最大へ', watch: '下の親から順に直していくと、12 が根になります。' },
    worst: {
      title: '最悪の場合：新しい最小値',
      watch: '1 は根まで上がりますが、それでも交換は3回だけです。',
    },
  },
};

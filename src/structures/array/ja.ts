import type { Translation } from '@/i18n/message';

import type { en } from './en';

const locate = { check: 'i が 0〜n − 1 の範囲外ならば 中止', locate: '位置 ← a の先頭 + i × 要素の大きさ' };

export const ja: Translation<typeof en> = {
  name: '配列',
  summary: '添字でどこへでも直接アクセス',
  emptyHint: '値を追加して始めましょう',
  buttons: { insert: '挿入', delete: '削除', get: '参照', set: '更新' },
  say: {
    empty: '**配列は空です。**先に値を挿入してください。',
    full: '**配列は満杯です**（上限%{limit}個）。値を削除すると空きができます。',
    occupied: '**添字 %{index} は使用中です。**%{value} を入れるため、末尾から順にずらします。',
    free: '**添字 %{index} は末尾の次**で、空いています。',
    shiftRight: '**%{item} を添字 %{from} から %{to} へずらします。**これで添字 %{from} が空きます。',
    shiftLeft: '**%{item} を添字 %{from} から %{to} へずらし**、空きを詰めます。',
    inserted: '**%{value} を添字 %{index} に挿入しました。**ずらした要素は%{count}個です。',
    appended: '**%{value} を添字 %{index} に挿入しました。**末尾なので、ずらす必要はありません。',
    takeOut: '**添字 %{index} から %{value} を取り除きます。**その場所が空きます。',
    deleted: '**%{value} を削除しました。**空きを詰めるために%{count}個ずらしました。',
    deletedLast: '**%{value} を削除しました。**末尾なので、ずらす必要はありません。',
    jump: '位置を計算して、**添字 %{index} に直接アクセスします。**',
    got: '**添字 %{index} の値は %{value} です。**探さずに1回で参照できます。',
    replaced: '**添字 %{index} の値を %{old} から %{value} に更新しました。**ほかの要素は動きません。',
    item: '%{value}、添字 %{index}',
  },
  code: {
    insert: {
      loop: 'j を n − 1 から i まで1ずつ減らす',
      shift: '  a[j + 1] ← a[j]',
      store: 'a[i] ← 値',
      grow: 'n ← n + 1',
    },
    delete: {
      take: 'a[i] を取り除く',
      loop: 'j を i + 1 から n − 1 まで1ずつ増やす',
      shift: '  a[j − 1] ← a[j]',
      shrink: 'n ← n − 1',
    },
    get: { ...locate, read: 'その位置の値を返す' },
    set: { ...locate, write: 'その位置に値を書き込む' },
  },
  examples: {
    makeRoom: { title: '場所を空ける', watch: '9 を入れる前に、3個の値を後ろから順に右へずらします。' },
    jump: { title: 'ランダムアクセス', watch: '添字 1 にも添字 9 にも、同じように1回でアクセスできます。' },
    closeGap: { title: '空きを詰める', watch: '8 を削除すると、後ろの3個が左へずれます。' },
    append: { title: '最良の場合：末尾に挿入', watch: '末尾に 42 を追加するときは、何もずらしません。' },
    worst: { title: '最悪の場合：先頭に挿入', watch: '添字 0 に 1 を入れるには、8個すべてをずらします。' },
  },
};

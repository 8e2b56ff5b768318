import type { Translation } from '@/i18n/message';

import type { en } from './en';

const lookUp = {
  sum: '合計 ← キーの文字コードの和',
  mod: 'b ← 合計 mod 8',
  loop: 'バケット b の各 entry について',
  compare: '  entry.key = キー ならば',
};

export const ja: Translation<typeof en> = {
  name: 'ハッシュ表',
  summary: 'キーから格納場所を計算',
  emptyHint: 'キーを追加して始めましょう',
  buttons: { put: '格納', get: '参照', remove: '削除' },
  say: {
    empty: '**ハッシュ表は空です。**先にキーを格納してください。',
    full: '**ハッシュ表は満杯です**（上限%{limit}個）。キーを削除すると空きができます。',
    codes: '**「%{key}」を文字コードに変換します。**',
    sum: '**文字コードの合計は %{sum} です。**',
    remainder: '**%{sum} を8で割った余りは %{bucket}** なので、バケット %{bucket} を使います。',
    jump: '**「%{key}」はバケット %{bucket} へ**直接向かいます。',
    jumpToEmpty: '**「%{key}」はバケット %{bucket} へ**向かいます。中は空です。',
    differs: '**「%{other}」は「%{key}」と違う**ので、次へ進みます。',
    same: '**キーが「%{key}」と一致しました。**',
    stored: '**「%{key}」をバケット %{bucket} に格納しました。**',
    chained: 'バケット %{bucket} で**衝突**したので、「%{key}」を「%{other}」の後ろにつなぎました。',
    replaced: '**「%{key}」はすでにある**ので、値を %{value} に更新しました。',
    cleared: '**「%{key}」はすでにある**ので、値のない状態に更新しました。',
    got: '**「%{key}」の値は %{value} です。**調べたのはバケット %{bucket} だけです。',
    gotBare: '**「%{key}」はバケット %{bucket} にあります。**値はありません。',
    missing: 'バケット %{bucket} にないので、**「%{key}」は表にありません。**',
    unlink: '**「%{key}」をチェインから外します。**',
    removed: '**「%{key}」をバケット %{bucket} から削除しました。**',
    rule: 'バケット = 文字コードの合計 mod 8',
    load: '負荷率 %{load}',
    entry: 'キー %{key}、値 %{value}、バケット %{bucket} の%{place}番目',
    bareEntry: 'キー %{key}、値なし、バケット %{bucket} の%{place}番目',
  },
  code: {
    put: { ...lookUp, replace: '    entry.value ← 値 として終了', append: 'バケット b の末尾に追加する' },
    get: { ...lookUp, answer: '    entry.value を返す', missing: '「見つからない」を返す' },
    remove: { ...lookUp, unlink: '    entry を外して終了', missing: '「見つからない」と知らせる' },
  },
  examples: {
    collision: {
      title: '衝突とシノニム',
      watch: '「ba」と「ab」は合計が同じなので、どちらもバケット 3 に入ります。',
    },
    direct: {
      title: '1回で見つける',
      watch: '場所はキーから分かるので、「sun」は1回の比較で見つかります。',
    },
    replace: {
      title: '同じキーをもう一度',
      watch: '「dog」をもう一度格納すると、キーは増えずに値だけが変わります。',
    },
    worst: {
      title: '最悪の場合：すべて衝突',
      watch: 'tea、eat、ate はすべて衝突し、最後のキーには3回の比較が必要です。',
    },
  },
};

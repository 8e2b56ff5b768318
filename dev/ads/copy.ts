import type { Locale } from '@/i18n/message';

interface AdCopy {
  pitch: string;
  headline: string;
  body: string;
  sample: string;
  carryOn: string;
}

export const AD_COPY: Record<Locale, AdCopy> = {
  en: {
    pitch: 'Sorting and searching, step by step',
    headline: 'Now watch the algorithms dance',
    body: 'Heap sort, quicksort, BFS and DFS, one step at a time, on your own values.',
    sample: 'Sample ad',
    carryOn: 'Back to Nodori',
  },
  ja: {
    pitch: '整列と探索を、1ステップずつ',
    headline: '次は、\nアルゴリズムの番です',
    body: 'ヒープソート、幅優先探索、深さ優先探索。自分で選んだ値で、1ステップずつ確かめられます。',
    sample: 'サンプル広告',
    carryOn: 'Nodori に戻る',
  },
};

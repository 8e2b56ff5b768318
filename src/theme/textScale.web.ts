import { useState } from 'react';

const DEFAULT_ROOT_SIZE = 16;

/** In rem, so that text follows the browser's text size. React Native's types know only numbers. */
export const textSize = (dp: number): number => `${dp / DEFAULT_ROOT_SIZE}rem` as unknown as number;

export function useTextScale(): number {
  const [rootSize] = useState(() => parseFloat(getComputedStyle(document.documentElement).fontSize));
  return rootSize / DEFAULT_ROOT_SIZE;
}

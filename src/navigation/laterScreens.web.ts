import { createElement, use, type ComponentType } from 'react';

import { loadOnce } from '@/platform/loadOnce';

import type { LaterScreens } from './laterScreens';

/** A file of their own, so that Home does not wait for them. */
export const loadLaterScreens = loadOnce(() => import('@/screens/beyondHome'));

export function laterScreen(name: keyof LaterScreens): ComponentType {
  return function LaterScreen(props) {
    return createElement(use(loadLaterScreens())[name] as ComponentType, props);
  };
}

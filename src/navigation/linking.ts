import type { LinkingOptions } from '@react-navigation/native';

import { STRUCTURES } from '@/structures';

import type { Routes } from './routes';

type Route = { [Name in keyof Routes]: { name: Name; params?: Routes[Name] } }[keyof Routes];

/** The screens over Home that a path opens. `/linked-list` and `/LinkedList/` are both `/linkedList`. */
export function routesFor(path: string): Route[] {
  const address = path
    .split(/[?#]/)[0]
    .toLowerCase()
    .replace(/[-_]/g, '')
    .split('/')
    .filter(Boolean)
    .join('/');
  if (address === 'settings') return [{ name: 'Settings' }];
  if (address === 'about' || address === 'settings/about') return [{ name: 'Settings' }, { name: 'About' }];

  for (const { kind } of STRUCTURES) {
    const visualizer: Route = { name: 'Visualizer', params: { kind } };
    if (address === kind.toLowerCase()) return [visualizer];
    if (address === `${kind.toLowerCase()}/explanation`)
      return [visualizer, { name: 'Explanation', params: { kind } }];
  }
  return [];
}

export const linking: LinkingOptions<Routes> = {
  prefixes: ['nodori://'],
  config: {
    screens: {
      Home: '',
      Settings: 'settings',
      About: 'about',
      Visualizer: ':kind',
      Explanation: ':kind/explanation',
    },
  },
  getStateFromPath: (path) => ({ routes: [{ name: 'Home' }, ...routesFor(path)] }),
  // With no action, a link replaces the whole stack, so Home is beneath it whatever was open.
  getActionFromState: () => undefined,
};

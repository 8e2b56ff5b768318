import * as screens from '@/screens/beyondHome';

export type LaterScreens = typeof screens;

/** A phone has every screen in its one bundle. */
export const loadLaterScreens = async (): Promise<LaterScreens> => screens;

export const laterScreen = <Name extends keyof LaterScreens>(name: Name): LaterScreens[Name] => screens[name];

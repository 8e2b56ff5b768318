import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { View } from 'react-native';

import type { KeyMap } from './useKeys';

/** Fields and sheets keep all their keys, and a working control keeps the space bar. */
function isSpokenFor({ key, target }: KeyboardEvent): boolean {
  if (document.querySelector('[aria-modal]')) return true;
  const owners =
    key === ' '
      ? 'input, textarea, :is(button, [role=tab], [role=radio]):not([aria-disabled=true])'
      : 'input, textarea';
  return target instanceof Element && target.closest(owners) !== null;
}

/** Listens on the whole page, or only `within` one view while it has the focus. */
export function useKeys(keys: KeyMap, within?: RefObject<View | null>): void {
  const onKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const action = keys[event.key];
    if (!action || event.altKey || event.ctrlKey || event.metaKey) return;
    if (within ? !Object.is(event.target, within.current) : isSpokenFor(event)) return;
    event.preventDefault();
    event.stopPropagation();
    action();
  });

  useEffect(() => {
    // Captured, since a pressable swallows its keys. The window hears first, so a view wins over the page.
    const source: GlobalEventHandlers = within ? window : document;
    const listener = (event: KeyboardEvent): void => onKeyDown(event);
    source.addEventListener('keydown', listener, true);
    return () => source.removeEventListener('keydown', listener, true);
  }, [within]);
}

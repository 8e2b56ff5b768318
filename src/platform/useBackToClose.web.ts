import { useEffect, useEffectEvent } from 'react';

/** While mounted, holds a copy of the current history entry, so the browser's back closes the sheet first. */
export function useBackToClose(onClose: () => void): void {
  const close = useEffectEvent(onClose);
  useEffect(() => {
    let isPopped = false;
    const onPop = (): void => {
      isPopped = true;
      close();
    };
    history.pushState(history.state, '');
    addEventListener('popstate', onPop);
    return () => {
      removeEventListener('popstate', onPop);
      if (!isPopped) history.back();
    };
  }, []);
}

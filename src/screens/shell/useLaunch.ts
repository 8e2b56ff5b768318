import { useEffect, useState } from 'react';

import type { Locale } from '@/i18n/message';
import { useDeviceLocale } from '@/i18n/useDeviceLocale';
import { loadSavedData } from '@/store/session';
import { loadFonts } from '@/theme/fonts';

/** The language to show, once its fonts and the saved data are in. Until then the splash stays up. */
export function useLaunch(): Locale | undefined {
  const wanted = useDeviceLocale();
  const [ready, setReady] = useState<Locale>();
  const [hasData, setHasData] = useState(false);

  useEffect(() => {
    void loadSavedData().then(() => setHasData(true));
  }, []);

  useEffect(() => {
    let isCurrent = true;
    const show = (): void => void (isCurrent && setReady(wanted));
    // Without its fonts the app still works, in the system's.
    loadFonts(wanted).then(show, show);
    return () => {
      isCurrent = false;
    };
  }, [wanted]);

  return hasData ? ready : undefined;
}

import { useLayoutEffect, type ReactNode } from 'react';

import { useTranslator } from '@/i18n/useTranslator';
import { useTheme } from '@/theme/useTheme';

/** Makes the page round the app, and the browser's own bars, follow its theme and language. */
export function SystemBars(): ReactNode {
  const { isDark, colors } = useTheme();
  const { locale } = useTranslator();
  useLayoutEffect(() => {
    document.documentElement.lang = locale;
    document.documentElement.dataset.appearance = isDark ? 'dark' : 'light';
  }, [locale, isDark]);
  return <meta name="theme-color" content={colors.background} />;
}

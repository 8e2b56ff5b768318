import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { Locale } from '@/i18n/message';
import { ActiveLocale } from '@/i18n/useTranslator';
import { useDeviceReducedMotion } from '@/platform/useDeviceReducedMotion';
import { useSettings } from '@/store/settings';
import { lantern, washi } from '@/theme/themes';
import { ActiveTheme, ReducedMotion } from '@/theme/useTheme';

/** Provides the language, theme and motion that follow from the device and Settings. */
export function Surroundings({ locale, children }: { locale: Locale; children: ReactNode }): ReactNode {
  const deviceScheme = useColorScheme();
  const deviceReducesMotion = useDeviceReducedMotion();
  const { appearance, reducedMotion } = useSettings();
  const isDark = (appearance === 'system' ? deviceScheme : appearance) === 'dark';

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ActiveLocale value={locale}>
        <ActiveTheme value={isDark ? lantern : washi}>
          <ReducedMotion value={reducedMotion || deviceReducesMotion}>{children}</ReducedMotion>
        </ActiveTheme>
      </ActiveLocale>
    </SafeAreaProvider>
  );
}

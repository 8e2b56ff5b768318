import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { engine } from '@/canvas/Easel';
import { RootStack } from '@/navigation/RootStack';
import { keepForOffline } from '@/platform/keepForOffline';
import { SystemBars } from '@/platform/SystemBars';
import { CrashScreen } from '@/screens/shell/CrashScreen';
import { Surroundings } from '@/screens/shell/Surroundings';
import { ToastHost } from '@/screens/shell/ToastHost';
import { useLaunch } from '@/screens/shell/useLaunch';
import { adProvider } from '@/services/ads/plugged';
import { closePlayback } from '@/store/playback';

void preventAutoHideAsync();

function onFirstScreen(): void {
  hideSplash();
  // The canvas engine loads behind Home. If that fails, the first drawing offers to try again.
  engine.load().then(keepForOffline, keepForOffline);
}

export function App(): ReactNode {
  const locale = useLaunch();
  if (!locale) return null;

  const AdOverlay = adProvider?.Overlay;
  return (
    <Surroundings locale={locale}>
      <SystemBars />
      <ErrorBoundary FallbackComponent={CrashScreen} onError={hideSplash} onReset={closePlayback}>
        <RootStack onReady={onFirstScreen} />
        <ToastHost />
      </ErrorBoundary>
      <ErrorBoundary fallback={null}>{AdOverlay && <AdOverlay />}</ErrorBoundary>
    </Surroundings>
  );
}

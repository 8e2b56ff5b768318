import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { loadEngine } from '@/canvas/Easel';
import { loadLaterScreens } from '@/navigation/laterScreens';
import { RootStack } from '@/navigation/RootStack';
import { keepForOffline } from '@/platform/keepForOffline';
import { forgetFailedLoads } from '@/platform/loadOnce';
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
  // The rest loads behind Home. If that fails, the first screen to need it offers to try again.
  void Promise.allSettled([loadLaterScreens(), loadEngine()]).then(keepForOffline);
}

function startOver(): void {
  closePlayback();
  forgetFailedLoads();
}

export function App(): ReactNode {
  const locale = useLaunch();
  if (!locale) return null;

  const AdOverlay = adProvider?.Overlay;
  return (
    <Surroundings locale={locale}>
      <SystemBars />
      <ErrorBoundary FallbackComponent={CrashScreen} onError={hideSplash} onReset={startOver}>
        <RootStack onReady={onFirstScreen} />
        <ToastHost />
      </ErrorBoundary>
      <ErrorBoundary fallback={null}>{AdOverlay && <AdOverlay />}</ErrorBoundary>
    </Surroundings>
  );
}

import { Suspense, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Problem } from '@/components/Problem';
import { useTranslator } from '@/i18n/useTranslator';
import { forgetFailedLoads } from '@/platform/loadOnce';
import { useTheme } from '@/theme/useTheme';

function CanvasProblem({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslator();
  return <Problem title={t('stage.failedTitle')} body={t('stage.failedBody')} onRetry={resetErrorBoundary} />;
}

/** Stands in for a drawing while the engine loads, and offers to try again if it fails. */
export function CanvasBoundary({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslator();
  const { colors } = useTheme();
  const loading = (
    <ActivityIndicator aria-label={t('stage.loading')} color={colors.brand} style={StyleSheet.absoluteFill} />
  );
  return (
    <ErrorBoundary FallbackComponent={CanvasProblem} onReset={forgetFailedLoads}>
      <Suspense fallback={loading}>{children}</Suspense>
    </ErrorBoundary>
  );
}

import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { Problem } from '@/components/Problem';
import { Screen } from '@/components/Screen';
import { useTranslator } from '@/i18n/useTranslator';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslator();
  return (
    <Screen>
      <Problem title={t('app.crashTitle')} body={t('app.crashBody')} onRetry={resetErrorBoundary} />
    </Screen>
  );
}

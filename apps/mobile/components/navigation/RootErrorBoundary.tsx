import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { ErrorState, ScrollScreen } from '../ui';

export function RootErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <ScrollScreen>
      <ErrorState error={error} onRetry={retry} />
    </ScrollScreen>
  );
}

import './global.css';
import { QueryClientProvider } from '@tanstack/react-query';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '@/components/error-boundary';
import { OverlayHost } from '@/components/overlay-host';
import { queryClient } from '@/hooks/query-client';
import { SessionGate } from '@/screens/session/session-gate';
import { AppTheme } from '@/styles/app-theme';

export function App() {
  return (
    <QueryClientProvider client={queryClient}>
      <SafeAreaProvider>
        <AppTheme>
          <ErrorBoundary>
            <SessionGate />
          </ErrorBoundary>
          <OverlayHost />
        </AppTheme>
      </SafeAreaProvider>
    </QueryClientProvider>
  );
}

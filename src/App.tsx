import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { createQueryClient } from './database/hooks/queryClient';
import { SessionProvider } from './features/account/session/SessionProvider';
import { ArchiveGate } from './features/shell/ArchiveGate';
import { ErrorBoundary } from './features/shell/ErrorBoundary';
import { FailedWriteBanner } from './features/shell/FailedWriteBanner';
import { RootNavigator } from './navigation/RootNavigator';
import { ServicesContext, type Services } from './services/Services';
import { ThemeProvider } from './theme/ThemeProvider';

export function App({ services }: { services: Services }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const barStyle =
    useColorScheme() === 'dark' ? 'light-content' : 'dark-content';
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ThemeProvider>
              <StatusBar barStyle={barStyle} />
              <ErrorBoundary>
                <ArchiveGate>
                  <SessionProvider>
                    <RootNavigator />
                  </SessionProvider>
                  <FailedWriteBanner />
                </ArchiveGate>
              </ErrorBoundary>
            </ThemeProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}

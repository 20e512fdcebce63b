import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogProvider } from './components/overlays/DialogProvider';
import { ToastHost } from './components/overlays/ToastHost';
import { ThemeProvider } from './components/ThemeProvider';
import { assertPlatform } from './context/assertPlatform';
import { PdfReaderProvider } from './context/PdfReaderContext';
import { PlatformProvider } from './context/PlatformContext';
import { SettingsProvider } from './context/SettingsContext';
import { StoreProvider } from './context/StoreContext';
import { AppErrorBoundary } from './screens/errors/AppErrorBoundary';
import { RootStack } from './screens/navigation/RootStack';
import { createQueryClient } from './services/queryClient';

/** `platform` holds an implementation of each interface in context/interfaces/. */
export function App({ platform }) {
  assertPlatform(platform);
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <StatusBar style="light" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider>
            <PlatformProvider platform={platform}>
              <QueryClientProvider client={queryClient}>
                <SettingsProvider>
                  <AppErrorBoundary>
                    <StoreProvider>
                      <PdfReaderProvider>
                        <DialogProvider>
                          <RootStack />
                        </DialogProvider>
                      </PdfReaderProvider>
                    </StoreProvider>
                  </AppErrorBoundary>
                  <ToastHost />
                </SettingsProvider>
              </QueryClientProvider>
            </PlatformProvider>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

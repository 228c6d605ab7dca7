import { StatusBar } from 'expo-status-bar';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AccountGate } from './features/accounts/AccountGate';
import { ProfileGate } from './features/profiles/ProfileGate';
import { SyncProvider } from './features/sync/SyncProvider';
import { Navigation } from './navigation/Navigation';
import { KeyboardProvider } from './platform/keyboard';
import { forgetLink } from './platform/links';
import { GestureRoot } from './platform/sideways-drag';
import { ErrorBoundary } from './ui/ErrorBoundary';
import { ThemeProvider } from './ui/ThemeProvider';
import { ToastHost } from './ui/toast';

export function App() {
  return (
    <ThemeProvider>
      <GestureRoot>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <StatusBar style="auto" />
            <ErrorBoundary onReset={forgetLink}>
              <AccountGate>
                <SyncProvider>
                  <ProfileGate>
                    <Navigation />
                  </ProfileGate>
                </SyncProvider>
              </AccountGate>
            </ErrorBoundary>
            <ToastHost />
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureRoot>
    </ThemeProvider>
  );
}

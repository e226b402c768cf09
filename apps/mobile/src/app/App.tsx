import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { createQueryClient } from '../data/query-client';
import { SessionContext, useSession } from '../features/auth/session-context';
import { loadSessionManager } from '../features/auth/session-manager';
import type { AppPlatform } from '../platform/app-platform';
import { PlatformContext, usePlatform } from '../platform/platform-context';
import { createToastStore, ToastContext } from '../ui/feedback/toast-store';
import { ToastHost } from '../ui/feedback/ToastHost';
import { AppearanceProvider } from './AppearanceProvider';
import { ErrorBoundary } from './ErrorBoundary';
import { MemberApp } from './MemberApp';
import { OnboardingNavigator } from './OnboardingNavigator';

function SessionSwitch(): ReactElement {
  const session = useSession();
  if (!session?.membership) return <OnboardingNavigator hasAccount={session !== null} />;
  return <MemberApp key={session.token + session.membership.uid} token={session.token} {...session.membership} />;
}

/** Renders nothing under the splash screen while the keystore is read. */
function SessionLoader(): ReactElement | undefined {
  const platform = usePlatform();
  const { data: sessionManager } = useQuery({
    queryKey: ['sessionManager'],
    queryFn: () => loadSessionManager(platform),
    throwOnError: true,
    gcTime: 0,
  });

  return (
    sessionManager && (
      <SessionContext value={sessionManager}>
        <SessionSwitch />
      </SessionContext>
    )
  );
}

export function App({ platform }: { platform: AppPlatform }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const [toastStore] = useState(createToastStore);

  return (
    <PlatformContext value={platform}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView style={{ flex: 1 }}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <AppearanceProvider>
                <ToastContext value={toastStore}>
                  <ErrorBoundary platform={platform}>
                    <SessionLoader />
                  </ErrorBoundary>
                  <ToastHost />
                </ToastContext>
              </AppearanceProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </PlatformContext>
  );
}

import '@ui/shared/i18n';

import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { PlatformContext } from '@platform/context';
import type { PlatformServices } from '@platform/types';
import { SheetRegistry, ToastProvider } from '@ui/shared/components';

import { ErrorBoundary } from './ErrorBoundary';
import { Navigation } from './navigation/Navigation';
import { SessionProvider } from './SessionProvider';

export function App({ services }: { services: PlatformServices }): ReactNode {
  return (
    <PlatformContext value={services}>
      <GestureHandlerRootView>
        <services.SafeAreaProvider>
          <ErrorBoundary onError={services.splashScreen.hide}>
            <SessionProvider>
              <SheetRegistry>
                <ToastProvider>
                  <Navigation />
                </ToastProvider>
              </SheetRegistry>
            </SessionProvider>
          </ErrorBoundary>
        </services.SafeAreaProvider>
      </GestureHandlerRootView>
    </PlatformContext>
  );
}

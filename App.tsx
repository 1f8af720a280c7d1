import type { ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { FontScaleProvider } from './src/components/common/FontScaleProvider';
import { useLaunch } from './src/hooks/useLaunch';
import { useOrderUpdates } from './src/hooks/useOrderUpdates';
import { TranslationProvider } from './src/i18n/TranslationProvider';
import { AppNavigator } from './src/navigation/AppNavigator';
import { FailureScreen } from './src/screens/FailureScreen';
import type { AppServices } from './src/services/appServices';
import type { NativeViews } from './src/services/nativeViews';
import { NativeViewsContext } from './src/services/nativeViewsContext';
import type { AppRuntime } from './src/state/appRuntime';
import { AppRuntimeContext } from './src/state/appRuntimeContext';

interface AppProps {
  services: AppServices;
  views: NativeViews;
}

interface LoadedAppProps {
  runtime: AppRuntime;
}

function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  return <FailureScreen failure="crash" onRetry={resetErrorBoundary} />;
}

/** The runtime is outside the error boundary, so a render error loses no state. */
function LoadedApp({ runtime }: LoadedAppProps): ReactElement {
  const language = useStore(runtime.recordStore, records => records.settings.language);
  useOrderUpdates(runtime);

  return (
    <AppRuntimeContext value={runtime}>
      <TranslationProvider language={language}>
        <ErrorBoundary FallbackComponent={CrashFallback}>
          <AppNavigator />
        </ErrorBoundary>
      </TranslationProvider>
    </AppRuntimeContext>
  );
}

export function App({ services, views }: AppProps): ReactElement {
  const { launch, retryLaunch } = useLaunch(services);
  return (
    <GestureHandlerRootView>
      <StatusBar barStyle="dark-content" />
      <SafeAreaProvider>
        <FontScaleProvider>
          <NativeViewsContext value={views}>
            {launch.status === 'unreadable' && (
              <TranslationProvider language={services.deviceLanguage}>
                <FailureScreen failure="unreadable" onRetry={retryLaunch} />
              </TranslationProvider>
            )}
            {launch.status === 'ready' && <LoadedApp runtime={launch.runtime} />}
          </NativeViewsContext>
        </FontScaleProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

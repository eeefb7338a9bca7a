import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FailureView } from './components/common/FailureView';
import { AppContext } from './context/AppContext';
import { ThemeProvider } from './context/ThemeProvider';
import { useAppliedThemeId } from './hooks/usePremium';
import { useStartup } from './hooks/useStartup';
import { i18n } from './i18n/i18n';
import { DEFAULT_THEME_ID } from './lib/settings/settings';
import { RootNavigator } from './navigation/RootNavigator';
import { LaunchScreen } from './screens/LaunchScreen';
import type { AppServices } from './services/AppServices';

function CrashView({ resetErrorBoundary }: FallbackProps) {
  return (
    <FailureView
      icon={CloudAlert}
      failure="crash"
      onRecover={resetErrorBoundary}
    />
  );
}

function ThemedNavigator() {
  return (
    <ThemeProvider themeId={useAppliedThemeId()}>
      <ErrorBoundary FallbackComponent={CrashView}>
        <RootNavigator />
      </ErrorBoundary>
    </ThemeProvider>
  );
}

/** The whole app. The entry point supplies `services` and the safe-area contexts. */
export function App({ services }: { services: AppServices }) {
  const { startup, retryStartup } = useStartup(services);
  return (
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>
        {startup.status === 'ready' ? (
          <AppContext value={startup.context}>
            <ThemedNavigator />
          </AppContext>
        ) : (
          <ThemeProvider themeId={DEFAULT_THEME_ID}>
            {startup.status === 'loading' ? (
              <LaunchScreen />
            ) : (
              <FailureView
                icon={HardDrive}
                failure="storageFailure"
                onRecover={retryStartup}
              />
            )}
          </ThemeProvider>
        )}
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}

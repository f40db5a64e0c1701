import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState, type ReactElement } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { ActivityIndicator, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";

import { StorageMonitor } from "@/components/storage/StorageMonitor";
import { ICON_FONT } from "@/components/ui/Icon";
import { useReduxStoreLoader } from "@/hooks/useReduxStoreLoader";
import { useTheme } from "@/hooks/useTheme";
import { RootNavigator } from "@/navigation/RootNavigator";
import { CrashScreen } from "@/screens/CrashScreen";
import { LoadFailureScreen } from "@/screens/LoadFailureScreen";
import { createDevice, DeviceContext, type DeviceDependencies } from "@/services/device";
import type { PersistenceDependencies } from "@/services/persistence";

/** Everything that the app takes from the device. The entry point supplies it. */
export interface AppProps extends PersistenceDependencies, DeviceDependencies {
  hideSplashScreen: () => void;
}

function AppContent({ hideSplashScreen, ...dependencies }: AppProps): ReactElement {
  const theme = useTheme();
  const [isFontLoaded, fontError] = useFonts(ICON_FONT);
  const { result, retryLoad, eraseState, continueWithoutSaving } =
    useReduxStoreLoader(dependencies);
  const [hasCrashed, setHasCrashed] = useState(false);
  const isLoaded = result !== null && (isFontLoaded || fontError !== null);

  useEffect(() => {
    if (isLoaded) {
      hideSplashScreen();
    }
  }, [isLoaded, hideSplashScreen]);

  if (!isLoaded) {
    return (
      <ActivityIndicator
        aria-label="Loading"
        size="large"
        color={theme.accent}
        style={styles.fill}
      />
    );
  }
  if (result.status === "failed") {
    return (
      <LoadFailureScreen
        failure={result.failure}
        onRetry={retryLoad}
        onContinue={continueWithoutSaving}
        onErase={eraseState}
      />
    );
  }
  // The Redux store is outside the error boundary, so a recovery keeps unsaved changes too.
  return (
    <Provider store={result.reduxStore}>
      <StorageMonitor />
      <ErrorBoundary FallbackComponent={CrashScreen} onError={() => setHasCrashed(true)}>
        <RootNavigator shouldResumeSession={!hasCrashed} />
      </ErrorBoundary>
    </Provider>
  );
}

export function App(props: AppProps): ReactElement {
  const theme = useTheme();
  const [device] = useState(() => createDevice(props));

  return (
    <GestureHandlerRootView style={[styles.fill, { backgroundColor: theme.background }]}>
      <SafeAreaProvider>
        <DeviceContext value={device}>
          <StatusBar style="auto" />
          <AppContent {...props} />
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

import { registerRootComponent } from "expo";
import { randomUUID } from "expo-crypto";
import * as SplashScreen from "expo-splash-screen";
import type { ReactElement } from "react";
import { AccessibilityInfo } from "react-native";

import { App, type AppProps } from "@/App";
import { BACKUP_KEY, createAsyncStorageStore, STATE_KEY } from "@/services/asyncStorageStore";
import { showNativeDialog } from "@/services/dialog";

const phoneDependencies: AppProps = {
  store: createAsyncStorageStore(STATE_KEY),
  backupStore: createAsyncStorageStore(BACKUP_KEY),
  createUuid: randomUUID,
  getCurrentTime: () => new Date(),
  showDialog: showNativeDialog,
  // Without `queue`, iOS interrupts each announcement with the next.
  announceMessage: (message) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
  hideSplashScreen: SplashScreen.hide,
};

function PhoneApp(): ReactElement {
  return <App {...phoneDependencies} />;
}

void SplashScreen.preventAutoHideAsync();
registerRootComponent(PhoneApp);

import { registerRootComponent } from "expo";
import { randomUUID } from "expo-crypto";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { getCalendars } from "expo-localization";
import * as SplashScreen from "expo-splash-screen";
import type { ReactElement } from "react";
import { AccessibilityInfo, AppState } from "react-native";

import { App, type AppProps } from "@/App";
import { createBackupStore, createStateStore } from "@/services/asyncStorageStore";
import { showNativeDialog } from "@/services/dialog";

const WAKE_LOCK_TAG = "board";

function logError(message: string, cause: unknown): void {
  console.error(message, cause);
}

function acquireWakeLock(): () => void {
  const logFailure = (error: unknown): void => logError("expo-keep-awake failed", error);
  activateKeepAwakeAsync(WAKE_LOCK_TAG).catch(logFailure);
  return () => void deactivateKeepAwake(WAKE_LOCK_TAG).catch(logFailure);
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

const phoneDependencies: AppProps = {
  store: createStateStore(),
  createBackupStore,
  logError,
  createUuid: randomUUID,
  getCurrentTime: () => new Date(),
  showDialog: showNativeDialog,
  // Without `queue`, iOS interrupts each announcement with the next.
  announceMessage: (message) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
  is24HourClock: () => getCalendars()[0].uses24hourClock === true,
  acquireWakeLock,
  subscribeToAppState,
  hideSplashScreen: SplashScreen.hide,
};

function PhoneApp(): ReactElement {
  return <App {...phoneDependencies} />;
}

void SplashScreen.preventAutoHideAsync();
registerRootComponent(PhoneApp);

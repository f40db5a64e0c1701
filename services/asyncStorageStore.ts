import AsyncStorage from "@react-native-async-storage/async-storage";

import type { Store } from "./Store";

function createAsyncStorageStore(key: string): Store {
  return {
    load: () => AsyncStorage.getItem(key),
    save: (serializedState) => AsyncStorage.setItem(key, serializedState),
    clear: () => AsyncStorage.removeItem(key),
  };
}

export function createStateStore(): Store {
  return createAsyncStorageStore("dinkwheel:state");
}

export function createBackupStore(backupId: string): Store {
  return createAsyncStorageStore(`dinkwheel:backup:${backupId}`);
}

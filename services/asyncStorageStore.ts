import AsyncStorage from "@react-native-async-storage/async-storage";

import { assertWithinStorageLimit } from "./storageLimit";
import type { Store } from "./Store";

export const STATE_KEY = "dinkwheel:state";
export const BACKUP_KEY = "dinkwheel:backup";

export function createAsyncStorageStore(key: string): Store {
  return {
    load: () => AsyncStorage.getItem(key),
    save: async (serializedState) => {
      assertWithinStorageLimit(serializedState);
      await AsyncStorage.setItem(key, serializedState);
    },
    clear: () => AsyncStorage.removeItem(key),
  };
}

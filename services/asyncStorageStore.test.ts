import AsyncStorage from "@react-native-async-storage/async-storage";

import { MAX_STORED_BYTES } from "@/constants/limits";

import { BACKUP_KEY, createAsyncStorageStore, STATE_KEY } from "./asyncStorageStore";

const store = createAsyncStorageStore(STATE_KEY);

beforeEach(() => AsyncStorage.clear());

test("loads null when nothing is stored", async () => {
  expect(await store.load()).toBeNull();
});

test("saves under the released key", async () => {
  await store.save("state");

  expect(await AsyncStorage.getItem("dinkwheel:state")).toBe("state");
});

test("clears its own key only", async () => {
  await store.save("state");
  await createAsyncStorageStore(BACKUP_KEY).save("backup");

  await store.clear();

  expect(await AsyncStorage.getAllKeys()).toEqual([BACKUP_KEY]);
});

test("rejects a value over the limit in UTF-8 bytes and keeps the stored one", async () => {
  await store.save("state");

  await expect(store.save("é".repeat(MAX_STORED_BYTES / 2 + 1))).rejects.toThrow(
    "received 1800002",
  );
  expect(await store.load()).toBe("state");
});

test("rejects when the native write fails", async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("disk full"));

  await expect(store.save("state")).rejects.toThrow("disk full");
});

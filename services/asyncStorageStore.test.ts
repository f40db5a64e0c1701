import AsyncStorage from "@react-native-async-storage/async-storage";

import { createBackupStore, createStateStore } from "./asyncStorageStore";

const store = createStateStore();

beforeEach(() => AsyncStorage.clear());

test("loads from the released key", async () => {
  await AsyncStorage.setItem("dinkwheel:state", "state");

  expect(await store.load()).toBe("state");
});

test("saves under the released key", async () => {
  await store.save("state");

  expect(await AsyncStorage.getItem("dinkwheel:state")).toBe("state");
});

test("clears its own key only", async () => {
  await store.save("state");
  await createBackupStore("id").save("backup");

  await store.clear();

  expect(await AsyncStorage.getAllKeys()).toEqual(["dinkwheel:backup:id"]);
});

test("rejects when the native write fails", async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("disk full"));

  await expect(store.save("state")).rejects.toThrow("disk full");
});

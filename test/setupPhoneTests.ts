import { format } from "node:util";

import { Dimensions } from "react-native";

import { DEFAULT_START_TIME } from "./ManualClock";

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

// A warning from React or React Navigation fails the test that caused it.
let consoleMessages: string[] = [];

beforeEach(() => {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  jest.useFakeTimers({ now: DEFAULT_START_TIME, doNotFake: ["setImmediate", "nextTick"] });
  consoleMessages = [];
  for (const method of ["warn", "error"] as const) {
    jest
      .spyOn(console, method)
      .mockImplementation((...args) => consoleMessages.push(format(...args)));
  }
});

afterEach(() => {
  expect(consoleMessages).toEqual([]);
});

import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, render } from "@testing-library/react-native";
import { registerRootComponent } from "expo";

import { STATE_KEY } from "@/services/asyncStorageStore";
import fixture from "@/test/fixtures/schemaVersion1.json";
import { getHeading } from "@/test/screenQueries";

import "./index";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));

test("the phone entry point resumes a session from AsyncStorage", async () => {
  await AsyncStorage.setItem(STATE_KEY, JSON.stringify(fixture));
  const [[RootComponent]] = jest.mocked(registerRootComponent).mock.calls;

  render(<RootComponent />);
  await act(async () => {});

  expect(getHeading("Round 3")).toBeVisible();
});

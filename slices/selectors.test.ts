import { SessionDriver } from "@/test/SessionDriver";

import { selectHasStorageCapacity } from "./selectors";
import { addRegulars } from "./sessionSlice";

test("does not recompute the storage capacity when a regular is added", () => {
  const { reduxStore } = new SessionDriver();
  selectHasStorageCapacity(reduxStore.getState());

  reduxStore.dispatch(addRegulars([{ label: "Tova", gender: null }]));
  selectHasStorageCapacity(reduxStore.getState());

  expect(selectHasStorageCapacity.recomputations()).toBe(1);
});

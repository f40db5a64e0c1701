import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/** `disabled`: the organiser chose to continue without saving, until the next launch. */
type WriteStatus = "ok" | "failed" | "disabled";

/** What validation found at launch. */
export interface Damage {
  /** `null` when the whole value was unreadable. */
  lostSessionCount: number | null;
}

/** Not persisted, so reporting a failed write does not start another write. */
export interface StorageState {
  writeStatus: WriteStatus;
  /** `null` when there was none, or once its notice is dismissed. */
  damage: Damage | null;
  /** Each increment makes the write queue retry an unsaved state. */
  retryRequestCount: number;
}

const initialState: StorageState = { writeStatus: "ok", damage: null, retryRequestCount: 0 };

export const storageSlice = createSlice({
  name: "storage",
  initialState,
  reducers: {
    setWriteStatus(state, { payload }: PayloadAction<WriteStatus>) {
      state.writeStatus = payload;
    },
    setDamage(state, { payload }: PayloadAction<Damage | null>) {
      state.damage = payload;
    },
    requestWriteRetry(state) {
      state.retryRequestCount += 1;
    },
  },
});

export const { setWriteStatus, setDamage, requestWriteRetry } = storageSlice.actions;

import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/** `disabled`: the organiser chose to continue without saving, until the next launch. */
export type WriteStatus = "ok" | "failed" | "disabled";

/** Not persisted, so reporting a failed write does not start another write. */
export interface StorageState {
  writeStatus: WriteStatus;
  isCorruptionNoticeVisible: boolean;
}

const initialState: StorageState = { writeStatus: "ok", isCorruptionNoticeVisible: false };

export const storageSlice = createSlice({
  name: "storage",
  initialState,
  reducers: {
    setWriteStatus(state, { payload }: PayloadAction<WriteStatus>) {
      state.writeStatus = payload;
    },
    setCorruptionNoticeVisible(state, { payload }: PayloadAction<boolean>) {
      state.isCorruptionNoticeVisible = payload;
    },
  },
});

export const { setWriteStatus, setCorruptionNoticeVisible } = storageSlice.actions;

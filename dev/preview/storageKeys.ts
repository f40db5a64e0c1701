// The screenshot script sets these localStorage keys before the preview loads.
export const PREVIEW_STATE_KEY = "state";
export const PREVIEW_FAULT_KEY = "fault";

export type PreviewFault = "read" | "write" | "crash";

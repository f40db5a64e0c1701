// The screenshot script sets these localStorage keys before the preview loads.
export const PREVIEW_STATE_KEY = "state";
export const PREVIEW_FAULT_KEY = "fault";
/** Any value replaces the real ids and clock with seeded ones. */
export const PREVIEW_SEEDED_KEY = "seeded";

export type PreviewFault = "read" | "write" | "crash";

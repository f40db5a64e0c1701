import type { RootState } from "@/slices/reduxStore";
import type { Damage } from "@/slices/storageSlice";
import { formatCount } from "@/utils/format";

const WRITE_MESSAGES = {
  failed: "Your latest changes are not saved. Keep Dinkwheel open and free up space on this phone.",
  disabled: "Saving is off. Everything you do now is lost when Dinkwheel closes.",
};

function formatDamage({ lostSessionCount }: Damage): string {
  if (lostSessionCount === null) {
    return "Your saved data was damaged, so Dinkwheel started fresh.";
  }
  return lostSessionCount === 0
    ? "Some saved data was damaged, but no session was lost."
    : `${formatCount(lostSessionCount, "damaged session")} could not be opened.`;
}

/** Unsaved changes take precedence over damage found at launch. */
export function selectStorageMessage({ storage }: RootState): string | null {
  if (storage.writeStatus !== "ok") {
    return WRITE_MESSAGES[storage.writeStatus];
  }
  return storage.damage && `${formatDamage(storage.damage)} A backup is kept on this phone.`;
}

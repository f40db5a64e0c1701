import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Touchable } from "@/components/ui/Touchable";
import { RADIUS, SPACING } from "@/constants/theme";
import { useAppDispatch } from "@/hooks/useAppDispatch";
import { useDevice } from "@/hooks/useDevice";
import { useTheme } from "@/hooks/useTheme";
import { useTimeFormat } from "@/hooks/useTimeFormat";
import type { Session } from "@/lib/session/schema";
import { deleteSavedSession } from "@/slices/sessionSlice";
import { formatSessionSize, MODE_NAMES } from "@/utils/format";

import { SessionSummary } from "./SessionSummary";

/** Excludes the row's left edge from the swipe, which leaves it to the iOS back gesture. */
const SWIPE_HIT_SLOP = { left: -40 };

interface SavedSessionRowProps {
  session: Session;
  onPress: () => void;
}

export function SavedSessionRow({ session, onPress }: SavedSessionRowProps): ReactElement {
  const { tones } = useTheme();
  const dispatch = useAppDispatch();
  const { showDialog } = useDevice();
  const modeName = MODE_NAMES[session.mode];
  const dateTime = useTimeFormat().formatDateTime(session.createdAt);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await showDialog({
      title: "Delete this session?",
      message: `${modeName}, ${dateTime}. Its rounds and stats will be deleted for good.`,
      actions: [{ label: "Delete", value: true, isDestructive: true }],
    });
    if (isConfirmed) {
      dispatch(deleteSavedSession(session.id));
    }
  }

  function renderDeleteButton(swipeable: SwipeableMethods): ReactElement {
    return (
      <Button
        variant="destructive"
        icon="trash-outline"
        label="Delete"
        accessibilityLabel={`Delete the session of ${dateTime}`}
        style={[styles.deleteButton, { backgroundColor: tones.error.fill }]}
        onPress={() => {
          swipeable.close();
          void confirmDeletion();
        }}
      />
    );
  }

  return (
    <Swipeable
      hitSlop={SWIPE_HIT_SLOP}
      overshootRight={false}
      containerStyle={styles.swipeable}
      renderRightActions={(_progress, _translation, swipeable) => renderDeleteButton(swipeable)}
    >
      <Touchable
        aria-label={`${modeName}, ${dateTime}, ${formatSessionSize(session)}`}
        accessibilityActions={[{ name: "delete", label: "Delete" }]}
        onAccessibilityAction={confirmDeletion}
        onPress={onPress}
      >
        <Card isCompact>
          <SessionSummary session={session} />
        </Card>
      </Touchable>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  // The default, "hidden", clips the card's shadow.
  swipeable: { overflow: "visible" },
  deleteButton: { marginLeft: SPACING.sm, borderRadius: RADIUS.lg },
});

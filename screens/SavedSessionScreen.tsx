import capitalize from "lodash/capitalize";
import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { SavedSessionActions } from "@/components/history/SavedSessionActions";
import { RoundHistory } from "@/components/roundHistory/RoundHistory";
import { StatsOverview } from "@/components/stats/StatsOverview";
import { AppText } from "@/components/ui/AppText";
import { PinnedFooter } from "@/components/ui/PinnedFooter";
import { PinnedHeader } from "@/components/ui/PinnedHeader";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useSession } from "@/hooks/useSession";
import { useTimeFormat } from "@/hooks/useTimeFormat";
import type { ScreenProps } from "@/navigation/routes";
import { formatSessionSize, MODE_NAMES } from "@/utils/format";

const TABS = ["rounds", "stats"] as const;

export function SavedSessionScreen({
  navigation,
  route,
}: ScreenProps<"SavedSession">): ReactElement | null {
  const session = useSession(route.params.sessionId);
  const [tab, setTab] = useState<(typeof TABS)[number]>("rounds");
  const { formatDateTime } = useTimeFormat();

  function openPlayerRounds(playerId: string): void {
    navigation.setParams({ playerId });
    setTab("rounds");
  }

  if (!session) {
    return null;
  }
  return (
    <>
      <PinnedHeader>
        <View>
          <AppText role="heading" variant="heading">
            {formatDateTime(session.createdAt)}
          </AppText>
          <AppText
            variant="caption"
            tone="neutral"
          >{`${MODE_NAMES[session.mode]} · ${formatSessionSize(session)}`}</AppText>
        </View>
        <SegmentedControl
          accessibilityLabel="View"
          values={TABS}
          selectedValue={tab}
          getLabel={capitalize}
          onChange={setTab}
        />
      </PinnedHeader>
      {tab === "rounds" ? (
        <RoundHistory session={session} route={route} />
      ) : (
        <StatsOverview session={session} onPlayerPress={openPlayerRounds} />
      )}
      <PinnedFooter>
        <SavedSessionActions session={session} />
      </PinnedFooter>
    </>
  );
}

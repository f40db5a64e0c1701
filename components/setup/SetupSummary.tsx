import type { ReactElement } from "react";

import { Notice } from "@/components/ui/Notice";
import { Row } from "@/components/ui/Row";
import { TotalTile } from "@/components/ui/TotalTile";
import { getCourtUsage, type CourtUsage } from "@/lib/session/courtUsage";
import { listTeamPlayers } from "@/lib/session/players";
import {
  countRequiredPlayers,
  createSessionFields,
  findSetupError,
  type SessionSetup,
} from "@/lib/session/setup";
import { formatAlternatingGroupsMessage } from "@/utils/courtMessages";
import { formatCourtNumbers, formatLabels } from "@/utils/format";

function formatWarning(
  { playerCount, courtCount }: SessionSetup,
  usage: CourtUsage,
): string | null {
  if (usage.usedCourtCount < courtCount) {
    return `With ${playerCount} players, only ${usage.usedCourtCount} of ${courtCount} courts will be used.`;
  }
  return usage.restingCount > usage.playingCount
    ? "More players rest than play, so some will rest two or more rounds in a row."
    : formatAlternatingGroupsMessage(usage);
}

export function SetupSummary({ setup }: { setup: SessionSetup }): ReactElement {
  const fields = createSessionFields(setup);
  const { courtNumbers, players, fixedPairs } = fields;
  const usage = getCourtUsage(fields);
  const isValid = findSetupError(setup) === null;
  const requiredCount = countRequiredPlayers(setup.mode, setup.courtCount);
  const pairNames = fixedPairs?.map((pair) => formatLabels(listTeamPlayers(players, pair)));

  return (
    <>
      {isValid && <Notice tone="warning" message={formatWarning(setup, usage)} />}
      <Row>
        <TotalTile icon="people-outline" label="Players required" value={requiredCount} />
        <TotalTile
          icon="cafe-outline"
          label="Resting each round"
          value={isValid ? usage.restingCount : "—"}
        />
      </Row>
      {courtNumbers.at(-1) !== courtNumbers.length && (
        <Notice
          tone="accent"
          message={`Playing on ${formatCourtNumbers(courtNumbers)}. You can change courts after Start.`}
        />
      )}
      {pairNames && <Notice tone="accent" message={`Fixed pairs: ${pairNames.join("; ")}.`} />}
    </>
  );
}

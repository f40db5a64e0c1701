import type { ReactElement } from "react";

import { Notice } from "@/components/ui/Notice";
import { Row } from "@/components/ui/Row";
import { TotalTile } from "@/components/ui/TotalTile";
import { getCourtUsage } from "@/lib/session/courtUsage";
import {
  countRequiredPlayers,
  createInitialPlayers,
  findSetupError,
  type SessionSetup,
} from "@/lib/session/setup";
import { formatAlternatingGroupsMessage } from "@/utils/roundMessages";

export function SetupSummary({ setup }: { setup: SessionSetup }): ReactElement {
  const { mode, courtCount, playerCount } = setup;
  const requiredCount = countRequiredPlayers(mode, courtCount);
  const usage = getCourtUsage({
    mode,
    courtNumbers: new Array(courtCount),
    players: createInitialPlayers(setup),
  });
  const isValid = findSetupError(setup) === null;

  return (
    <>
      {isValid && usage.emptyCourtCount > 0 && (
        <Notice
          tone="warning"
          message={`With ${playerCount} players, only ${usage.courtsInUse} of ${courtCount} courts will be used.`}
        />
      )}
      {isValid && <Notice tone="warning" message={formatAlternatingGroupsMessage(usage)} />}
      <Row>
        <TotalTile icon="people-outline" label="Players required" value={requiredCount} />
        <TotalTile icon="cafe-outline" label="Resting each round" value={usage.restingCount} />
      </Row>
    </>
  );
}

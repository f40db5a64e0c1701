import range from "lodash/range";
import xor from "lodash/xor";
import { useState, type ReactElement } from "react";

import { Sheet } from "@/components/sheets/Sheet";
import { Notice } from "@/components/ui/Notice";
import { OptionGrid } from "@/components/ui/OptionGrid";
import { MAX_COURT_COUNT, MAX_COURT_NUMBER, MIN_COURT_COUNT } from "@/constants/limits";
import { useAppDispatch } from "@/hooks/useAppDispatch";
import { useAppSelector } from "@/hooks/useAppSelector";
import { getCourtUsage } from "@/lib/session/courtUsage";
import { selectActiveSession } from "@/slices/selectors";
import { setCourts } from "@/slices/sessionSlice";
import { formatAlternatingGroupsMessage, formatEmptyCourtMessage } from "@/utils/courtMessages";

function findLimitMessage(courtCount: number): string | null {
  if (courtCount < MIN_COURT_COUNT) {
    return "A session needs a court. Choose another one first.";
  }
  return courtCount > MAX_COURT_COUNT
    ? `A session uses at most ${MAX_COURT_COUNT} courts. Turn one off first.`
    : null;
}

export function CourtsScreen(): ReactElement | null {
  const dispatch = useAppDispatch();
  const session = useAppSelector(selectActiveSession);
  const [limitMessage, setLimitMessage] = useState<string | null>(null);
  if (!session) {
    return null;
  }
  const usage = getCourtUsage(session);
  const options = range(1, MAX_COURT_NUMBER + 1).map((court) => ({
    label: String(court),
    accessibilityLabel: `Court ${court}`,
    isSelected: session.courtNumbers.includes(court),
    isRepeatable: true,
    onPress: () => {
      const courtNumbers = xor(session.courtNumbers, [court]);
      setLimitMessage(findLimitMessage(courtNumbers.length));
      dispatch(setCourts(courtNumbers));
    },
  }));

  return (
    <Sheet title="Courts" subtitle="Choose the courts you have, by the venue's numbers.">
      <Notice
        tone="accent"
        message={`Next round: ${usage.playingCount} playing, ${usage.restingCount} resting.`}
      />
      <OptionGrid isMultiple accessibilityLabel="Courts" columnCount={5} options={options} />
      <Notice tone="error" message={limitMessage} />
      <Notice tone="warning" message={formatEmptyCourtMessage(usage)} />
      <Notice tone="warning" message={formatAlternatingGroupsMessage(usage)} />
    </Sheet>
  );
}

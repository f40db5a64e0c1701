import { useFocusEffect } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Board } from "@/components/board/Board";
import { useAppSelector } from "@/hooks/useAppSelector";
import { useDevice } from "@/hooks/useDevice";
import { findCurrentRound } from "@/lib/session/rounds";
import { selectActiveSession } from "@/slices/selectors";

export function BoardScreen(): ReactElement | null {
  const session = useAppSelector(selectActiveSession);
  const round = session && findCurrentRound(session);
  useFocusEffect(useDevice().acquireWakeLock);
  return round ? <Board session={session} round={round} /> : null;
}

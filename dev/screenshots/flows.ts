// Each flow launches the preview and captures a group of screens and states.
import { MODES } from "@/lib/pairing/types";
import { buildFullSizeSession } from "@/test/buildSession";
import { SessionDriver } from "@/test/SessionDriver";
import { createTypicalHistory, serializeSessions } from "@/test/storedValues";

import type { PreviewPage } from "./PreviewPage";
import { createSavedSessions, createSessionWithRosterChanges } from "./sampleSessions";

export type Flow = (preview: PreviewPage) => Promise<void>;

const SWIPE_ANIMATION_MS = 600;

async function captureSetup(preview: PreviewPage): Promise<void> {
  await preview.launchApp();
  await preview.captureScreenshot("home-empty");
  await preview.pressButton("New session");
  await preview.captureScreenshot("setup-default");
  await preview.selectOption("Mixed Doubles");
  await preview.pressButton("Fewer players");
  await preview.captureScreenshot("setup-odd-count");
  await preview.pressButton("Fewer players");
  await preview.captureScreenshot("setup-fewer-courts");
  await preview.pressButton("Start");
  await preview.captureScreenshot("round-empty");
  await preview.pressButton("Rounds");
  await preview.captureScreenshot("rounds-empty");
  await preview.navigateBack();
  await preview.pressButton("Stats");
  await preview.captureScreenshot("stats-empty");
  await preview.navigateBack();
  await preview.pressButton("Generate First Round");
  await preview.navigateBack();
  await preview.captureScreenshot("home-resume");
  await preview.pressButton("History");
  await preview.captureScreenshot("history-empty");
}

async function captureMixedImbalance(preview: PreviewPage): Promise<void> {
  const { session } = new SessionDriver({ mode: "mixed", courtCount: 3, seed: 4 })
    .generateScoredRounds(2)
    .generateRounds(1);
  await preview.launchApp(serializeSessions([session]));
  await preview.pressButton(/win on court 1$/);
  await preview.captureScreenshot("balance-6-6");
  await preview.pressButton(/win on court 1$/);
  await preview.pressButton("Players");
  await preview.pressButton("Add late arrival");
  await preview.pressButton("Man");
  await preview.pressButton("Close");
  await preview.captureScreenshot("balance-7-6");
  await preview.pressButton("Players");
  await preview.pressButton("Mark P7 left");
  await preview.pressButton("Close");
  await preview.pressButton("Regenerate");
  await preview.captureScreenshot("balance-7-5");
  await preview.pressButton("Players");
  for (const label of ["P8", "P9", "P10", "P11"]) {
    await preview.pressButton(`Mark ${label} left`);
  }
  await preview.pressButton("Close");
  await preview.captureScreenshot("balance-7-1");
  await preview.pressButton("Players");
  await preview.pressButton(/^Rejoin/, 5);
  await preview.pressButton("Close");
  await preview.pressButton("Regenerate");
  await preview.captureScreenshot("balance-7-6-rejoined");
}

async function captureSessionScreens(preview: PreviewPage, prefix: string): Promise<void> {
  await preview.captureScreenshot(`${prefix}-round`);
  await preview.scrollToText(/^Remove round/);
  await preview.captureScreenshot(`${prefix}-resting`);
  await preview.pressButton("Players");
  await preview.captureScreenshot(`${prefix}-players`);
  await preview.pressButton("Close");
  await preview.pressButton("Stats");
  await preview.captureScreenshot(`${prefix}-stats`);
  await preview.scrollToText("Games played");
  await preview.captureScreenshot(`${prefix}-chart`);
  await preview.navigateBack();
  await preview.pressButton("Rounds");
  await preview.captureScreenshot(`${prefix}-rounds`);
  await preview.pressButton("Filter by player");
  await preview.captureScreenshot(`${prefix}-player-filter`);
  await preview.selectOption(/^P2\b/);
  await preview.captureScreenshot(`${prefix}-player-rounds`);
  await preview.pressButton(/^Round 6,/);
  await preview.captureScreenshot(`${prefix}-past-round`);
}

async function captureEveryMode(preview: PreviewPage): Promise<void> {
  const sizes = [
    { courtCount: 1, playerCount: 8 },
    { courtCount: 8, playerCount: 40 },
  ];
  for (const mode of MODES) {
    for (const { courtCount, playerCount } of sizes) {
      await preview.launchApp(
        serializeSessions([createSessionWithRosterChanges(mode, courtCount, playerCount)]),
      );
      await captureSessionScreens(preview, `${mode}-${courtCount}`);
    }
  }
}

async function captureHistory(preview: PreviewPage): Promise<void> {
  await preview.launchApp(serializeSessions(createSavedSessions()));
  await preview.pressButton("History");
  await preview.captureScreenshot("history");
  await preview.pressButton(/^Mixed Doubles/);
  await preview.captureScreenshot("saved-rounds");
  await preview.pressButton(/^Round 10,/);
  await preview.captureScreenshot("saved-round");
  await preview.navigateBack();
  await preview.selectOption("Stats");
  await preview.captureScreenshot("saved-stats");
  await preview.navigateBack();
  await preview.swipeButtonLeft(/^Doubles/);
  await preview.page.waitForTimeout(SWIPE_ANIMATION_MS);
  await preview.captureScreenshot("history-swiped");
  await preview.pressButton(/^Delete the session of Wed/);
  await preview.pressButton("Delete");
  await preview.captureScreenshot("history-deleted");
}

async function captureLimits(preview: PreviewPage): Promise<void> {
  await preview.launchApp(serializeSessions([buildFullSizeSession(200)]));
  await preview.captureScreenshot("limit-rounds");
  await preview.pressButton("Rounds");
  await preview.pressButton(/^Round 200,/);
  await preview.captureScreenshot("round-detail-current");
  await preview.pressButton("Jump to round");
  await preview.captureScreenshot("round-picker");
  await preview.launchApp(serializeSessions(createTypicalHistory(335)));
  await preview.pressButton("New session");
  await preview.captureScreenshot("limit-storage");
}

async function captureErrors(preview: PreviewPage): Promise<void> {
  const storedValue = serializeSessions([
    new SessionDriver({ playerCount: 8 }).generateRounds(1).session,
  ]);
  for (const fault of ["read", "write", "crash"] as const) {
    await preview.launchApp(storedValue, fault);
    await preview.captureScreenshot(`error-${fault}`);
  }
  await preview.launchApp("{");
  await preview.captureScreenshot("error-corrupt");
}

export const CAPTURE_FLOWS: Flow[] = [
  captureSetup,
  captureMixedImbalance,
  captureEveryMode,
  captureHistory,
  captureLimits,
  captureErrors,
];

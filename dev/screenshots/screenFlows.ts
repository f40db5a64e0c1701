import { MODES } from "@/lib/pairing/types";
import { buildFullSizeSession } from "@/test/buildSession";
import { SAMPLE_PEOPLE } from "@/test/sampleNames";
import { SessionDriver } from "@/test/SessionDriver";
import { createTypicalHistory, serializeSessions } from "@/test/storedValues";

import type { Flow, PreviewPage } from "./PreviewPage";
import { createSavedSessions, createSessionWithRosterChanges } from "./sampleSessions";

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

async function captureNames(preview: PreviewPage): Promise<void> {
  const { session } = new SessionDriver({ mode: "mixed", namedPlayers: SAMPLE_PEOPLE.slice(0, 6) });
  await preview.launchApp(serializeSessions([session], SAMPLE_PEOPLE));
  await preview.pressButton("Players");
  await preview.pressButton(/^Osk/);
  await preview.fillField("Name", "tova");
  await preview.captureScreenshot("player-settings-error");
  await preview.pressButton("Close");
  await preview.chooseDialogAction("Discard");
  await preview.pressButton("Add late arrival");
  await preview.captureScreenshot("late-arrivals");
  await preview.fillField(
    "Type or paste names",
    "Ida (F)\nosk\nRen will come later if the trains are running",
  );
  await preview.captureScreenshot("names-errors");
  await preview.fillField("Type or paste names", "Ida (F), Ren");
  await preview.pressButton("Add");
  await preview.captureScreenshot("names-gender");
  await preview.fillField("Search regulars", "max");
  await preview.captureScreenshot("names-search");
  await preview.pressButton(/^Edit Max/);
  await preview.captureScreenshot("regular-settings");
}

async function captureMixedImbalance(preview: PreviewPage): Promise<void> {
  const driver = new SessionDriver({ mode: "mixed", courtCount: 3, seed: 4 }).generateRounds(3);
  await preview.launchApp(serializeSessions([driver.addPlayer("M").markPlayersLeft("p7").session]));
  await preview.captureScreenshot("balance-7-5");
  await preview.scrollToText(/^Remove round/);
  await preview.captureScreenshot("balance-7-5-notes");
  await preview.launchApp(
    serializeSessions([driver.markPlayersLeft("p8", "p9", "p10", "p11").session]),
  );
  await preview.captureScreenshot("balance-7-1");
}

async function captureSessionScreens(preview: PreviewPage, prefix: string): Promise<void> {
  await preview.captureScreenshot(`${prefix}-round`);
  await preview.scrollToText(/^Remove round/);
  await preview.captureScreenshot(`${prefix}-resting`);
  await preview.pressButton("Board");
  await preview.captureScreenshot(`${prefix}-board`);
  await preview.navigateBack();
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
  await preview.selectOption(/^(P2|Tova)\b/);
  await preview.captureScreenshot(`${prefix}-player-rounds`);
  await preview.pressButton(/^Round 6,/);
  await preview.captureScreenshot(`${prefix}-past-round`);
}

async function captureEveryMode(preview: PreviewPage): Promise<void> {
  const sizes = [
    { courtCount: 1, playerCount: 8, isNamed: false },
    { courtCount: 8, playerCount: 40, isNamed: true },
  ];
  for (const mode of MODES) {
    for (const { courtCount, playerCount, isNamed } of sizes) {
      await preview.launchApp(
        serializeSessions([createSessionWithRosterChanges(mode, courtCount, playerCount, isNamed)]),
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
  for (const fault of ["read", "crash"] as const) {
    await preview.launchApp(storedValue, fault);
    await preview.captureScreenshot(`error-${fault}`);
  }
  await preview.pressButton("Show the error");
  await preview.captureScreenshot("error-crash-details");
  await preview.launchApp(storedValue, "read");
  await preview.pressButton("Continue without saving");
  await preview.captureScreenshot("error-saving-off");
  await preview.launchApp(storedValue, "write");
  await preview.pressButton(/win on court 1$/);
  await preview.captureScreenshot("error-write");
  await preview.pressButton("Players");
  await preview.captureScreenshot("error-write-sheet");
  await preview.launchApp("{");
  await preview.captureScreenshot("error-corrupt");
}

export const SCREEN_FLOWS: Flow[] = [
  captureSetup,
  captureNames,
  captureMixedImbalance,
  captureEveryMode,
  captureHistory,
  captureLimits,
  captureErrors,
];

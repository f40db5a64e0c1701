// One session of 22 named players, from a pasted list to Play again, driven through the screens.
import { SAMPLE_PEOPLE } from "@/test/sampleNames";

import type { PreviewPage } from "./PreviewPage";

const SIGN_UP_LIST = [
  "Thursday 7pm 🎾",
  ...SAMPLE_PEOPLE.slice(0, 22).map(({ label }, index) => `${index + 1}. ${label}`),
  "Waiting",
  "1. Teo",
].join("\n");

async function finishRound(preview: PreviewPage, courtNumbers: number[]): Promise<void> {
  for (const court of courtNumbers) {
    await preview.pressButton(new RegExp(`win on court ${court}$`));
  }
  await preview.pressButton("Generate Next Round");
}

async function enterNames(preview: PreviewPage): Promise<void> {
  await preview.pressButton("New session");
  await preview.pressButton("More courts", 2);
  await preview.pressButton(/^Names/);
  await preview.captureScreenshot("night-names-empty");
  await preview.fillField("Type or paste names", SIGN_UP_LIST);
  await preview.captureScreenshot("night-names-pasted");
  await preview.pressButton("Add");
  await preview.captureScreenshot("night-names-added");
  await preview.pressButton("Done");
  await preview.captureScreenshot("night-setup");
  await preview.pressButton("Start");
  await preview.captureScreenshot("night-ready");
}

async function toggleCourts(preview: PreviewPage, courtNumbers: number[]): Promise<void> {
  await preview.pressButton(/Change courts$/);
  for (const court of courtNumbers) {
    await preview.toggleCheckbox(`Court ${court}`);
  }
  await preview.captureScreenshot(`night-courts-${courtNumbers.join("-")}`);
  await preview.pressButton("Close");
}

async function substitutePlayer(preview: PreviewPage): Promise<void> {
  await preview.pressButton(/win on court 1$/);
  await preview.pressButton(/win on court 2$/);
  await preview.pressButton("Swap a player from court 3");
  await preview.page.getByRole("radio").first().click();
  await preview.captureScreenshot("night-swap");
  await preview.pressButton(/Next in line$/);
  await preview.scrollToText(/were swapped/);
  await preview.captureScreenshot("night-swapped");
}

async function setSitOutAndFixedPair(preview: PreviewPage): Promise<void> {
  await preview.pressButton("Players");
  await preview.pressButton(/^Bram,/);
  await preview.toggleCheckbox("Sit out next round");
  await preview.pressButton("Close");
  await preview.pressButton(/^Ana Sofía,/);
  await preview.selectOption("Dev Rao");
  await preview.captureScreenshot("night-player-settings");
  await preview.pressButton("Close");
  await preview.captureScreenshot("night-players");
  await preview.pressButton("Close");
}

async function endNight(preview: PreviewPage): Promise<void> {
  await preview.pressButton("Rounds");
  await preview.captureScreenshot("night-rounds");
  await preview.scrollToText("Courts 1 and 2 closed after round 4");
  await preview.captureScreenshot("night-round-changes");
  await preview.navigateBack();
  await preview.pressButton("End session");
  await preview.captureScreenshot("night-end-dialog");
  await preview.chooseDialogAction("Discard");
  await preview.captureScreenshot("night-discarded");
  await preview.pressButton("Undo");
  await preview.pressButton("End session");
  await preview.chooseDialogAction("Save to history");
  await preview.captureScreenshot("night-home");
  await preview.pressButton("Play again");
  await preview.captureScreenshot("night-play-again");
}

export async function playClubNight(preview: PreviewPage): Promise<void> {
  await preview.launchApp();
  await enterNames(preview);
  await preview.pressButton("Generate First Round");
  await toggleCourts(preview, [5]);
  await preview.captureScreenshot("night-round-1");
  await finishRound(preview, [1, 2, 3, 4]);
  await substitutePlayer(preview);
  await setSitOutAndFixedPair(preview);
  await finishRound(preview, [3, 4, 5]);
  await finishRound(preview, [1, 2, 3, 4, 5]);
  await toggleCourts(preview, [1, 2]);
  await finishRound(preview, [1, 2, 3, 4, 5]);
  await preview.captureScreenshot("night-round-5");
  await endNight(preview);
}

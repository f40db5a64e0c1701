import type { PreviewPage } from "./PreviewPage";

const ROUND_COUNT = 10;
const DEFAULT_COURT_COUNT = 2;
const PLAYERS_PER_COURT = 4;

async function playSession(
  preview: PreviewPage,
  courtCount: number,
  playerCount: number,
): Promise<void> {
  await preview.launchApp();
  await preview.pressButton("New session");
  await preview.pressButton("More courts", courtCount - DEFAULT_COURT_COUNT);
  await preview.pressButton("More players", playerCount - courtCount * PLAYERS_PER_COURT);
  await preview.pressButton("Start");
  for (let roundNumber = 1; roundNumber <= ROUND_COUNT; roundNumber++) {
    await preview.pressButton(/^Generate (First|Next) Round$/);
    for (let court = 1; court <= courtCount; court++) {
      await preview.pressButton(new RegExp(`win on court ${court}$`));
    }
  }

  await preview.restartApp();
  await preview.page.getByRole("heading", { name: `Round ${ROUND_COUNT}` }).waitFor();
  await preview.page
    .getByText("Won", { exact: true })
    .nth(courtCount - 1)
    .waitFor();
  await preview.captureScreenshot(`resumed-${playerCount}-players`);
}

/** Plays a small and a full-size session from a fresh install, and checks each after a restart. */
export async function playFullSessions(preview: PreviewPage): Promise<void> {
  await playSession(preview, 2, 10);
  await playSession(preview, 8, 40);
}

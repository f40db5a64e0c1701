// Checks what fits on screen, which Jest cannot measure.
import { SAMPLE_PEOPLE } from "@/test/sampleNames";
import { SessionDriver } from "@/test/SessionDriver";
import { serializeSessions } from "@/test/storedValues";

import type { PreviewPage } from "./PreviewPage";

function startMixedSession(playerCount: number, courtCount: number): SessionDriver {
  const namedPlayers = SAMPLE_PEOPLE.slice(0, playerCount);
  return new SessionDriver({ mode: "mixed", courtCount, namedPlayers }).generateRounds(1);
}

function listWinButtonPositions({ page }: PreviewPage): Promise<string> {
  return page
    .getByRole("button", { name: /win on court/ })
    .evaluateAll((nodes) => nodes.map((node) => node.getBoundingClientRect().top).join());
}

/** At 390×844: four courts and six resting players on Round, and 40 players on the board. */
export async function checkPhoneLayout(preview: PreviewPage): Promise<void> {
  const { page } = preview;
  await preview.launchApp(serializeSessions([startMixedSession(22, 4).session]));
  await preview.checkFullyVisible(page.getByLabel(/^Resting:/));

  await preview.launchApp(serializeSessions([startMixedSession(40, 8).session]));
  await preview.pressButton("Board");
  await preview.captureScreenshot("board-layout");
  for (const row of await page.getByLabel(/: (Court \d|Rest)$/).all()) {
    await preview.checkFullyVisible(row);
  }
}

/** At 360×640 with notices: two whole courts, which a result and a failed write do not move. */
export async function checkSmallPhoneLayout(preview: PreviewPage): Promise<void> {
  const { session } = startMixedSession(22, 4).addPlayer("M");
  await preview.launchApp(serializeSessions([session]), "write");
  const expectedPositions = await listWinButtonPositions(preview);

  await preview.pressButton(/win on court 1$/);
  await preview.page.getByRole("button", { name: "Retry" }).waitFor();

  await preview.checkFullyVisible(
    preview.page.getByRole("button", { name: /win on court 2$/ }).last(),
  );
  const positions = await listWinButtonPositions(preview);
  if (positions !== expectedPositions) {
    preview.errors.push(`Win buttons must stay at ${expectedPositions}, received ${positions}`);
  }
}

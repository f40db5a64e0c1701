import { rmSync } from "node:fs";
import path from "node:path";

import type { Browser } from "playwright-core";

import { runCommand } from "../runCommand";
import { runWithChromium } from "../runWithChromium";
import { playClubNight } from "./clubNight";
import { checkPhoneLayout, checkSmallPhoneLayout } from "./layoutChecks";
import { playFullSessions } from "./playFullSessions";
import { PreviewPage, type Display, type Flow } from "./PreviewPage";
import { SCREEN_FLOWS } from "./screenFlows";

const OUTPUT_DIRECTORY = "screenshots";

const CAPTURE_FLOWS = [playClubNight, ...SCREEN_FLOWS];

const SMALL_PHONE = { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 16 } };
const PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const TABLET = { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } };

async function runFlows(browser: Browser, display: Display, flows: Flow[]): Promise<void> {
  const { viewport, colorScheme } = display;
  const outputDirectory = path.join(
    OUTPUT_DIRECTORY,
    `${viewport.width}x${viewport.height}-${colorScheme}`,
  );
  const preview = await PreviewPage.openPage(browser, display, outputDirectory);
  for (const runFlow of flows) {
    await runFlow(preview);
    if (preview.errors.length > 0) {
      throw new Error(`${runFlow.name} failed:\n${preview.errors.join("\n")}`);
    }
  }
  await preview.page.close();
}

runCommand(() =>
  runWithChromium(async (browser) => {
    rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
    for (const device of [PHONE, SMALL_PHONE, TABLET]) {
      await Promise.all([
        runFlows(browser, { ...device, colorScheme: "light" }, CAPTURE_FLOWS),
        runFlows(browser, { ...device, colorScheme: "dark" }, CAPTURE_FLOWS),
      ]);
    }
    await runFlows(browser, { ...PHONE, colorScheme: "light" }, [
      playFullSessions,
      checkPhoneLayout,
    ]);
    await runFlows(browser, { ...SMALL_PHONE, colorScheme: "light" }, [checkSmallPhoneLayout]);
    console.log(`Screenshots are in ${OUTPUT_DIRECTORY}/`);
  }),
);

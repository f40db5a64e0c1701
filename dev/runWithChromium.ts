import { chromium, type Browser } from "playwright-core";
import which from "which";

/** Runs `task` with the `chromium` on PATH, or the executable that CHROMIUM_PATH names. */
export async function runWithChromium(task: (browser: Browser) => Promise<void>): Promise<void> {
  const executablePath = await which(process.env.CHROMIUM_PATH ?? "chromium");
  const browser = await chromium.launch({ executablePath });
  try {
    await task(browser);
  } finally {
    await browser.close();
  }
}

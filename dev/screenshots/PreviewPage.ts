import path from "node:path";

import type { Browser, CDPSession, Locator, Page } from "playwright-core";

import {
  PREVIEW_FAULT_KEY,
  PREVIEW_SEEDED_KEY,
  PREVIEW_STATE_KEY,
  type PreviewFault,
} from "../preview/storageKeys";

/** Requests to this origin are answered from the export directory. No server runs. */
const PREVIEW_ORIGIN = "http://localhost";
const EXPORT_DIRECTORY = path.join(__dirname, "../preview/dist");

export interface Display {
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
  colorScheme: "light" | "dark";
}

/** Launches the preview and captures a group of screens and states. */
export type Flow = (preview: PreviewPage) => Promise<void>;

/** Drives the preview through accessible names, as a user would. */
export class PreviewPage {
  /** Page errors, failed layout checks, and requests to other origins. */
  readonly errors: string[] = [];

  private constructor(
    readonly page: Page,
    private readonly devToolsSession: CDPSession,
    private readonly outputDirectory: string,
  ) {}

  static async openPage(
    browser: Browser,
    display: Display,
    outputDirectory: string,
  ): Promise<PreviewPage> {
    const { viewport, insets, colorScheme } = display;
    const page = await browser.newPage({ viewport, colorScheme, deviceScaleFactor: 2 });
    const devToolsSession = await page.context().newCDPSession(page);
    const preview = new PreviewPage(page, devToolsSession, outputDirectory);
    await devToolsSession.send("Emulation.setSafeAreaInsetsOverride", { insets });
    page.on("pageerror", (error) => preview.errors.push(`page error: ${error.message}`));
    await page.route("**/*", (route) => {
      const { origin, pathname, href } = new URL(route.request().url());
      if (origin !== PREVIEW_ORIGIN) {
        preview.errors.push(`request to another origin: ${href}`);
        return route.abort();
      }
      return route.fulfill({
        path: path.join(EXPORT_DIRECTORY, pathname === "/" ? "index.html" : pathname),
      });
    });
    return preview;
  }

  async launchApp(storedValue?: string, fault?: PreviewFault): Promise<void> {
    // A document of the same origin that does not run the app.
    await this.page.goto(`${PREVIEW_ORIGIN}/metadata.json`);
    await this.page.evaluate(
      (entries) => {
        localStorage.clear();
        entries.forEach(([key, value]) => value && localStorage.setItem(key, value));
      },
      Object.entries({
        [PREVIEW_STATE_KEY]: storedValue,
        [PREVIEW_FAULT_KEY]: fault,
        [PREVIEW_SEEDED_KEY]: "true",
      }),
    );
    await this.restartApp();
  }

  async restartApp(): Promise<void> {
    await this.page.goto(PREVIEW_ORIGIN);
    await this.page.getByRole("button").first().waitFor();
  }

  async pressButton(name: string | RegExp, pressCount: number = 1): Promise<void> {
    for (let index = 0; index < pressCount; index++) {
      await this.page.getByRole("button", { name, exact: true }).first().click();
    }
  }

  async selectOption(name: string | RegExp): Promise<void> {
    await this.page.getByRole("radio", { name, exact: true }).click();
  }

  async toggleCheckbox(name: string): Promise<void> {
    await this.page.getByRole("checkbox", { name, exact: true }).last().click();
  }

  async fillField(name: string, text: string): Promise<void> {
    await this.page.getByRole("textbox", { name, exact: true }).fill(text);
  }

  async chooseDialogAction(name: string): Promise<void> {
    await this.page.getByRole("alertdialog").getByRole("button", { name, exact: true }).click();
  }

  /** Records an error unless the whole of `locator` is on screen without scrolling. */
  async checkFullyVisible(locator: Locator): Promise<void> {
    const visibleFraction = await locator.evaluate(
      (node) =>
        new Promise<number>((resolve) => {
          new IntersectionObserver(([entry]) => resolve(entry.intersectionRatio)).observe(node);
        }),
    );
    if (visibleFraction < 0.99) {
      this.errors.push(
        `${locator} must be fully visible, received a fraction of ${visibleFraction}`,
      );
    }
  }

  async navigateBack(): Promise<void> {
    await this.page.getByLabel(/back$/).filter({ visible: true }).click();
  }

  async scrollToText(text: string | RegExp): Promise<void> {
    const element = this.page.getByText(text, { exact: true }).filter({ visible: true }).first();
    await element.evaluate((node) => node.scrollIntoView({ block: "center" }));
  }

  async swipeButtonLeft(name: RegExp): Promise<void> {
    const button = this.page.getByRole("button", { name }).first();
    const { right, top } = await button.evaluate((node) => node.getBoundingClientRect().toJSON());
    // A touch drag, because the browser follows a mouse drag with a click.
    for (let distance = 0; distance <= 200; distance += 20) {
      await this.devToolsSession.send("Input.dispatchTouchEvent", {
        type: distance === 0 ? "touchStart" : "touchMove",
        touchPoints: [{ x: right - 20 - distance, y: top + 30 }],
      });
    }
    await this.devToolsSession.send("Input.dispatchTouchEvent", {
      type: "touchEnd",
      touchPoints: [],
    });
  }

  async captureScreenshot(name: string): Promise<void> {
    await this.page.screenshot({ path: path.join(this.outputDirectory, `${name}.png`) });
  }
}

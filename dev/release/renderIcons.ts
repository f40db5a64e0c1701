import { readFileSync } from "node:fs";

import { LIGHT_THEME } from "@/constants/theme";

import { runCommand } from "../runCommand";
import { runWithChromium } from "../runWithChromium";

const ICON_SIZE = 1024;
const WITHOUT_BACKGROUND = "#background { display: none }";
/** Android masks an adaptive icon to about the central 61%. */
const ADAPTIVE_FOREGROUND = `${WITHOUT_BACKGROUND} #logo { transform: scale(0.68) }`;

/** The CSS that turns assets/icon.svg into each PNG. */
const STYLES_BY_FILE_NAME = {
  "icon.png": "",
  "android-background.png": "#logo { display: none }",
  "android-foreground.png": ADAPTIVE_FOREGROUND,
  "android-monochrome.png": `${ADAPTIVE_FOREGROUND} #wheel { color: white } #ball { fill: white }`,
  "splash-dark.png": WITHOUT_BACKGROUND,
  "splash-light.png": `${WITHOUT_BACKGROUND} #ball { fill: ${LIGHT_THEME.text} }`,
};

runCommand(() =>
  runWithChromium(async (browser) => {
    const svg = readFileSync("assets/icon.svg", "utf8");
    const page = await browser.newPage({ viewport: { width: ICON_SIZE, height: ICON_SIZE } });
    for (const [fileName, css] of Object.entries(STYLES_BY_FILE_NAME)) {
      await page.setContent(
        `<style>body { margin: 0 } svg { display: block } ${css}</style>${svg}`,
      );
      await page.screenshot({ path: `assets/${fileName}`, omitBackground: true });
    }
  }),
);

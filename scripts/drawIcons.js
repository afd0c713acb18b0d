// Draws the app icons and the splash image in src/assets from the brand mark.
import { chromium } from "@playwright/test";
import { BRAND_MARK } from "../src/constants/brand";
import { BROWSER_OPTIONS } from "../test/e2e/browserOptions";

const SIZE = 1024;
const { gradientColors, color, transform, strokeWidth, strokePath, fillPath } = BRAND_MARK;

const buildBackground = (cornerRadius) => `
  <linearGradient id="fill" x2="0" y2="1">
    <stop stop-color="${gradientColors[0]}"/><stop offset="1" stop-color="${gradientColors[1]}"/>
  </linearGradient>
  <rect width="100" height="100" rx="${cornerRadius}" fill="url(#fill)"/>`;

const buildGlyph = (scale) => `
  <g transform="translate(50 50) scale(${scale}) translate(-50 -50) ${transform}">
    <path d="${strokePath}" fill="none" stroke="${color}" stroke-width="${strokeWidth}"/>
    <path d="${fillPath}" fill="${color}"/>
  </g>`;

const IMAGES = {
  icon: buildBackground(0) + buildGlyph(1),
  "splash-icon": buildBackground(23) + buildGlyph(1),
  "adaptive-background": buildBackground(0),
  // Android masks an adaptive icon to its central two thirds.
  "adaptive-foreground": buildGlyph(0.62),
};

const drawIcons = async () => {
  const browser = await chromium.launch(BROWSER_OPTIONS.launchOptions);
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  for (const [name, content] of Object.entries(IMAGES)) {
    await page.setContent(
      `<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${content}</svg>`,
    );
    await page.screenshot({ path: `src/assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
};

drawIcons();

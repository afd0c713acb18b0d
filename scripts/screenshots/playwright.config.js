import { defineConfig } from "@playwright/test";
import e2eConfig from "../../playwright.config";

export default defineConfig({
  ...e2eConfig,
  testDir: ".",
  testMatch: "*.capture.js",
  timeout: 300_000,
  fullyParallel: true,
  projects: [
    { name: "dark" },
    { name: "light", use: { colorScheme: "light" } },
    // The largest text size and 40-character names: see captureTest.js.
    { name: "small", use: { viewport: { width: 320, height: 568 } } },
  ],
});

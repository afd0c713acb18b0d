import { defineConfig } from "@playwright/test";
import { BROWSER_OPTIONS } from "./test/e2e/browserOptions";

const port = process.env.SLIPLINE_DEV_PORT ?? "8091";
const baseURL = `http://localhost:${port}`;

export default defineConfig({
  testDir: "test/e2e",
  // Generous, because the first test also waits for Metro to build the bundle.
  timeout: 1_500_000,
  expect: { timeout: 180_000 },
  reporter: "list",
  use: { ...BROWSER_OPTIONS, baseURL },
  webServer: {
    command: "npm run dev",
    cwd: __dirname,
    url: baseURL,
    // A test that signs in starts its own accounts server, on its own schema.
    env: { SLIPLINE_DEV_PORT: port, DATABASE_URL: "", SLIPLINE_API_URL: "" },
    reuseExistingServer: !process.env.CI,
    timeout: 300_000,
  },
});

import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

const findChromium = () => {
  const candidatePaths = process.env.PATH.split(delimiter).flatMap((directory) =>
    EXECUTABLE_NAMES.map((name) => join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidatePaths.find((path) => existsSync(path));
  if (!executablePath) throw new Error("Chromium is not on PATH. Install it or set CHROMIUM_PATH.");
  return executablePath;
};

/** Playwright's `use` options for the system Chromium at a phone's size. */
export const BROWSER_OPTIONS = {
  launchOptions: { executablePath: findChromium(), args: ["--disable-gpu", "--disable-quic"] },
  viewport: { width: 390, height: 844 },
  colorScheme: "dark",
  locale: "en-US",
  actionTimeout: 180_000,
};

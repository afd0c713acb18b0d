// Exports the iOS and Android release bundles, and fails if either holds development code.
import { execFileSync } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

const PLATFORMS = ["ios", "android"];
const FORBIDDEN_SOURCE = /^\/?(dev|test|server|scripts)\//;

const listBundleSources = (outputDirectory, platform) => {
  const bundleDirectory = join(outputDirectory, "_expo/static/js", platform);
  const mapName = readdirSync(bundleDirectory).find((name) => name.endsWith(".map"));
  return JSON.parse(readFileSync(join(bundleDirectory, mapName), "utf8")).sources;
};

const checkBundle = (outputDirectory, platform) => {
  const sources = listBundleSources(outputDirectory, platform);
  if (!sources.includes("/src/App.js"))
    throw new Error(`The source map of platform=${platform} does not list /src/App.js`);

  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0)
    throw new Error(`The bundle of platform=${platform} holds ${forbiddenSources.join(", ")}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/, server/ or scripts/`);
};

const outputDirectory = mkdtempSync(join(tmpdir(), "slipline-bundles-"));
try {
  const platformArguments = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  // The Hermes compiler has no Linux Arm build, and the check needs only the source maps.
  execFileSync(
    "npx",
    [
      "expo",
      "export",
      ...platformArguments,
      "--source-maps",
      "--no-bytecode",
      "--output-dir",
      outputDirectory,
    ],
    {
      stdio: "inherit",
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    },
  );
  PLATFORMS.forEach((platform) => checkBundle(outputDirectory, platform));
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}

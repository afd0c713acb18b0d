import { readdirSync } from "node:fs";
import { join } from "node:path";

const TEST_DIRECTORY = join(__dirname, "..");

/** The paths, from test/, of the unit tests that drive the simulated logger. */
export const RECORDING_PATTERN = /^unit.(recording|headToHead|handsFree|logger)\b/;

/** Defines the tests of each file whose path, from test/, satisfies isIncluded(path). */
export const describeFiles = (isIncluded) => {
  const paths = readdirSync(TEST_DIRECTORY, { recursive: true }).filter(
    (path) => path.endsWith(".test.js") && isIncluded(path),
  );

  describe.each(paths)("%s", (path) => {
    require(join(TEST_DIRECTORY, path));

    afterAll(() => {
      jest.useRealTimers();
      jest.restoreAllMocks();
    });
  });
};

// The tests of jest.config.js, with many files in each environment. An environment loads and
// optimizes all code anew, which takes most test files as long as their tests.
const config = require("./jest.config");

const UNIT_PATTERNS = ["<rootDir>/test/batches/*Units.js"];
const PLATFORM_PATTERNS = [
  "<rootDir>/test/batches/acceptance.js",
  // These call jest.mock, which applies to a whole environment.
  "<rootDir>/test/{integration,unit/adapters}/**/*.test.js",
];

module.exports = {
  ...config,
  projects: config.projects.map((project) => ({
    ...project,
    testMatch: project.displayName === "unit" ? UNIT_PATTERNS : PLATFORM_PATTERNS,
  })),
};

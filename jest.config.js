// Day boundaries and local-time logs are tested in a zone that differs from UTC.
process.env.TZ = "America/Chicago";

const UNTRANSPILED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "@sentry",
  "@shopify/flash-list",
  "@reduxjs/toolkit",
  "@streamparser",
  "immer",
  "react-redux",
  "d3-",
  "internmap",
];

const sharedOptions = {
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join("|")}))`,
    "node_modules/react-native-(reanimated|worklets)/plugin/",
  ],
};

const createPlatformProject = (platform) => ({
  ...sharedOptions,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/test/acceptance/**/*.test.js", "<rootDir>/test/unit/adapters/*.test.js"],
  transform: { "\\.mjs$": "babel-jest" },
  resolver: "react-native-worklets/jest/resolver.js",
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/test/acceptance/setup.js"],
});

module.exports = {
  maxWorkers: "100%",
  testTimeout: 90_000,
  projects: [
    {
      ...sharedOptions,
      displayName: "unit",
      testMatch: ["<rootDir>/test/unit/**/*.test.js"],
      testPathIgnorePatterns: ["/test/unit/adapters/"],
      transform: {
        "\\.m?js$": [
          "babel-jest",
          { configFile: false, plugins: ["@babel/plugin-transform-modules-commonjs"] },
        ],
      },
    },
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
};

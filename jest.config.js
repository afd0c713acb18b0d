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

// Sucrase is many times faster than Babel. Only React Native and Expo need their Babel preset.
const SUCRASE_PATTERN =
  "^(?!.*node_modules/(@?react-native|expo[^/]*|jest-expo)/).*\\.(mjs|[jt]sx?)$";

const sharedOptions = {
  transform: { [SUCRASE_PATTERN]: ["@sucrase/jest-plugin", { jsxRuntime: "automatic" }] },
  // Looking these up through the sandbox's global object dominates numeric code.
  sandboxInjectedGlobals: [
    "Array",
    "DataView",
    "Error",
    "Infinity",
    "JSON",
    "Map",
    "Math",
    "Number",
    "Object",
    "Reflect",
    "Set",
    "String",
    "Uint8Array",
  ],
  setupFilesAfterEnv: ["<rootDir>/test/setup.js"],
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join("|")}))`,
    "node_modules/react-native-(reanimated|worklets)/plugin/",
    // These are already plain CommonJS.
    "node_modules/.*/(cjs|commonjs)/.*\\.js$",
    "node_modules/expo/virtual/streams.js",
    "node_modules/react-native/Libraries/Renderer/implementations/",
  ],
};

const createPlatformProject = (platform) => ({
  ...sharedOptions,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  transform: {
    ...sharedOptions.transform,
    // The preset names no engine, so Babel would also compile syntax that Hermes runs as it is.
    "\\.[jt]sx?$": [
      "babel-jest",
      { caller: { name: "metro", bundler: "jest", engine: "hermes", platform } },
    ],
  },
  testMatch: [
    "<rootDir>/test/{acceptance,integration}/**/*.test.js",
    "<rootDir>/test/unit/adapters/*.test.js",
  ],
  resolver: "react-native-worklets/jest/resolver.js",
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: [...sharedOptions.setupFilesAfterEnv, "<rootDir>/test/acceptance/setup.js"],
});

module.exports = {
  maxWorkers: "100%",
  testTimeout: 300_000,
  projects: [
    {
      ...sharedOptions,
      displayName: "unit",
      testMatch: ["<rootDir>/test/unit/**/*.test.js"],
      testPathIgnorePatterns: ["/test/unit/adapters/"],
    },
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
};

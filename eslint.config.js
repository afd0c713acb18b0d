const { readdirSync } = require("node:fs");
const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const globals = require("globals");

const HERMES_MESSAGE = "Hermes does not implement this.";

const SCREEN_DIRECTORIES = readdirSync("src/screens", { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map((entry) => entry.name);

const IMPORT_ZONES = [
  {
    target: ["./src", "./index.js"],
    from: ["./dev", "./test", "./server", "./scripts"],
    message: "The release must work without this directory.",
  },
  {
    target: ["./src/!(adapters)/**", "./src/*.js"],
    from: "./src/adapters",
    message: "Only the entry points import adapters.",
  },
  {
    target: ["./src/services", "./src/store", "./src/utils", "./src/constants"],
    from: [
      "./src/components",
      "./src/contexts",
      "./src/hooks",
      "./src/navigation",
      "./src/screens",
    ],
    message: "Logic does not depend on the user interface.",
  },
  {
    target: "./src/components",
    from: ["./src/screens", "./src/store"],
    message: "Components take props.",
  },
  {
    target: ["./src/components/!(connected)/**", "./src/components/*.js"],
    from: "./src/components/connected",
    message: "Components take props.",
  },
  {
    target: ["./src/components/!(connected)/**", "./src/components/*.js"],
    from: "./src/hooks",
    // These reach no service and no stored state.
    except: [
      "./useLayoutSize.js",
      "./useOpenSheets.js",
      "./useScreenReaderAnnouncement.js",
      "./useTapGuard.js",
    ],
    message: "Components take props.",
  },
  {
    target: ["./src/screens", "./src/components"],
    from: ["./src/contexts/ServicesContext.js", "./src/services/storage"],
    message: "Screens reach I/O through hooks.",
  },
  ...SCREEN_DIRECTORIES.map((directory) => ({
    target: `./src/screens/${directory}`,
    from: "./src/screens",
    except: [`./${directory}`],
    message: "What several screen directories use belongs in src/components.",
  })),
  {
    target: "./src/services/storage",
    from: "./src/services",
    except: ["./storage", "./runs", "./setups"],
    message: "Repositories do not depend on features.",
  },
];

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "ios", "android", "screenshots", "test-results"]),
  expoConfig,
  {
    // Parsing every imported package would take minutes.
    settings: { "import/ignore": ["node_modules"] },
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { zones: IMPORT_ZONES }],
      "max-lines": ["error", 300],
      "no-unused-vars": ["error", { ignoreRestSiblings: true, argsIgnorePattern: "^_$" }],
      "prefer-const": "error",
    },
  },
  {
    files: ["src/**", "index.js", "modules/**", "test/fakes/**"],
    rules: {
      "no-console": "error",
      "no-restricted-syntax": [
        "error",
        {
          selector: "ImportDeclaration[source.value='date-fns']",
          message: "Import from date-fns/<function>: Metro bundles the whole index.",
        },
      ],
      "no-restricted-globals": [
        "error",
        ...["Buffer", "crypto"].map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      "no-restricted-properties": [
        "error",
        { property: "toSorted", message: HERMES_MESSAGE },
        { object: "Object", property: "groupBy", message: HERMES_MESSAGE },
        { object: "Map", property: "groupBy", message: HERMES_MESSAGE },
        { object: "Intl", property: "PluralRules", message: HERMES_MESSAGE },
        { object: "Intl", property: "RelativeTimeFormat", message: HERMES_MESSAGE },
      ],
    },
  },
  {
    files: ["src/services/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "^(react|expo|@expo|@react|@sentry)",
              message: "Services receive adapters as arguments.",
            },
          ],
        },
      ],
    },
  },
  {
    files: ["*.config.js", "dev/**", "plugins/**", "scripts/**", "server/**", "test/**"],
    languageOptions: { globals: globals.node },
  },
  {
    files: ["test/{acceptance,batches,integration,unit}/**"],
    languageOptions: { globals: globals.jest },
  },
]);

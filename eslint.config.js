const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const globals = require("globals");

// A layer may import from the layers after it, never from those before it.
const LAYERS = [
  "screens",
  "components",
  "hooks",
  "contexts",
  "store",
  "services",
  "utils",
  "constants",
];

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((upper) => `./src/${upper}`),
    message: `Imports point down: ${LAYERS.join(", ")}.`,
  })),
  {
    target: "./src/components",
    from: ["./src/services", "./src/store"],
    message: "A component draws. Reach services and the store through a hook.",
  },
  { target: "./src", from: ["./server", "./bin", "./tests", "./bench"] },
  { target: "./server", from: ["./bin", "./tests", "./bench"] },
];

// The app, the command line and the server all run these files.
const PORTABLE = [
  "src/services/{timing,logFormats,analysis}/**",
  "src/services/devices/protocols/**",
  "src/services/logbook/blockCodec.js",
  "src/services/cloud/dataPolicy.js",
];

module.exports = defineConfig([
  { ignores: ["dist", ".expo", "android", "ios", "test-results"] },
  expo,
  {
    rules: {
      "import/no-restricted-paths": ["error", { zones }],
      "import/no-cycle": ["error", { ignoreExternal: true }],
      // These parse every dependency, which takes minutes; the bundlers catch the same faults.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "no-eval": "error",
      "no-new-func": "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "prefer-const": "error",
    },
  },
  { files: ["src/**"], rules: { "no-console": "error" } },
  {
    files: PORTABLE,
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: ["react", "react-*", "@react-*", "expo", "expo-*", "@expo/*", "node:*"] },
      ],
    },
  },
  {
    files: ["src/services/timing/**"],
    rules: {
      "no-restricted-globals": ["error", "Date", "performance", "setTimeout", "setInterval"],
    },
  },
  {
    files: ["*.js", "{bin,server,scripts,bench,tests}/**"],
    languageOptions: { globals: globals.node },
  },
  { files: ["tests/**"], languageOptions: { globals: globals.jest } },
  // Playwright's fixtures take a callback named `use`, which is no React hook.
  { files: ["tests/e2e/**"], rules: { "react-hooks/rules-of-hooks": "off" } },
]);

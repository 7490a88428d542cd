const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const globals = require("globals");

/** Each of the folders may import from those after it, never from those before it. */
const pointingDown = (parent, folders) =>
  folders.slice(1).map((folder, index) => ({
    target: `${parent}/${folder}`,
    from: folders.slice(0, index + 1).map((upper) => `${parent}/${upper}`),
    message: `Imports point down: ${folders.join(", ")}.`,
  }));

const LAYERS = "screens components hooks contexts store services utils constants".split(" ");
const SERVICES = "support video recording tracks cloud devices logbook files".split(" ");

const zones = [
  ...pointingDown("./src", LAYERS),
  ...pointingDown("./src/services", SERVICES),
  {
    target: "./src/components",
    from: ["./src/services", "./src/store"],
    message: "A component draws. Reach services and the store through a hook.",
  },
  { target: ["./core", "./server", "./bin"], from: "./src", message: "Share it through core/." },
  { target: ["./core", "./src"], from: "./server" },
  { target: ["./core", "./src", "./server"], from: ["./bin", "./tests", "./bench"] },
];

// Node and browsers have these, so no test would miss them.
const NOT_ON_PHONES = `toSorted throwIfAborted difference isSubsetOf isDisjointFrom
  Object.groupBy Map.groupBy Array.fromAsync Iterator.from
  Intl.PluralRules Intl.RelativeTimeFormat Intl.ListFormat Intl.DisplayNames Intl.Segmenter`
  .split(/\s+/)
  .map((name) => {
    const [property, object] = name.split(".").reverse();
    return { ...(object && { object }), property, message: "Hermes may not have this." };
  });

const HOOK_RULES = expo
  .flatMap(({ rules = {} }) => Object.keys(rules))
  .filter((rule) => rule.startsWith("react-hooks/"));

module.exports = defineConfig([
  { ignores: ["dist", ".expo", "android", "ios", "test-results"] },
  expo,
  {
    languageOptions: { ecmaVersion: 2025, parserOptions: { ecmaVersion: 2025 } },
    // Parsing every dependency takes minutes; the bundlers catch a bad import of one.
    settings: { "import/ignore": ["node_modules", "\\.json$"] },
    rules: {
      "import/no-restricted-paths": ["error", { zones }],
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/order": ["error", { alphabetize: { order: "asc", caseInsensitive: true } }],
      "no-eval": "error",
      "no-new-func": "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "prefer-const": "error",
    },
  },
  {
    files: ["{src,core}/**"],
    rules: { "no-console": "error", "no-restricted-properties": ["error", ...NOT_ON_PHONES] },
  },
  {
    // A protocol's own faults reach the driver only as a DeviceError.
    files: ["{src,core}/**"],
    ignores: ["core/devices/**", "src/services/devices/transports/**"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "NewExpression[callee.name=/Error$/] > :matches(Literal[value=/ /], TemplateLiteral)",
          message: "Users see this. Put its text in core/text/.",
        },
      ],
    },
  },
  {
    // The app, the command line and the server all run these files.
    files: ["core/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [{ regex: "^(@?react|@?expo|node:)", message: "core/ runs everywhere." }] },
      ],
    },
  },
  {
    // An operator's install has no devDependencies, which is where the app's libraries are.
    files: ["{core,server,bin}/**"],
    rules: {
      "import/no-extraneous-dependencies": [
        "error",
        { devDependencies: false, packageDir: __dirname },
      ],
    },
  },
  {
    files: ["core/timing/**"],
    rules: {
      "no-restricted-globals": ["error", "Date", "performance", "setTimeout", "setInterval"],
    },
  },
  {
    files: ["*.js", "{bin,server,scripts,bench,tests}/**"],
    languageOptions: { globals: globals.node },
  },
  { files: ["tests/**"], languageOptions: { globals: globals.jest } },
  {
    // These rules run the React compiler, which is slow, and take any `use…` call for a hook.
    ignores: ["src/{screens,components,hooks,contexts}/**", "src/App.js"],
    rules: Object.fromEntries(HOOK_RULES.map((rule) => [rule, "off"])),
  },
]);

// Packages that ship only ES modules or untranspiled React Native code.
const TRANSPILED = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "@reduxjs",
  "react-redux",
  "immer",
  "@noble",
  "standard-navigation",
  "stemmer",
];
const transformIgnorePatterns = [`/node_modules/(?!${TRANSPILED.join("|")})`];

const nodeProject = (displayName, folders) => ({
  displayName,
  testMatch: [`<rootDir>/tests/${folders}/**/*.test.js`],
  transform: {
    "\\.m?js$": [
      "babel-jest",
      { configFile: false, plugins: ["@babel/plugin-transform-modules-commonjs"] },
    ],
  },
  transformIgnorePatterns,
  // Globals are slow to reach from Jest's sandbox, and timing calls Math for every fix.
  sandboxInjectedGlobals: ["Math"],
});

const nativeProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/tests/native/**/*.test.js"],
  setupFiles: ["nativeModules", "deviceRadios"].map(
    (name) => `<rootDir>/tests/native/support/${name}.js`,
  ),
  transformIgnorePatterns,
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    nodeProject("quick", "unit"),
    nodeProject("processes", "{server,cli,formats}"),
    nativeProject("ios"),
    nativeProject("android"),
  ],
};

const { availableParallelism } = require("node:os");

// Packages that reach the app only as ES modules or untranspiled source.
const untranspiled = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@shopify/flash-list",
  "nativewind",
  "gifted-charts-core",
  "@reduxjs/toolkit",
  "react-redux",
  "immer",
];

function projectFor(platform, testFiles) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, options] = preset.transform["\\.[jt]sx?$"];
  return {
    ...preset,
    testMatch: [`<rootDir>/src/**/${testFiles}`],
    testEnvironment: "<rootDir>/src/testing/environment.js",
    globalSetup: "<rootDir>/src/testing/startServer.js",
    globalTeardown: "<rootDir>/src/testing/stopServer.js",
    setupFilesAfterEnv: ["<rootDir>/src/testing/setUp.ts"],
    resolver: "react-native-worklets/jest/resolver.js",
    moduleNameMapper: { ...preset.moduleNameMapper, "^@/(.*)$": "<rootDir>/src/$1" },
    transform: {
      ...preset.transform,
      "\\.[jt]sx?$": [transformer, { ...options, configFile: require.resolve("./babel.config.js") }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${untranspiled.join("|")})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

// Screens are tested on both platforms. What draws nothing runs the same code on each, so once is enough.
module.exports = {
  projects: [projectFor("ios", "*.test.tsx"), projectFor("android", "*.test.ts?(x)")],
  testTimeout: 60_000,
  // Jest would use one worker on two cores, though much of a test's time is spent waiting.
  maxWorkers: Math.max(2, availableParallelism() - 1),
};

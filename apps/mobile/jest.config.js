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

function projectFor(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, options] = preset.transform["\\.[jt]sx?$"];
  return {
    ...preset,
    testMatch: ["<rootDir>/src/**/*.test.ts?(x)"],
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

module.exports = { projects: ["ios", "android"].map(projectFor), testTimeout: 60_000 };

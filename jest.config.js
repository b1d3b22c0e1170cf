const { availableParallelism } = require("node:os");
const { transformIgnorePatterns } = require("jest-expo/jest-preset");

const UNTRANSPILED_PACKAGES = [
  "@shopify/flash-list",
  "@gorhom",
  "@formatjs",
  "@react-native-vector-icons",
];

/** Pages and gateways run on both platform presets. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: "app",
    testMatch: ["<rootDir>/src/{pages,components,hooks,gateways,navigation}/**/*.test.js"],
    resolver: "react-native-reanimated/jest/resolver",
    setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/setUpNativeMocks.js"],
    moduleNameMapper: { "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src/index.ts" },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", `(?!(${UNTRANSPILED_PACKAGES.join("|")}|`),
    ),
  };
}

module.exports = {
  testTimeout: 60_000,
  maxWorkers: Math.min(4, availableParallelism()),
  projects: [
    {
      displayName: "logic",
      testEnvironment: "node",
      roots: ["domain/src", "app/src"],
      testMatch: [
        "**/domain/src/**/*.test.js",
        "**/app/src/{api,database,sync,utils}/**/*.test.js",
      ],
      transform: { "\\.js$": ["babel-jest", { presets: ["babel-preset-expo"] }] },
      transformIgnorePatterns: ["/node_modules/(?!@formatjs|expo/virtual|fast-check|pure-rand)"],
    },
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
};

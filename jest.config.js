const transformedPackages = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@reduxjs",
  "immer",
  "react-redux",
];

const sharedConfig = {
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/$1",
    // The file that Metro resolves. In the CommonJS build, Babel does not detect the worklets.
    "^react-native-gesture-handler/ReanimatedSwipeable$":
      "react-native-gesture-handler/src/components/ReanimatedSwipeable",
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${transformedPackages.join("|")}))`,
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
};

/** Tests of code that imports React Native run once for each platform. */
function createPhoneProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/**/*.test.tsx", "<rootDir>/services/*.test.ts"],
    resolver: "react-native-worklets/jest/resolver.js",
    setupFiles: ["react-native-gesture-handler/jestSetup.js"],
    setupFilesAfterEnv: ["<rootDir>/test/setupPhoneTests.ts"],
  };
}

module.exports = {
  // With a cold cache, the first render in a worker transforms React Native.
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: "node",
      testMatch: ["<rootDir>/**/*.test.ts"],
      testPathIgnorePatterns: ["/node_modules/", "<rootDir>/services/"],
    },
    createPhoneProject("ios"),
    createPhoneProject("android"),
  ],
};

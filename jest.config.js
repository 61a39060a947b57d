const expoPreset = require("jest-expo/jest-preset");

const [untransformedPackages, ...otherIgnorePatterns] = expoPreset.transformIgnorePatterns;

const common = {
  // These packages are published as ES modules only, so Babel must transform them.
  transformIgnorePatterns: [
    untransformedPackages.replace("(?!(", "(?!(uuid|pretty-bytes|@shopify/flash-list|"),
    ...otherIgnorePatterns,
  ],
  testMatch: ["**/__tests__/**/*.test.ts?(x)"],
};

const phone = { ...common, setupFilesAfterEnv: ["<rootDir>/src/testing/setup.ts"] };

module.exports = {
  testTimeout: 60_000,
  watchman: false,
  projects: [
    { ...common, displayName: "core", roots: ["<rootDir>/packages/core/src", "<rootDir>/scripts"] },
    { ...phone, displayName: "ios", preset: "jest-expo/ios", roots: ["<rootDir>/src"] },
    {
      ...phone,
      displayName: "android",
      preset: "jest-expo/android",
      roots: ["<rootDir>/src/services"],
    },
  ],
};

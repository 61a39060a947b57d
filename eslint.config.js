const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

const DEV_IMPORTS = {
  group: ["**/dev/**"],
  message: "Only dev/ and tests may import stand-ins.",
};
const PLATFORM_IMPORTS = {
  group: ["react-native*", "react-dom*", "expo", "expo-*", "@/*"],
  message: "packages/core is platform-free: take the capability as a parameter.",
};

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "**/generated", "server", "test-results"]),
  expoConfig,
  {
    rules: {
      // TypeScript checks imports; these rules parse every imported package again.
      "import/namespace": "off",
      "import/no-unresolved": "off",
    },
  },
  {
    files: ["**/*.config.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["index.ts", "src/**", "web/src/**"],
    ignores: ["**/__tests__/**"],
    rules: { "no-restricted-imports": ["error", { patterns: [DEV_IMPORTS] }] },
  },
  {
    files: ["packages/core/src/**"],
    ignores: ["**/__tests__/**", "**/testing/**"],
    rules: {
      "no-restricted-imports": ["error", { patterns: [DEV_IMPORTS, PLATFORM_IMPORTS] }],
      "no-restricted-globals": ["error", "window", "document", "navigator", "localStorage"],
    },
  },
  {
    // Playwright fixtures receive a callback named `use`, which is not React's hook.
    files: ["e2e/**"],
    rules: { "react-hooks/rules-of-hooks": "off" },
  },
]);

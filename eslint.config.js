const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

const testFiles = ["**/*.test.{ts,tsx}", "test/**"];
const nonAppFiles = [...testFiles, "dev/**", "*.config.js", "plugins/**"];

/** Code may import only from its own layer and from those after it. */
const layers = [
  ["./dev", "./test"],
  ["./index.tsx"],
  ["./App.tsx"],
  [
    "./navigation/RootNavigator.tsx",
    "./navigation/ScreenLayout.tsx",
    "./navigation/screenOptions.tsx",
  ],
  ["./screens"],
  ["./components"],
  ["./hooks"],
  ["./navigation/routes.ts"],
  ["./services"],
  ["./slices"],
  ["./utils"],
  ["./lib/session"],
  ["./lib/names"],
  ["./lib/pairing"],
  ["./constants"],
];

const importBoundaries = [
  ...layers.slice(1).map((target, index) => ({ target, from: layers.slice(0, index + 1).flat() })),
  {
    target: "./components/ui",
    from: ["./lib", "./navigation", "./services", "./slices", "./utils"],
  },
  { target: "./components/ui", from: "./components", except: ["./ui"] },
  {
    target: "./components/ui",
    from: "./hooks",
    except: ["./useAnnouncement.ts", "./useContentStyle.ts", "./useDevice.ts", "./useTheme.ts"],
  },
];

const reduxPackages = ["react-redux", "redux*", "@reduxjs/*"];

/** The browser globals that React Native also provides and that the app uses. */
const phoneGlobals = ["clearTimeout", "console", "setTimeout", "TextEncoder"];
const browserGlobals = Object.keys(globals.browser).filter((name) => !phoneGlobals.includes(name));

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "android/", "ios/", "coverage/"]),
  expoConfig,
  {
    rules: {
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling"]],
          pathGroups: [{ pattern: "@/**", group: "internal" }],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: testFiles,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    ignores: nonAppFiles,
    rules: {
      "import/no-restricted-paths": ["error", { zones: importBoundaries }],
      "no-restricted-globals": ["error", "globalThis", ...browserGlobals],
    },
  },
  {
    files: ["components/ui/**"],
    rules: {
      "no-restricted-imports": ["error", { patterns: [...reduxPackages, "@react-navigation/*"] }],
    },
  },
  {
    files: ["lib/**"],
    ignores: testFiles,
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [...reduxPackages, "react*", "@react*", "expo*", "@expo/*"] },
      ],
    },
  },
]);

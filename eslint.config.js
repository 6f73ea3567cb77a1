const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

/** A layer may import the layers after it, never those before it. */
const LAYERS = [
  ["dev", "test", "e2e", "scripts"],
  ["app"],
  ["src/features"],
  ["src/store"],
  ["src/device"],
  ["src/components"],
  ["src/hooks"],
  ["src/lib", "src/theme"],
  ["src/storage", "src/question-bank"],
  ["src/domain"],
];

const zones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
}));

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "android", "ios", "content"]),
  expoConfig,
  { files: ["**/*.config.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/consistent-type-assertions": ["error", { assertionStyle: "never" }],
    },
  },
  {
    files: ["app/**", "src/**"],
    ignores: ["**/*.test.*"],
    rules: { "import/no-restricted-paths": ["error", { zones }], "no-console": "error" },
  },
  {
    files: ["src/domain/**"],
    rules: { "no-restricted-imports": ["error", { patterns: ["react*", "expo*", "node:*"] }] },
  },
]);

const UNTRANSPILED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "d3-",
  "internmap",
];

function defineProject(platform, extensions) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/{src,test,scripts}/**/*.test.${extensions}`],
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
    setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
    transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`],
  };
}

module.exports = {
  testTimeout: 180_000,
  // A two-core machine would otherwise run every suite in one process.
  maxWorkers: 3,
  // Rendered tests (.tsx) run on both platforms. The other tests do not depend on the platform.
  projects: [defineProject("android", "{ts,tsx}"), defineProject("ios", "tsx")],
};

import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

let projectDirectory;

// Prebuild only writes files from Expo's template: it needs neither Xcode nor the Android SDK.
beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), "casquette-"));
  for (const entry of ["app.config.ts", "package.json", "plugins", "assets"]) {
    cpSync(entry, path.join(projectDirectory, entry), { recursive: true });
  }
  symlinkSync(path.resolve("node_modules"), path.join(projectDirectory, "node_modules"));
  execFileSync("npx", ["expo", "prebuild", "--no-install"], {
    cwd: projectDirectory,
    stdio: "pipe",
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1" },
  });
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

function readGeneratedFile(file) {
  return readFileSync(path.join(projectDirectory, file), "utf8");
}

function readLibraryManifests() {
  const files = execFileSync(
    "find",
    ["node_modules", "-path", "*/android/src/main/AndroidManifest.xml"],
    { encoding: "utf8" },
  );
  return files
    .trim()
    .split("\n")
    .map((file) => readFileSync(file, "utf8"));
}

test("the Android release removes every permission that the app or a library declares", () => {
  const manifests = [
    ...["main", "release"].map((variant) =>
      readGeneratedFile(`android/app/src/${variant}/AndroidManifest.xml`),
    ),
    ...readLibraryManifests(),
  ];
  const declarations = [...manifests.join().matchAll(/<uses-permission[^>]*name="([^"]+)"[^>]*>/g)];
  const removedNames = declarations
    .filter(([element]) => element.includes('tools:node="remove"'))
    .map(([, name]) => name);

  expect(removedNames).toContain("android.permission.INTERNET");
  expect(new Set(declarations.map(([, name]) => name))).toEqual(new Set(removedNames));
});

test("the Android database can grow to 128 MB", () => {
  expect(readGeneratedFile("android/gradle.properties")).toContain(
    "AsyncStorage_db_size_in_MB=128",
  );
});

test("Android uses the storage backend that keeps a database it fails to open", () => {
  expect(readGeneratedFile("android/gradle.properties")).toContain(
    "AsyncStorage_useNextStorage=true",
  );
});

test("AsyncStorage's KSP release matches React Native's Kotlin version", () => {
  const versionCatalog = readFileSync(
    "node_modules/react-native/gradle/libs.versions.toml",
    "utf8",
  );
  const [, kotlinVersion] = versionCatalog.match(/^kotlin = "(.+)"$/m);

  expect(readGeneratedFile("android/gradle.properties")).toContain(
    `AsyncStorage_next_kspVersion=${kotlinVersion}-`,
  );
});

test("iOS declares no permission prompt", () => {
  expect(readGeneratedFile("ios/Casquette/Info.plist")).not.toContain("UsageDescription");
});

test("iOS declares French as the app's language", () => {
  expect(readGeneratedFile("ios/Casquette/Info.plist")).toMatch(
    /CFBundleDevelopmentRegion<\/key>\s*<string>fr</,
  );
});

test("device backups include the data on both platforms", () => {
  expect(readGeneratedFile("android/app/src/main/AndroidManifest.xml")).toContain(
    'android:allowBackup="true"',
  );
  expect(readGeneratedFile("ios/Casquette/Info.plist")).toMatch(
    /RCTAsyncStorageExcludeFromBackup<\/key>\s*<false/,
  );
});

// Checks the native configuration and the bundle contents of a release.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { AndroidConfig } from "expo/config-plugins";

import { runCommand } from "../runCommand";

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

const MIN_DATABASE_SIZE_MB = 100;
const FORBIDDEN_SOURCE_PATTERN =
  /^\/?(dev|test)\/|\.test\.tsx?$|node_modules\/(react-native-web|react-dom)\//;

function runExpo(args: string[]): string {
  return execFileSync("npx", ["expo", ...args], { encoding: "utf8" });
}

function listRequestedPermissions({ manifest }: AndroidManifest): string[] {
  return (manifest["uses-permission"] ?? [])
    .filter((permission) => permission.$["tools:node"] !== "remove")
    .map((permission) => permission.$["android:name"]);
}

function checkSceneSupport(infoPlist: Record<string, unknown>): void {
  assert.ok(
    infoPlist.UIApplicationSceneManifest,
    "Info.plist must declare UIApplicationSceneManifest, which the iOS 27 SDK requires",
  );
  console.log("iOS Info.plist: scene life cycle enabled");
}

function checkDatabaseSize(gradleProperties: { key?: string; value?: string }[]): void {
  const sizeMb = gradleProperties.find(({ key }) => key === "AsyncStorage_db_size_in_MB")?.value;
  assert.ok(
    Number(sizeMb) >= MIN_DATABASE_SIZE_MB,
    `AsyncStorage_db_size_in_MB must be at least ${MIN_DATABASE_SIZE_MB}, received ${sizeMb}`,
  );
  console.log(`Android database limit: ${sizeMb} MB`);
}

function checkReleaseManifest(manifest: AndroidManifest): void {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  assert.deepEqual(
    {
      permissions: listRequestedPermissions(manifest),
      allowBackup: application.$["android:allowBackup"],
    },
    { permissions: [], allowBackup: "false" },
  );
  console.log("Android release manifest: no permissions, allowBackup off");
}

/** Introspection omits the debug manifest, so this generates the project from a copy. */
async function checkDebugManifest(projectDirectory: string): Promise<void> {
  for (const entry of ["app.json", "package.json", "assets", "plugins"]) {
    cpSync(entry, path.join(projectDirectory, entry), { recursive: true });
  }
  symlinkSync(path.resolve("node_modules"), path.join(projectDirectory, "node_modules"));
  runExpo(["prebuild", projectDirectory, "--platform", "android", "--no-install"]);
  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(projectDirectory, "android/app/src/debug/AndroidManifest.xml"),
  );
  assert.ok(
    listRequestedPermissions(manifest).includes("android.permission.INTERNET"),
    "the debug manifest must request android.permission.INTERNET",
  );
  console.log("Android debug manifest: INTERNET requested");
}

function checkBundle(platform: string, outputDirectory: string): void {
  // The Hermes compiler has no build for Linux on Arm, and the source map is all that is read.
  runExpo([
    "export",
    "--platform",
    platform,
    "--source-maps",
    "--no-bytecode",
    "--output-dir",
    outputDirectory,
  ]);
  const bundleDirectory = path.join(outputDirectory, "_expo/static/js", platform);
  const sources: string[] = readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), "utf8")).sources,
    );
  assert.ok(sources.includes("/App.tsx"), `the ${platform} source map must list /App.tsx`);
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
    [],
  );
  console.log(
    `${platform} bundle: ${sources.length} modules, none from dev/, test/ or react-native-web`,
  );
}

runCommand(async () => {
  const config = JSON.parse(runExpo(["config", "--type", "introspect", "--json"]));
  const { android, ios } = config._internal.modResults;
  checkSceneSupport(ios.infoPlist);
  checkDatabaseSize(android.gradleProperties);
  checkReleaseManifest(android.manifest);
  const projectDirectory = mkdtempSync(path.join(tmpdir(), "dinkwheel-prebuild-"));
  try {
    await checkDebugManifest(projectDirectory);
  } finally {
    rmSync(projectDirectory, { recursive: true });
  }
  for (const platform of ["ios", "android"]) {
    checkBundle(platform, path.join("dist", platform));
  }
});

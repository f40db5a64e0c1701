const path = require("node:path");

const { AndroidConfig, withDangerousMod } = require("expo/config-plugins");

const DEBUG_BUILD_TYPES = ["debug", "debugOptimized"];
const INTERNET_PERMISSION = "android.permission.INTERNET";

/** @param {string} manifestPath */
async function addInternetPermission(manifestPath) {
  const document = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  AndroidConfig.Permissions.removePermissions(document, [INTERNET_PERMISSION]);
  document.manifest["uses-permission"].push({
    $: { "android:name": INTERNET_PERMISSION, "tools:node": "replace" },
  });
  await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, document);
}

/**
 * app.json blocks INTERNET in the main manifest. A debug build needs it to reach Metro, so this
 * restores it in the debug manifests, which have the higher priority in the manifest merge.
 *
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withDebugInternetPermission(config) {
  return withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, "app", "src");
      for (const buildType of DEBUG_BUILD_TYPES) {
        await addInternetPermission(path.join(sourceDirectory, buildType, "AndroidManifest.xml"));
      }
      return modConfig;
    },
  ]);
};

/** Gives Android debug builds, which load from Metro, the INTERNET permission that app.json blocks. */
const path = require('node:path');
const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const INTERNET_PERMISSION = 'android.permission.INTERNET';
const DEBUG_SOURCE_SETS = ['debug', 'debugOptimized'];

async function addInternetPermission(manifestPath) {
  const document = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  AndroidConfig.Permissions.removePermissions(document, [INTERNET_PERMISSION]);
  // A build type's manifest outranks the main one, so this replaces its removal marker.
  document.manifest['uses-permission'].push({
    $: { 'android:name': INTERNET_PERMISSION, 'tools:node': 'replace' },
  });
  await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, document);
}

// Expo has a typed mod for the main manifest only.
module.exports = function withDebugInternetPermission(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src');
      for (const sourceSet of DEBUG_SOURCE_SETS) {
        await addInternetPermission(path.join(sourceDirectory, sourceSet, 'AndroidManifest.xml'));
      }
      return modConfig;
    },
  ]);
};

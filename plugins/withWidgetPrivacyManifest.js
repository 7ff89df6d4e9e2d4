/**
 * Adds the app's privacy manifest to the widget extension. The extension reads UserDefaults, and
 * the App Store requires a manifest in each bundle that does. List it before expo-widgets in
 * app.json: mods run in reverse order.
 */
const { copyFileSync } = require('node:fs');
const path = require('node:path');
const { IOSConfig, withXcodeProject } = require('expo/config-plugins');

const TARGET_NAME = 'ExpoWidgetsTarget';
const MANIFEST_NAME = 'PrivacyInfo.xcprivacy';

function addManifestResource(project) {
  const [targetUuid, target] = IOSConfig.Target.findNativeTargetByName(project, TARGET_NAME);
  // expo-widgets creates no Resources phase, so an existing one is from an earlier prebuild.
  if (target.buildPhases.some(({ comment }) => comment === 'Resources')) return;
  project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
  IOSConfig.XcodeUtils.addResourceFileToGroup({
    filepath: MANIFEST_NAME,
    groupName: TARGET_NAME,
    isBuildFile: true,
    project,
    targetUuid,
  });
}

module.exports = function withWidgetPrivacyManifest(config) {
  return withXcodeProject(config, (modConfig) => {
    const { platformProjectRoot, projectName } = modConfig.modRequest;
    copyFileSync(
      path.join(platformProjectRoot, projectName, MANIFEST_NAME),
      path.join(platformProjectRoot, TARGET_NAME, MANIFEST_NAME),
    );
    addManifestResource(modConfig.modResults);
    return modConfig;
  });
};

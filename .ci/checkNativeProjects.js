/** Generates the iOS and Android projects in a temporary copy and checks what they declare. */
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');
const { test } = require('node:test');
const { default: plist } = require('@expo/plist');
const { AndroidConfig, IOSConfig } = require('expo/config-plugins');

const SOURCE_DIRECTORY = path.join(__dirname, '..');
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins'];
const APP_GROUP = 'group.app.blotling';
const ICLOUD_CONTAINER = 'iCloud.app.blotling';
const LOCAL_MODULES = {
  apple: ['icloud-storage', 'store-billing', 'stylus'],
  android: ['document-tree', 'store-billing', 'stylus'],
};
const USED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
  'com.android.vending.BILLING',
];
// These come from Maven libraries, whose manifests only a Gradle build sees.
const UNUSED_MAVEN_PERMISSIONS = [
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

const projectDirectory = fs.mkdtempSync(path.join(fs.realpathSync(tmpdir()), 'blotling-prebuild-'));
const getProjectPath = (relativePath) => path.resolve(projectDirectory, relativePath);
const readProjectFile = (relativePath) => fs.readFileSync(getProjectPath(relativePath), 'utf8');
const readPlist = (relativePath) => ({ ...plist.parse(readProjectFile(relativePath)) });

function runTool(toolName, toolArguments) {
  return execFileSync(getProjectPath(`node_modules/.bin/${toolName}`), toolArguments, {
    cwd: projectDirectory,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

function generateProjects() {
  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(path.join(SOURCE_DIRECTORY, input), getProjectPath(input), { recursive: true });
  }
  fs.symlinkSync(path.join(SOURCE_DIRECTORY, 'node_modules'), getProjectPath('node_modules'));
  runTool('expo', ['prebuild', '--no-install']);
}

function runAutolinking(command, platform) {
  return JSON.parse(
    runTool('expo-modules-autolinking', [command, '--platform', platform, '--json']),
  );
}

async function readManifest(manifestPath = 'android/app/src/main/AndroidManifest.xml') {
  const { readAndroidManifestAsync } = AndroidConfig.Manifest;
  return (await readAndroidManifestAsync(getProjectPath(manifestPath))).manifest;
}

function listPermissions(manifest, { isRemoved }) {
  return (manifest['uses-permission'] ?? [])
    .filter(({ $: attributes }) => (attributes['tools:node'] === 'remove') === isRemoved)
    .map(({ $: attributes }) => attributes['android:name']);
}

function findElement(elements, name) {
  return elements.find(({ $: attributes }) => attributes['android:name'] === name);
}

function listLibraryManifestPaths() {
  const { modules } = runAutolinking('resolve', 'android');
  const { dependencies } = runAutolinking('react-native-config', 'android');
  return [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ]
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => fs.existsSync(manifestPath));
}

process.on('exit', () => fs.rmSync(projectDirectory, { recursive: true }));
generateProjects();

test('iOS has the iCloud container and the app group, and no other entitlement', () => {
  assert.deepEqual(readPlist('ios/Blotling/Blotling.entitlements'), {
    'com.apple.developer.icloud-container-identifiers': [ICLOUD_CONTAINER],
    'com.apple.developer.icloud-services': ['CloudDocuments'],
    'com.apple.developer.ubiquity-container-identifiers': [ICLOUD_CONTAINER],
    'com.apple.security.application-groups': [APP_GROUP],
  });
});

test('iOS has the widget in the small and medium sizes', () => {
  assert.match(readProjectFile('ios/Blotling.xcodeproj/project.pbxproj'), /BlotWidget\.swift/);
  assert.match(
    readProjectFile('ios/ExpoWidgetsTarget/BlotWidget.swift'),
    /supportedFamilies\(\[\.systemSmall, \.systemMedium\]\)/,
  );
});

test('the iOS widget shares the app group', () => {
  assert.deepEqual(readPlist('ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements'), {
    'com.apple.security.application-groups': [APP_GROUP],
  });
});

test('iOS asks only to add photos, and declares no background work', () => {
  const keys = Object.keys(readPlist('ios/Blotling/Info.plist'));
  assert.deepEqual(
    keys.filter((key) => /UsageDescription|BackgroundModes|LiveActivities/.test(key)),
    ['NSPhotoLibraryAddUsageDescription'],
  );
});

test('iOS uses the scene life cycle, which the iOS 27 SDK requires', () => {
  assert.ok(readPlist('ios/Blotling/Info.plist').UIApplicationSceneManifest);
});

test('the iOS privacy manifest declares no tracking and no collected data', () => {
  const privacyManifest = readPlist('ios/Blotling/PrivacyInfo.xcprivacy');
  assert.equal(privacyManifest.NSPrivacyTracking, false);
  assert.deepEqual(privacyManifest.NSPrivacyCollectedDataTypes, []);
});

test('the iOS widget bundles a privacy manifest', () => {
  const project = IOSConfig.XcodeUtils.getPbxproj(projectDirectory);
  const [targetUuid] = IOSConfig.Target.findNativeTargetByName(project, 'ExpoWidgetsTarget');
  assert.deepEqual(
    project.pbxResourcesBuildPhaseObj(targetUuid).files.map(({ comment }) => comment),
    ['PrivacyInfo.xcprivacy in Resources'],
  );
});

test('both platforms register the blotling scheme', () => {
  const [urlType] = readPlist('ios/Blotling/Info.plist').CFBundleURLTypes;
  assert.ok(urlType.CFBundleURLSchemes.includes('blotling'));
  assert.match(readProjectFile('android/app/src/main/AndroidManifest.xml'), /scheme="blotling"/);
});

for (const widgetName of ['SmallBlotWidget', 'MediumBlotWidget']) {
  test(`Android has ${widgetName}, updated every 30 minutes`, async () => {
    const [application] = (await readManifest()).application;
    assert.ok(findElement(application.receiver, `.widget.${widgetName}`));
    assert.match(
      readProjectFile(
        `android/app/src/main/res/xml/widgetprovider_${widgetName.toLowerCase()}.xml`,
      ),
      /updatePeriodMillis="1800000"/,
    );
  });
}

test('the Android app and its linked packages request only the used permissions', async () => {
  const appManifest = await readManifest();
  const libraryManifests = await Promise.all(listLibraryManifestPaths().map(readManifest));
  const removedPermissions = listPermissions(appManifest, { isRemoved: true });
  const permissions = [appManifest, ...libraryManifests]
    .flatMap((manifest) => listPermissions(manifest, { isRemoved: false }))
    .filter((permission) => !removedPermissions.includes(permission));
  assert.deepEqual([...new Set(permissions)].sort(), USED_PERMISSIONS);
});

test('Android removes the unused permissions of Maven libraries', async () => {
  const removedPermissions = listPermissions(await readManifest(), { isRemoved: true });
  assert.deepEqual(
    UNUSED_MAVEN_PERMISSIONS.filter((permission) => !removedPermissions.includes(permission)),
    [],
  );
});

test('Android does not initialise Firebase messaging', async () => {
  const [application] = (await readManifest()).application;
  const flag = findElement(application['meta-data'], 'firebase_messaging_auto_init_enabled');
  assert.equal(flag.$['android:value'], 'false');
});

for (const [platform, expectedNames] of Object.entries(LOCAL_MODULES)) {
  test(`the local modules autolink on ${platform}`, () => {
    const localNames = fs.readdirSync(getProjectPath('modules'));
    const linkedNames = runAutolinking('resolve', platform)
      .modules.map(({ packageName }) => packageName)
      .filter((packageName) => localNames.includes(packageName));
    assert.deepEqual(linkedNames.sort(), expectedNames);
  });
}

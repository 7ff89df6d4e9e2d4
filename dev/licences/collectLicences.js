/** Reads the licence of every font and package that a release contains. */
const { readFileSync, readdirSync } = require('node:fs');
const path = require('node:path');
const { dependencies } = require('../../package.json');

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const PACKAGE_DIRECTORY_PATTERN = /^.*\/node_modules\/(@[^/]+\/)?[^/]+/;
const LICENCE_FILE_PATTERN = /^licen[cs]e(\.md|\.txt)?$/i;

// Shipped inside a package, under a licence of their own.
const EMBEDDED_WORKS = [
  {
    name: 'Fraunces',
    licenceId: 'OFL-1.1',
    textPath: 'node_modules/@expo-google-fonts/fraunces/LICENSE_FONT',
  },
  {
    name: 'Inter',
    licenceId: 'OFL-1.1',
    textPath: 'node_modules/@expo-google-fonts/inter/LICENSE_FONT',
  },
  { name: 'Skia', licenceId: 'BSD-3-Clause', textPath: 'node_modules/canvaskit-wasm/LICENSE' },
];

// For a package or scope that publishes no licence file: a copy of its repository's text.
const FALLBACK_TEXT_PATHS = {
  '@expo': 'node_modules/expo/LICENSE',
  '@react-native': 'node_modules/react-native/LICENSE',
  '@react-native-community/slider': 'dev/licences/texts/react-native-slider.txt',
  'metro-runtime': 'node_modules/react-native/LICENSE',
};

function readProjectFile(filePath) {
  return readFileSync(path.join(PROJECT_DIRECTORY, filePath), 'utf8');
}

function describePackage(packageDirectory) {
  const { name, license } = JSON.parse(readProjectFile(`${packageDirectory}/package.json`));
  const fileName = readdirSync(path.join(PROJECT_DIRECTORY, packageDirectory)).find((entry) =>
    LICENCE_FILE_PATTERN.test(entry),
  );
  const textPath = fileName
    ? `${packageDirectory}/${fileName}`
    : (FALLBACK_TEXT_PATHS[name] ?? FALLBACK_TEXT_PATHS[name.split('/')[0]]);
  if (!textPath) throw new Error(`${name} has no licence file: add it to FALLBACK_TEXT_PATHS`);
  return { name, licenceId: license, textPath };
}

/** Joins hard-wrapped lines into paragraphs and drops comment markers and rules. */
function reflowText(text) {
  return text
    .replace(/^\/\/|^[-=]{3,}\s*$/gm, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n\n');
}

/**
 * `bundleSources` are the module paths of the release bundles. Direct dependencies are added to
 * them, as some ship only native code. Returns `[{ name, licenceId, text }]`.
 */
function collectLicences(bundleSources) {
  const packageDirectories = new Set([
    ...Object.keys(dependencies).map((name) => `/node_modules/${name}`),
    ...bundleSources.flatMap((source) => source.match(PACKAGE_DIRECTORY_PATTERN)?.[0] ?? []),
  ]);
  const packages = [...packageDirectories].sort().map(describePackage);
  const packagesByName = new Map(packages.map((description) => [description.name, description]));
  const sortedPackages = [...packagesByName.keys()].sort().map((name) => packagesByName.get(name));
  return [...EMBEDDED_WORKS, ...sortedPackages].map(({ name, licenceId, textPath }) => ({
    name,
    licenceId,
    text: reflowText(readProjectFile(textPath)),
  }));
}

module.exports = { collectLicences };

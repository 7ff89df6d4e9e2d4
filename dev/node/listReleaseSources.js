/** Exports the iOS and Android release bundles and lists the modules in each. */
const { execFileSync } = require('node:child_process');
const { mkdtempSync, readFileSync, readdirSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

const PLATFORMS = ['ios', 'android'];

function exportBundles(outputDirectory) {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const outputArguments = ['--no-bytecode', '--source-maps', '--output-dir', outputDirectory];
  execFileSync('npx', ['expo', 'export', ...platformArguments, ...outputArguments], {
    stdio: 'inherit',
  });
}

function readBundleSources(outputDirectory, platform) {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName))).sources);
}

/** Returns `{ ios, android }`: module paths from the project root, each with a leading slash. */
function listReleaseSources() {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'blotling-export-'));
  try {
    exportBundles(outputDirectory);
    return Object.fromEntries(
      PLATFORMS.map((platform) => [platform, readBundleSources(outputDirectory, platform)]),
    );
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

module.exports = { listReleaseSources };

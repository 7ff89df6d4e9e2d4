/** Runs app modules on the Hermes VM of hermes-engine-cli. */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { transformSync } from '@babel/core';

const HERMES_BINARIES = {
  'linux-x64': 'linux64-bin/hermes',
  'darwin-x64': 'osx-bin/hermes',
  'darwin-arm64': 'osx-bin/hermes',
  'win32-x64': 'win64-bin/hermes.exe',
};
const HERMES_BINARY = HERMES_BINARIES[`${process.platform}-${process.arch}`];
/** False on hosts for which the package has no binary, such as Linux on Arm. */
export const IS_HERMES_AVAILABLE = HERMES_BINARY !== undefined;

const REQUIRE_CALL = /require\("([^"]+)"\)/g;

// This VM is older than the app's and has no block scoping, which the default profile compiles.
const BABEL_OPTIONS = {
  configFile: false,
  comments: false,
  presets: [
    ['babel-preset-expo', { unstable_transformProfile: 'default', enableBabelRuntime: false }],
  ],
};

/** Returns one script that holds the entry module and everything it imports. */
function createBundle(entryPath, entrySource) {
  const definitions = new Map();

  function addModule(filePath, source) {
    const { code } = transformSync(source, { ...BABEL_OPTIONS, filename: filePath });
    const linkedCode = code.replace(REQUIRE_CALL, (_, specifier) => {
      const dependencyPath = createRequire(filePath).resolve(specifier);
      if (!definitions.has(dependencyPath)) {
        addModule(dependencyPath, readFileSync(dependencyPath, 'utf8'));
      }
      return `modules[${JSON.stringify(dependencyPath)}].exports`;
    });
    definitions.set(
      filePath,
      `(function (module) { var exports = module.exports;\n${linkedCode}\n})` +
        `(modules[${JSON.stringify(filePath)}] = { exports: {} });`,
    );
  }

  addModule(entryPath, entrySource);
  return ['var modules = {};', ...definitions.values()].join('\n');
}

/** `source` is a module whose imports are relative to the project root. Returns what it prints. */
export function runOnHermes(source) {
  const packageDirectory = path.dirname(require.resolve('hermes-engine-cli/package.json'));
  const hermesPath = path.join(packageDirectory, HERMES_BINARY);
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'blotling-hermes-'));
  try {
    const bundlePath = path.join(temporaryDirectory, 'bundle.js');
    writeFileSync(bundlePath, createBundle(path.join(__dirname, '../../hermesEntry.js'), source));
    return execFileSync(hermesPath, ['-O', '-w', bundlePath], {
      encoding: 'utf8',
      maxBuffer: Infinity,
    });
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

/** Writes and checks assets/licences.json, which the Licences screen shows. */
const assert = require('node:assert/strict');
const { readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { collectLicences } = require('./collectLicences');

const LICENCE_FILE_PATH = path.join(__dirname, '../../assets/licences.json');

function serializeLicences(bundleSources) {
  return `${JSON.stringify(collectLicences(bundleSources), null, 2)}\n`;
}

function writeLicenceFile(bundleSources) {
  writeFileSync(LICENCE_FILE_PATH, serializeLicences(bundleSources));
}

function assertLicencesAreCurrent(bundleSources) {
  assert(
    readFileSync(LICENCE_FILE_PATH, 'utf8') === serializeLicences(bundleSources),
    'assets/licences.json is stale: run `npm run script dev/scripts/writeLicences.js`',
  );
}

module.exports = { assertLicencesAreCurrent, writeLicenceFile };

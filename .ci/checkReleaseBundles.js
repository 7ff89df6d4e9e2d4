/** Checks that the release bundles hold no development code, and that their licences are listed. */
const assert = require('node:assert/strict');
const { assertLicencesAreCurrent } = require('../dev/licences/licenceFile');
const { listReleaseSources } = require('../dev/node/listReleaseSources');

const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|bench)\//;

const sourcesByPlatform = listReleaseSources();
for (const [platform, sources] of Object.entries(sourcesByPlatform)) {
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert(sources.includes('/App.js'), `The ${platform} source map does not list /App.js`);
  assert.deepEqual(developmentSources, []);
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or bench/`);
}
assertLicencesAreCurrent(Object.values(sourcesByPlatform).flat());

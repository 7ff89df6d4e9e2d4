import { createHash } from 'node:crypto';
import { createBlotNumbers, createSampleCodes } from '../../dev/createSampleSeeds';
import { generateBlot } from '../../src/blot/generateBlot';
import { runOnHermes } from '../support/runOnHermes';
import { testOnHermes } from '../support/testOnHermes';

// Saved drawings lie over these shapes. If a hash differs, revert the change; never update it.
const GOLDEN_RUNS = [
  { title: 'Nos. 1 to 60', seeds: createBlotNumbers(60), expectedHash: 'bdfd4fb0d52ebf67' },
  { title: 'Nos. 361 to 420', seeds: createBlotNumbers(60, 361), expectedHash: '45b0e31f90f1443f' },
  { title: 'large numbers', seeds: [1000, 3650, 18250], expectedHash: '0b19d9a64f82b3db' },
  {
    title: 'fixed codes',
    seeds: ['R-7K2Q9', 'R-22222', 'R-ZZZZZ'],
    expectedHash: 'a15d6f8944afaa65',
  },
  { title: '30 sampled codes', seeds: createSampleCodes(30), expectedHash: '8cea02958f836ccf' },
];

const EXACT_MATH_FUNCTIONS = ['abs', 'ceil', 'floor', 'imul', 'max', 'min', 'sqrt'];

function hashText(text) {
  return createHash('sha256').update(text).digest('hex').slice(0, 16);
}

afterEach(() => jest.restoreAllMocks());

test.each(GOLDEN_RUNS)(
  'V8 generates the released contours of $title',
  ({ seeds, expectedHash }) => {
    const contoursJson = JSON.stringify(seeds.map((seed) => generateBlot(seed).contours));

    expect(hashText(contoursJson)).toBe(expectedHash);
  },
);

testOnHermes('Hermes generates the released contours', () => {
  const output = runOnHermes(`
    import { generateBlot } from './src/blot/generateBlot';
    for (const seeds of ${JSON.stringify(GOLDEN_RUNS.map(({ seeds }) => seeds))}) {
      print(JSON.stringify(seeds.map((seed) => generateBlot(seed).contours)));
    }
  `);

  const actualHashes = output.trim().split(/\r?\n/).map(hashText);
  expect(actualHashes).toEqual(GOLDEN_RUNS.map(({ expectedHash }) => expectedHash));
});

test('calls no Math function whose result depends on the platform', () => {
  const inexactNames = Object.getOwnPropertyNames(Math).filter(
    (name) => typeof Math[name] === 'function' && !EXACT_MATH_FUNCTIONS.includes(name),
  );
  inexactNames.forEach((name) => jest.spyOn(Math, name));

  // Loaded after the spies, because the stages destructure Math on import.
  jest.isolateModules(() => {
    createBlotNumbers(30).forEach(require('../../src/blot/generateBlot').generateBlot);
  });

  expect(inexactNames.filter((name) => Math[name].mock.calls.length > 0)).toEqual([]);
});

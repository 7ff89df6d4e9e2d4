/**
 * Prints the range of each shape measure over many daily blots and random codes.
 * Usage: npm run script dev/scripts/surveyBlots.js [numberCount] [codeCount]
 */
import { generateBlot } from '../../src/blot/generateBlot';
import { createBlotNumbers, createSampleCodes } from '../createSampleSeeds';
import { computeMaxOverlaps, measureBlot } from '../measureBlots';

const OVERLAP_RUN_LENGTH = 1000;

function summarizeValues(values) {
  const sortedValues = values.map((value) => Number(value.toFixed(3))).sort((a, b) => a - b);
  return {
    min: sortedValues[0],
    median: sortedValues[Math.floor(sortedValues.length / 2)],
    max: sortedValues.at(-1),
  };
}

function printSurvey(title, seeds) {
  const measurements = seeds.map((seed) => measureBlot(generateBlot(seed).contours));
  const getValues = (name) => measurements.map((measurement) => measurement[name]);
  console.log(title);
  console.table({
    radius: summarizeValues(getValues('radius')),
    coverage: summarizeValues(getValues('coverage')),
    solidity: summarizeValues(getValues('solidity')),
    maxOverlap: summarizeValues(computeMaxOverlaps(getValues('mask'), OVERLAP_RUN_LENGTH)),
  });
}

export function main(args) {
  const [numberCount = 3650, codeCount = 1000] = args.map(Number);
  printSurvey(`Numbers 1 to ${numberCount}`, createBlotNumbers(numberCount));
  printSurvey(`${codeCount} codes`, createSampleCodes(codeCount));
}

/** Rounds a job's progress down to a step, which bounds the updates that the job causes. */

const PROGRESS_STEP_COUNT = 20;

/** `fraction` and the result run from 0 to 1. */
export function roundProgress(fraction) {
  return Math.floor(fraction * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT;
}

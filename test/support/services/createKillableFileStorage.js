/** One app process's view of a fake `fileStorage`, which can be killed in the middle of a write. */

/**
 * A write is two steps (half the content, then all of it), as is a move (delete the target, then
 * rename). After the kill no call settles, so no error handler of the dead process runs.
 */
export function createKillableFileStorage({ documents }) {
  let remainingStepCount = Infinity;
  let reportKill;

  async function runStep(step) {
    if (remainingStepCount > 0) {
      remainingStepCount -= 1;
      return step();
    }
    reportKill();
    return new Promise(() => {});
  }

  return {
    /** Resolves when a step is attempted after `stepCount` more have completed. */
    killAfterSteps(stepCount) {
      remainingStepCount = stepCount;
      return new Promise((resolve) => {
        reportKill = resolve;
      });
    },
    documents: {
      ...documents,
      async writeFile(path, content) {
        await runStep(() => documents.writeFile(path, content.slice(0, content.length / 2)));
        await runStep(() => documents.writeFile(path, content));
      },
      async moveFile(sourcePath, targetPath) {
        await runStep(() => documents.removeFile(targetPath));
        await runStep(() => documents.moveFile(sourcePath, targetPath));
      },
      removeFile: (path) => runStep(() => documents.removeFile(path)),
    },
  };
}

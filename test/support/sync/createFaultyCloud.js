/** The fake cloud with a generated delay and fault on each call. */
import { createFakeCloudStorage } from '../../../dev/fakeCloudStorage';
import { CloudError } from '../../../src/sync/CloudError';

/** Longer than the call timeout, so a retry can be overtaken by the write that it repeats. */
const LATE_WRITE_DELAY_MS = 45_000;

/** `faults` is an array of `{ delayMs, kind }`, used cyclically until `clearFaults`. */
export function createFaultyCloud(faults) {
  const cloud = createFakeCloudStorage();
  const previousFiles = new Map();
  let previousListing = [];
  let callCount = 0;
  let isFaulty = true;

  async function waitForFault() {
    if (!isFaulty) return 'none';
    const { delayMs, kind } = faults[callCount % faults.length];
    callCount += 1;
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (kind === 'failure') throw new CloudError('unavailable', 'simulated failure');
    return kind;
  }

  function storeFile(fileName, content) {
    previousFiles.set(fileName, cloud.getFiles().get(fileName));
    cloud.setFile(fileName, content);
  }

  return {
    ...cloud,
    clearFaults() {
      isFaulty = false;
      cloud.switches.setState({ isUnavailable: false });
    },
    async listFiles() {
      if ((await waitForFault()) !== 'stale') previousListing = await cloud.listFiles();
      return previousListing;
    },
    async readFile(fileName) {
      const kind = await waitForFault();
      const file = await cloud.readFile(fileName);
      if (kind === 'stale') return previousFiles.get(fileName) ?? null;
      return file && kind === 'truncated' ? { ...file, content: file.content.slice(0, 40) } : file;
    },
    async writeFile(fileName, content) {
      const kind = await waitForFault();
      if (kind === 'none') return storeFile(fileName, content);
      if (kind === 'truncated') {
        storeFile(fileName, content.slice(0, 40));
        throw new CloudError('unavailable', 'simulated partial write');
      }
      // Both land late: a 'stale' write reports success first, and a 'timeout' never answers.
      setTimeout(() => storeFile(fileName, content), LATE_WRITE_DELAY_MS);
      if (kind === 'timeout') await new Promise(() => {});
    },
  };
}

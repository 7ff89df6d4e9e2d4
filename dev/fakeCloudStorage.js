/** An in-memory `cloudStorage` with latency, failure and refusal switches. Devices can share one. */
import { createStore } from 'zustand/vanilla';
import { MAX_FILE_BYTE_COUNT } from '../src/drawing/drawingFormat';
import { CloudError } from '../src/sync/CloudError';
import { countBytes, toText } from './fileContent';

export function createFakeCloudStorage() {
  const switches = createStore(() => ({
    // 'icloud' or 'directory': selects which platform's Settings rows appear.
    provider: 'icloud',
    latencyMs: 0,
    isUnavailable: false,
    isSignedOut: false,
    isQuotaExceeded: false,
    // Each number is another account or directory, with its own files.
    locationNumber: 1,
  }));
  const filesByLocation = new Map();
  let writeCount = 0;

  function getFiles() {
    const { locationNumber } = switches.getState();
    if (!filesByLocation.has(locationNumber)) filesByLocation.set(locationNumber, new Map());
    return filesByLocation.get(locationNumber);
  }

  function assertSignedIn() {
    if (switches.getState().isSignedOut) throw new CloudError('signedOut', 'isSignedOut is set');
  }

  async function simulateRequest() {
    const { latencyMs } = switches.getState();
    if (latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, latencyMs));
    assertSignedIn();
    if (switches.getState().isUnavailable) {
      throw new CloudError('unavailable', 'isUnavailable is set');
    }
  }

  /** Writes at once, whatever the switches say, as another device would. */
  function setFile(fileName, content, modifiedAt = Date.now()) {
    writeCount += 1;
    const byteCount = countBytes(content);
    getFiles().set(fileName, { content, byteCount, versionTag: `v${writeCount}`, modifiedAt });
  }

  return {
    switches,
    getFiles,
    setFile,

    get provider() {
      return switches.getState().provider;
    },
    async getLocation() {
      assertSignedIn();
      const state = switches.getState();
      const name = state.provider === 'icloud' ? 'iCloud' : `Blotling ${state.locationNumber}`;
      return { id: `location-${state.locationNumber}`, name, isFull: false };
    },
    async listFiles() {
      await simulateRequest();
      return [...getFiles()].map(([fileName, { versionTag, modifiedAt }]) => ({
        fileName,
        versionTag,
        modifiedAt,
      }));
    },
    async readFile(fileName) {
      await simulateRequest();
      const file = getFiles().get(fileName);
      if (!file) return null;
      const content = file.byteCount > MAX_FILE_BYTE_COUNT ? null : toText(file.content);
      return { content, versionTag: file.versionTag };
    },
    async writeFile(fileName, content) {
      await simulateRequest();
      if (switches.getState().isQuotaExceeded) {
        throw new CloudError('quotaExceeded', 'isQuotaExceeded is set');
      }
      setFile(fileName, content);
    },
    async removeFile(fileName) {
      await simulateRequest();
      getFiles().delete(fileName);
    },
    async chooseDirectory() {
      const { isSignedOut, locationNumber } = switches.getState();
      switches.setState({
        isSignedOut: false,
        locationNumber: isSignedOut ? locationNumber : locationNumber + 1,
      });
    },
    async disconnectDirectory() {
      switches.setState({ isSignedOut: true });
    },
  };
}

/** Bounds every call that sync makes to `cloudStorage`. */
import pTimeout from 'p-timeout';
import { CloudError } from './CloudError';

/** Enough for a full page, about 1.2 MB, at 40 kB/s. */
export const CALL_TIMEOUT_MS = 30_000;

export function addCallTimeouts(cloudStorage) {
  function wrapMethod(methodName) {
    return (...args) =>
      pTimeout(cloudStorage[methodName](...args), {
        milliseconds: CALL_TIMEOUT_MS,
        fallback() {
          throw new CloudError('unavailable', `${methodName} exceeded ${CALL_TIMEOUT_MS} ms`);
        },
      });
  }

  return {
    getLocation: wrapMethod('getLocation'),
    listFiles: wrapMethod('listFiles'),
    readFile: wrapMethod('readFile'),
    writeFile: wrapMethod('writeFile'),
  };
}

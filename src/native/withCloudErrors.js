/** Makes an adapter's function reject only with a CloudError. */
import { CloudError } from '../sync/CloudError';

/** `getErrorCode(error)` returns the CloudError code for a platform error. */
export function withCloudErrors(operation, getErrorCode) {
  return async (...args) => {
    try {
      return await operation(...args);
    } catch (error) {
      if (error instanceof CloudError) throw error;
      throw new CloudError(getErrorCode(error), error.message, error);
    }
  };
}

/** The error with which every `cloudStorage` call rejects. */

export class CloudError extends Error {
  /** `code` is 'signedOut', 'quotaExceeded' or 'unavailable'. */
  constructor(code, message, cause) {
    super(message);
    this.name = 'CloudError';
    this.code = code;
    this.cause = cause;
  }
}

/** The error for a drawing that cannot be read or written as it is. */

export class DrawingError extends Error {
  /** `code` is 'missing', 'damaged', 'oversized' or 'newerFormat'. */
  constructor(code, message, cause) {
    super(message);
    this.name = 'DrawingError';
    this.code = code;
    this.cause = cause;
  }
}

/** A failure of an outside system. `code` selects the text shown to the user. */
export class ServiceError extends Error {
  constructor(code, { cause } = {}) {
    super(`Service call failed with code "${code}"`, { cause });
    this.name = 'ServiceError';
    this.code = code;
  }
}

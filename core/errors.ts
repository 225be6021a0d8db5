export type ErrorCode =
  | 'not-found'
  | 'exists'
  | 'parent-missing'
  | 'not-a-folder'
  | 'is-a-folder'
  | 'into-itself'
  | 'invalid-name'
  | 'invalid-input'
  | 'forbidden'
  | 'precondition-failed'
  | 'no-space'
  | 'port-in-use'
  | 'permission-denied'
  | 'newer-format'
  | 'failed';

export const NOT_ENOUGH_STORAGE = 'Not enough storage';

/** A failure that callers tell apart by `code`, with a message fit to show to the user. */
export class AppError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'AppError';
  }
}

export function hasCode(error: unknown, ...codes: ErrorCode[]): error is AppError {
  return error instanceof AppError && codes.includes(error.code);
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

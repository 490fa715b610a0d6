/** A problem with the developer's machine. Its one-line message says what to do. */
export class SetupError extends Error {}

/** Prints a SetupError as its message alone, and any other error with its stack. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
